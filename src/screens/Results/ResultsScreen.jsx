import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAccount } from '../../api/account';
import { getPageItems, loadNextPage } from '../../api/pagination';
import {
  resultsApi,
  useGetDrawQuery,
  useGetDrawsInfiniteQuery,
  useGetUrgentResultsQuery,
} from '../../api/results';
import {
  Button,
  EmptyView,
  IconButton,
  QueryState,
  Screen,
} from '../../components';
import { DrawMenuSheet } from './components/DrawMenuSheet';
import { DrawResultList } from './components/DrawResultList';
import { DrawSkeleton } from './components/DrawSkeleton';
import { UrgentMessage } from './components/UrgentMessage';
import { useOfflineResults } from './useOfflineResults';

function NoResults({ navigation }) {
  const { t } = useTranslation('results');
  const { membership } = useAccount();
  const bookingRoute = membership.hasAccess ? 'BookDraw' : 'Membership';
  return (
    <EmptyView
      icon={FlaskConical}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.book'),
        onPress: () => navigation.navigate(bookingRoute),
      }}
    >
      <Button
        variant="link"
        label={t('add')}
        onPress={() => navigation.navigate('ImportResults')}
      />
    </EmptyView>
  );
}

function DrawHistory({ drawsQuery }) {
  const dispatch = useDispatch();
  const [latestDraw, ...earlierDraws] = getPageItems(drawsQuery.currentData);
  const drawQuery = useGetDrawQuery(latestDraw.collectedOn);
  const { data: urgent } = useGetUrgentResultsQuery();

  function refreshResults() {
    dispatch(resultsApi.util.invalidateTags(['Results']));
    return drawsQuery.refetch();
  }

  // The list already reports a failed refresh, so the draw's own notice would repeat it.
  const isError = drawQuery.isError && !drawQuery.currentData;
  return (
    <QueryState query={{ ...drawQuery, isError }} skeleton={<DrawSkeleton />}>
      {draw => (
        <DrawResultList
          key={draw.collectedOn}
          draw={draw}
          notice={<UrgentMessage urgent={urgent} />}
          earlierDraws={earlierDraws}
          onRefresh={refreshResults}
          onEndReached={() => loadNextPage(drawsQuery)}
        />
      )}
    </QueryState>
  );
}

export function ResultsScreen({ navigation }) {
  const { t } = useTranslation('results');
  const drawsQuery = useGetDrawsInfiniteQuery();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasDraws = drawsQuery.currentData?.pages[0].items.length > 0;
  useOfflineResults();

  return (
    <Screen
      headerVariant="menu"
      title={t('title')}
      scrolls={!hasDraws}
      onRefresh={drawsQuery.refetch}
      headerRight={
        <>
          {hasDraws && (
            <IconButton
              icon={CalendarDays}
              label={t('menu.open')}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
          <IconButton
            icon={Plus}
            label={t('add')}
            onPress={() => navigation.navigate('ImportResults')}
          />
        </>
      }
    >
      <QueryState
        query={drawsQuery}
        skeleton={<DrawSkeleton />}
        isEmpty={() => !hasDraws}
        empty={<NoResults navigation={navigation} />}
      >
        {() => <DrawHistory drawsQuery={drawsQuery} />}
      </QueryState>
      {hasDraws && isMenuOpen && (
        <DrawMenuSheet
          drawsQuery={drawsQuery}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
