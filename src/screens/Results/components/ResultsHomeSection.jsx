import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/openRoute';
import { formatLongDate } from '../../../utils/dates';
import { useOfflineResults } from '../useOfflineResults';
import { ResultRow } from './ResultRow';

function openResults() {
  openRoute('Results');
}

function FlaggedResults({ latestCollectedOn, flagged, flaggedCount }) {
  const { t } = useTranslation('results');
  const hiddenCount = flaggedCount - flagged.length;
  useOfflineResults();

  return (
    <>
      <SectionHeader
        title={t(flaggedCount > 0 ? 'home.title' : 'home.clearTitle')}
        action={{ label: t('home.all'), onPress: openResults }}
      />
      <ListCard>
        {flagged.map(result => (
          <ResultRow
            key={result.id}
            result={result}
            showsDate={result.collectedOn !== latestCollectedOn}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('home.more', { count: hiddenCount })}
            titleColor="primary"
            onPress={openResults}
          />
        )}
        {flaggedCount === 0 && (
          <ListRow
            icon={CircleCheck}
            tone="success"
            title={t('home.clear')}
            subtitle={t('home.latest', {
              date: formatLongDate(latestCollectedOn),
            })}
            onPress={openResults}
          />
        )}
      </ListCard>
    </>
  );
}

export function ResultsHomeSection({ home }) {
  return home.results?.latestCollectedOn ? (
    <FlaggedResults {...home.results} />
  ) : null;
}
