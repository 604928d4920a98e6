import { useTranslation } from 'react-i18next';
import { Card, Divider, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** The keys of the notes that say where the result and its range came from. */
function listNoteKeys(result, { reportedText, personalRange }) {
  const isUnflagged =
    result.flag === null && result.value !== null && !result.hasUnknownUnit;
  return Object.entries({
    calculated: result.source === 'calculated',
    corrected: result.status === 'corrected',
    preliminary: result.status === 'preliminary',
    reported: reportedText !== null && result.source !== 'calculated',
    catalogueRange: result.isCatalogueRange && result.rangeText !== null,
    noRange: isUnflagged && result.rangeText === null,
    undecidedFlag: isUnflagged && result.rangeText !== null,
    personalRange: personalRange !== null,
    disclaimer: true,
  })
    .filter(([, applies]) => applies)
    .map(([key]) => `marker.${key}`);
}

export function ExplanationCard({ history }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const latest = history.results.at(-1);
  const significance = !latest.isCritical && latest.change?.significance;
  const meaning = [
    history.meaning,
    significance && t(`marker.significance.${significance}`),
  ]
    .filter(Boolean)
    .join(' ');
  const notes = listNoteKeys(latest, history).map(key =>
    t(key, {
      measurement: history.reportedText,
      resultCount: history.personalRange?.basedOnCount,
    }),
  );

  return (
    <Card style={tw`gap-2`}>
      <Text role="heading" variant="heading">
        {t('marker.meaning')}
      </Text>
      <Text>{history.about}</Text>
      {meaning ? <Text>{meaning}</Text> : null}
      <Divider style={tw`my-1`} />
      <Text variant="caption" color="muted">
        {notes.join(' ')}
      </Text>
    </Card>
  );
}
