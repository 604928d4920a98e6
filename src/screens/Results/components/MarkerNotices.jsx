import { useTranslation } from 'react-i18next';
import { useGetUrgentResultsQuery } from '../../../api/results';
import { Notice, UrgentCard } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { UrgentMessage } from './UrgentMessage';

function CriticalNotice({ result, isLatest }) {
  const { t } = useTranslation('results');
  const { data: urgent } = useGetUrgentResultsQuery();
  const items = urgent?.items.filter(item => item.id === result.id) ?? [];

  if (items.length > 0) {
    return <UrgentMessage urgent={{ ...urgent, items }} />;
  }
  const title = t('urgent.datedTitle', {
    date: formatShortDate(result.collectedOn),
  });
  return result.isUrgent && isLatest ? (
    <UrgentCard title={title} message={t('urgent.currentMessage')} />
  ) : (
    <Notice tone="danger" title={title} message={t('urgent.datedMessage')} />
  );
}

/** Warnings about the latest result, and about the one with `resultId` that opened the screen. */
export function MarkerNotices({ history, resultId }) {
  const { t } = useTranslation('results');
  const latest = history.results.at(-1);
  const results = history.results.filter(
    result => result === latest || result.id === resultId,
  );
  const critical = results.findLast(result => result.isCritical);

  return (
    <>
      {critical && (
        <CriticalNotice result={critical} isLatest={critical === latest} />
      )}
      {results.some(result => result.hasUnknownUnit) && (
        <Notice
          tone="warning"
          title={t('marker.unknownUnitTitle')}
          message={t('marker.unknownUnit')}
        />
      )}
    </>
  );
}
