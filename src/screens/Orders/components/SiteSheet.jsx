import Building from 'lucide-react-native/icons/building-2';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSitesQuery } from '../../../api/orders';
import {
  BottomSheet,
  ChoiceField,
  EmptyView,
  QueryState,
  TextField,
} from '../../../components';
import { formatStreetAddress } from '../orderText';

function toOption(site) {
  return {
    value: site.id,
    label: site.name,
    description: `${formatStreetAddress(site)}, ${site.state}`,
  };
}

export function SiteSheet({ site, onSelect, onClose }) {
  const { t } = useTranslation('orders');
  const sitesQuery = useGetSitesQuery();
  const [searchText, setSearchText] = useState('');
  const sites = sitesQuery.data?.items ?? [];
  const options = sites
    .map(toOption)
    .filter(({ label, description }) =>
      `${label} ${description}`
        .toLowerCase()
        .includes(searchText.trim().toLowerCase()),
    );

  return (
    <BottomSheet isOpen title={t('sites.title')} onClose={onClose}>
      <TextField
        hidesLabel
        icon={Search}
        label={t('sites.search')}
        placeholder={t('sites.search')}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState
        query={sitesQuery}
        isEmpty={() => options.length === 0}
        empty={
          <EmptyView
            icon={Building}
            title={t('sites.emptyTitle')}
            message={t('sites.emptyMessage')}
          />
        }
      >
        {() => (
          <ChoiceField
            options={options}
            value={site?.id}
            onChange={siteId => onSelect(sites.find(({ id }) => id === siteId))}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
}
