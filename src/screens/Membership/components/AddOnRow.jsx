import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text } from '../../../components';
import { getPanelAppearance } from '../panelAppearance';

export function AddOnRow({ addOn, price, onPress }) {
  const { t } = useTranslation('membership');
  const subtitle = addOn.suggestedFor
    ? t('addOns.suggestedFor', {
        area: t(`focusAreas:areas.${addOn.suggestedFor}.title`),
      })
    : t('markerCount', { count: addOn.markerNames.length });
  const ownedBadge = (
    <Badge
      tone="success"
      icon={Check}
      label={t('addOns.owned', { count: addOn.creditCount })}
    />
  );
  const priceText = price && <Text variant="label">{price}</Text>;

  return (
    <ListRow
      {...getPanelAppearance(addOn.id)}
      title={addOn.name}
      subtitle={subtitle}
      trailing={addOn.creditCount > 0 ? ownedBadge : priceText}
      onPress={onPress}
    />
  );
}
