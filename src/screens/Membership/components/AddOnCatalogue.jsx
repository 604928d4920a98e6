import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader } from '../../../components';
import { AddOnRow } from './AddOnRow';
import { AddOnSheet } from './AddOnSheet';

export function AddOnCatalogue({ membership, prices }) {
  const { t } = useTranslation('membership');
  const [openId, setOpenId] = useState(null);
  const openAddOn = membership.addOns.find(addOn => addOn.id === openId);
  const suggested = membership.addOns.filter(addOn => addOn.suggestedFor);
  const others = membership.addOns.filter(addOn => !addOn.suggestedFor);
  const sections = [
    { titleKey: 'addOns.suggested', addOns: suggested },
    {
      titleKey: suggested.length > 0 ? 'addOns.more' : 'addOns.all',
      addOns: others,
    },
  ].filter(section => section.addOns.length > 0);

  return (
    <>
      {sections.map(({ titleKey, addOns }) => (
        <Fragment key={titleKey}>
          <SectionHeader variant="overline" title={t(titleKey)} />
          <ListCard>
            {addOns.map(addOn => (
              <AddOnRow
                key={addOn.id}
                addOn={addOn}
                price={prices.getPrice(addOn)}
                onPress={() => setOpenId(addOn.id)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {openAddOn && (
        <AddOnSheet
          addOn={openAddOn}
          membership={membership}
          prices={prices}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
