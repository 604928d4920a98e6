import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Notice, SectionHeader } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatLongDate } from '../../../utils/dates';
import { AddOnRow } from '../../Membership/components/AddOnRow';
import { AddOnSheet } from '../../Membership/components/AddOnSheet';
import { getPanelAppearance } from '../../Membership/panelAppearance';
import { useStorePrices } from '../../Membership/useStorePrices';

function OwnedPanelRow({ panel, subtitle, isSelected, onPress }) {
  const { colors } = useAppTheme();
  const Indicator = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      {...getPanelAppearance(panel.id)}
      role="checkbox"
      aria-checked={isSelected}
      title={panel.name}
      subtitle={subtitle}
      trailing={
        <Indicator
          size={22}
          color={isSelected ? colors.primary : colors.outline}
        />
      }
      onPress={onPress}
    />
  );
}

/** The panels that the member has paid for, then add-ons to buy: one suggestion, or all of them. */
export function PanelPicker({
  membership,
  ownedPanels,
  selectedPanels,
  onToggle,
}) {
  const { t } = useTranslation('orders');
  const prices = useStorePrices(membership);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openAddOn, setOpenAddOn] = useState(null);

  const unownedAddOns = membership.addOns.filter(
    addOn => addOn.creditCount === 0,
  );
  const suggested = unownedAddOns.filter(addOn => addOn.suggestedFor);
  const others = unownedAddOns.filter(addOn => !addOn.suggestedFor);
  const hasOwnedPanel = ownedPanels.length > 0;
  const offeredAddOns =
    isExpanded || !hasOwnedPanel
      ? [...suggested, ...others]
      : suggested.slice(0, 1);
  const expandAction = {
    label: t(isExpanded ? 'panels.showFewer' : 'panels.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      {membership.baselineUsedForPeriod && (
        <Notice
          title={t('baselineUsed', {
            date: formatLongDate(membership.periodEnd),
          })}
          message={hasOwnedPanel ? null : t('panels.buyAddOn')}
        />
      )}
      <SectionHeader
        variant="overline"
        title={t('panels.title')}
        action={hasOwnedPanel ? expandAction : undefined}
      />
      <ListCard>
        {ownedPanels.map(panel => (
          <OwnedPanelRow
            key={panel.id}
            panel={panel}
            subtitle={t(
              panel === membership.baseline ? 'panels.included' : 'panels.paid',
            )}
            isSelected={selectedPanels.includes(panel)}
            onPress={() => onToggle(panel.id)}
          />
        ))}
        {offeredAddOns.map(addOn => (
          <AddOnRow
            key={addOn.id}
            addOn={addOn}
            price={prices.getPrice(addOn)}
            onPress={() => setOpenAddOn(addOn)}
          />
        ))}
      </ListCard>
      {openAddOn && (
        <AddOnSheet
          addOn={openAddOn}
          membership={membership}
          prices={prices}
          onClose={() => setOpenAddOn(null)}
        />
      )}
    </>
  );
}
