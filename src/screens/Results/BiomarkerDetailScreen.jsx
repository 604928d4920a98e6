import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyView,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
} from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useServices } from '../../context/ServicesContext';
import { openRoute } from '../../navigation/openRoute';
import { MarkerWearableContext } from '../Wearables/components/MarkerWearableContext';
import { ExplanationCard } from './components/ExplanationCard';
import { LatestResultCard } from './components/LatestResultCard';
import { MarkerNotices } from './components/MarkerNotices';
import { TrendCard } from './components/TrendCard';
import { formatShareMessage } from './resultText';
import { useMarkerHistory } from './useMarkerHistory';

const SKELETON_HEIGHTS = [140, 290, 150];

function MarkerSections({ history, resultId }) {
  return (
    <>
      <MarkerNotices history={history} resultId={resultId} />
      <LatestResultCard result={history.results.at(-1)} />
      <TrendCard history={history} initialResultId={resultId} />
      <ExplanationCard history={history} />
      <MarkerWearableContext
        drawDates={history.results.map(result => result.collectedOn)}
      />
    </>
  );
}

/** `route.params.resultId` optionally selects an earlier result in the chart. */
export function BiomarkerDetailScreen({ navigation, route }) {
  const { t } = useTranslation('results');
  const { files } = useServices();
  const { showError } = useFlashMessage();
  const { markerCode, resultId } = route.params;
  const historyQuery = useMarkerHistory(markerCode);
  const hasNoResults = historyQuery.error?.status === 404;
  const history = hasNoResults ? undefined : historyQuery.currentData;

  function shareHistory() {
    const message = formatShareMessage(history);
    files.shareText({ title: history.fullName, message }).catch(showError);
  }

  return (
    <Screen
      title={history?.name ?? t('marker.title')}
      onRefresh={historyQuery.refetch}
      headerRight={
        history && (
          <IconButton
            icon={Share}
            label={t('marker.share')}
            onPress={shareHistory}
          />
        )
      }
      footer={
        history && (
          <Button
            icon={Sparkles}
            label={t('marker.ask')}
            onPress={() => navigation.navigate('Advisor', { markerCode })}
          />
        )
      }
    >
      {hasNoResults ? (
        <EmptyView
          icon={FlaskConical}
          title={t('marker.noResultsTitle')}
          message={t('marker.noResultsMessage')}
          action={{
            label: t('marker.seeResults'),
            onPress: () => openRoute('Results'),
          }}
        />
      ) : (
        <QueryState
          query={historyQuery}
          skeleton={SKELETON_HEIGHTS.map(height => (
            <Skeleton key={height} height={height} radius={16} />
          ))}
        >
          {() => (
            <MarkerSections
              key={markerCode}
              history={history}
              resultId={resultId}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
