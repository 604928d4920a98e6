import Building from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { getPanelAppearance } from '../../Membership/panelAppearance';
import {
  formatPhone,
  formatStreetAddress,
  getLocationName,
} from '../orderText';

export function VisitDetails({ order }) {
  const { t } = useTranslation('orders');
  const location = order.site ?? order.address;
  const region = [location.state, location.postalCode]
    .filter(Boolean)
    .join(' ');
  return (
    <ListCard>
      <ListRow
        icon={order.site ? Building : House}
        tone="neutral"
        title={getLocationName(order)}
        subtitle={`${formatStreetAddress(location)}, ${region}`}
      />
      <ListRow
        icon={Phone}
        tone="neutral"
        title={t('phone.label')}
        subtitle={formatPhone(order.phone)}
      />
    </ListCard>
  );
}

export function OrderedPanels({ order }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <SectionHeader variant="overline" title={t('panels.title')} />
      <ListCard>
        {order.panels.map(panel => (
          <ListRow
            key={panel.id}
            {...getPanelAppearance(panel.id)}
            title={panel.name}
            subtitle={t('membership:markerCount', { count: panel.markerCount })}
          />
        ))}
        <ListRow
          icon={Hash}
          tone="neutral"
          title={t('detail.reference')}
          subtitle={order.reference}
        />
      </ListCard>
    </>
  );
}
