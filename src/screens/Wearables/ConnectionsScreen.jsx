import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetWearableLinksQuery } from '../../api/wearables';
import {
  ListCard,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SkeletonList,
  Text,
} from '../../components';
import { ConsentSheet } from './components/ConsentSheet';
import { ProviderCard } from './components/ProviderCard';
import { UnlinkSheet } from './components/UnlinkSheet';
import { formatProviders } from './metrics';
import { useLinkCompletion } from './useLinkCompletion';
import { useSyncPolling } from './useSyncPolling';

export function ConnectionsScreen() {
  const { t } = useTranslation('wearables');
  const query = useGetWearableLinksQuery();
  const isCompletingLink = useLinkCompletion();
  const [providerToLink, setProviderToLink] = useState(null);
  const [providerToUnlink, setProviderToUnlink] = useState(null);
  useSyncPolling(query.data?.items);

  return (
    <Screen
      title={t('connections.title')}
      onRefresh={query.refetch}
      offlineMessage={t('connections.offline')}
    >
      <Text color="muted">{t('connections.intro')}</Text>
      {isCompletingLink && <Notice message={t('connections.finishing')} />}
      <QueryState query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ items }) => (
          <>
            {items.map(link => (
              <ProviderCard
                key={link.provider}
                link={link}
                onLink={() => setProviderToLink(link.provider)}
                onUnlink={() => setProviderToUnlink(link.provider)}
              />
            ))}
            <LinkedSummary
              links={items.filter(link => link.status !== 'unlinked')}
            />
          </>
        )}
      </QueryState>
      {providerToLink && (
        <ConsentSheet
          provider={providerToLink}
          onClose={() => setProviderToLink(null)}
        />
      )}
      {providerToUnlink && (
        <UnlinkSheet
          provider={providerToUnlink}
          onClose={() => setProviderToUnlink(null)}
        />
      )}
    </Screen>
  );
}

function LinkedSummary({ links }) {
  const { t } = useTranslation('wearables');
  const navigation = useNavigation();
  if (links.length === 0) {
    return null;
  }
  const lastLinked = links.reduce((latest, link) =>
    link.linkedAt > latest.linkedAt ? link : latest,
  );

  return (
    <>
      <ListCard>
        <ListRow
          icon={ChartLine}
          title={t('connections.trendsTitle')}
          subtitle={t('connections.trendsSubtitle')}
          onPress={() =>
            navigation.navigate('WearableTrend', { metric: 'sleep' })
          }
        />
      </ListCard>
      {links.length > 1 && (
        <Notice
          message={t('connections.priority', {
            provider: formatProviders([lastLinked.provider]),
          })}
        />
      )}
    </>
  );
}
