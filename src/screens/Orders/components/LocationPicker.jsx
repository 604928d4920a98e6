import Building from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, ListCard, ListRow, Text } from '../../../components';
import { formatStreetAddress } from '../orderText';
import { AddressSheet } from './AddressSheet';
import { SiteSheet } from './SiteSheet';

const MODE_ICONS = { site: Building, home: House };

function describeLocation({ mode, site, address }, t) {
  if (mode === 'home') {
    return {
      title: address ? formatStreetAddress(address) : t('address.add'),
      subtitle: t('address.privacy'),
    };
  }
  return site
    ? { title: site.name, subtitle: formatStreetAddress(site) }
    : { title: t('sites.title'), subtitle: t('sites.hint') };
}

export function LocationPicker({ appointment }) {
  const { t } = useTranslation('orders');
  const [isEditing, setIsEditing] = useState(false);
  const { mode, site, address, hasLocation } = appointment;
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <ChoiceField
        layout="tile"
        value={mode}
        onChange={appointment.setMode}
        options={Object.entries(MODE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`modes.${value}.label`),
          description: t(`modes.${value}.description`),
        }))}
      />
      <ListCard>
        <ListRow
          icon={MapPin}
          tone={hasLocation ? 'neutral' : 'primary'}
          {...describeLocation(appointment, t)}
          trailing={
            hasLocation ? (
              <Text variant="label" color="primary">
                {t('actions.edit')}
              </Text>
            ) : undefined
          }
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && mode === 'site' && (
        <SiteSheet
          site={site}
          onClose={closeSheet}
          onSelect={selectedSite => {
            appointment.setSite(selectedSite);
            closeSheet();
          }}
        />
      )}
      <AddressSheet
        isOpen={isEditing && mode === 'home'}
        address={address}
        onClose={closeSheet}
        onSave={savedAddress => {
          appointment.setAddress(savedAddress);
          closeSheet();
        }}
      />
    </>
  );
}
