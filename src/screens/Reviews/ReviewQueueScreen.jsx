import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPageItems, loadNextPage } from '../../api/pagination';
import { useGetReviewQueueInfiniteQuery } from '../../api/reviews';
import {
  Button,
  ChipBar,
  EmptyView,
  QueryState,
  Screen,
  ScreenList,
  SectionHeader,
  SignOutButton,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { PushPermissionNotice } from '../Notifications/components/PushPermissionNotice';
import { QueueCard } from './components/QueueCard';
import { appendCount } from './reviewText';

const POLLING_INTERVAL_MS = 60_000;

function UrgentAlerts({ query }) {
  const { t } = useTranslation('reviews');
  return (
    <QueryState
      query={query}
      skeleton={null}
      isEmpty={data => getPageItems(data).length === 0}
    >
      {data => (
        <>
          <SectionHeader
            title={appendCount(t('queue.urgent'), data.pages[0].counts.urgent)}
            variant="overline"
          />
          {getPageItems(data).map(item => (
            <QueueCard key={item.id} item={item} />
          ))}
          {query.hasNextPage && (
            <Button
              label={t('queue.moreAlerts')}
              variant="secondary"
              onPress={() => loadNextPage(query)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

export function ReviewQueueScreen() {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  const [section, setSection] = useState('held');
  const options = { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 };
  const urgentQuery = useGetReviewQueueInfiniteQuery('urgent', options);
  const sectionQuery = useGetReviewQueueInfiniteQuery(section, options);
  const counts = sectionQuery.data?.pages[0].counts;

  function refetchQueue() {
    return Promise.all([urgentQuery.refetch(), sectionQuery.refetch()]);
  }

  const header = (
    <View style={tw`gap-3`}>
      {counts && <UrgentAlerts query={urgentQuery} />}
      <ChipBar
        value={section}
        onChange={setSection}
        options={[
          { value: 'held', label: appendCount(t('queue.held'), counts?.held) },
          {
            value: 'follow_up',
            label: appendCount(t('queue.followUps'), counts?.followUp),
          },
        ]}
      />
      <QueryState
        query={{ ...sectionQuery, refetch: refetchQueue }}
        isEmpty={data => getPageItems(data).length === 0}
        empty={
          <EmptyView
            icon={CircleCheck}
            tone="success"
            title={t(`queue.empty.${section}.title`)}
            message={t(`queue.empty.${section}.message`)}
            action={{
              label: t('queue.refresh'),
              variant: 'secondary',
              onPress: refetchQueue,
            }}
          />
        }
      >
        {() => null}
      </QueryState>
    </View>
  );

  return (
    <Screen
      headerVariant="plain"
      title={t('queue.title')}
      headerRight={<SignOutButton isCompact />}
      offlineMessage={t('offline')}
      scrolls={false}
    >
      <ScreenList
        data={
          sectionQuery.currentData ? getPageItems(sectionQuery.currentData) : []
        }
        renderItem={({ item }) => <QueueCard item={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          <PushPermissionNotice message={t('queue.pushMessage')} />
        }
        onRefresh={refetchQueue}
        onEndReached={() => loadNextPage(sectionQuery)}
        contentContainerStyle={tw`gap-3`}
      />
    </Screen>
  );
}
