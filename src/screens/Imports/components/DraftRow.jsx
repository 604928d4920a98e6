import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, StatusBadge, Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import {
  formatReportedRange,
  formatReportedValue,
  getRowName,
} from '../resultText';

function getWarningKey({ questions, markerSuggestions }) {
  if (questions.includes('unknown_marker')) {
    return markerSuggestions.length > 0 ? 'suggestionPrompt' : 'unknownMarker';
  }
  return questions.includes('unknown_unit') ? 'unknownUnit' : null;
}

function RowWarning({ row, dispatch }) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  const warningKey = getWarningKey(row);
  if (!warningKey) {
    return null;
  }
  return (
    <View style={tw`mx-2 mb-2 gap-2 rounded-xl bg-warningTint px-3 py-2`}>
      <Text variant="caption" color="warning">
        {t(`review.${warningKey}`)}
      </Text>
      {row.markerSuggestions.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2 pb-1`}>
          {row.markerSuggestions.map(marker => (
            <Chip
              key={marker.code}
              role="button"
              label={marker.name}
              onPress={() =>
                dispatch({ type: 'chooseMarker', id: row.id, marker })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

function formatDetails({ result, markerName }, showsDate, t) {
  const isRenamed =
    markerName && markerName.toLowerCase() !== result.name.toLowerCase();
  return joinDetails(
    result.labRange &&
      t('review.range', { range: formatReportedRange(result.labRange) }),
    showsDate && result.collectedOn && formatShortDate(result.collectedOn),
    isRenamed && `“${result.name}”`,
  );
}

export const DraftRow = memo(function DraftRowCard({
  row,
  showsDate,
  dispatch,
  onEdit,
}) {
  const { t } = useTranslation('imports');
  const { tw, colors } = useAppTheme();
  const name = getRowName(row);
  const valueText = formatReportedValue(row.result);
  const details = row.isIncluded
    ? formatDetails(row, showsDate, t)
    : t('review.skipped');
  const Checkbox = row.isIncluded ? SquareCheck : Square;
  const color = row.isIncluded ? 'text' : 'muted';

  return (
    <Card style={tw`p-0`}>
      <View style={tw`flex-row`}>
        <Touchable
          role="checkbox"
          aria-checked={row.isIncluded}
          aria-label={t('review.include', { name })}
          onPress={() => dispatch({ type: 'toggleRow', id: row.id })}
          style={tw`w-12 items-center justify-center`}
        >
          <Checkbox
            size={22}
            color={row.isIncluded ? colors.primary : colors.muted}
          />
        </Touchable>
        <Touchable
          aria-label={t('review.edit', {
            name,
            value: `${valueText} ${row.unitLabel}`.trim(),
          })}
          onPress={() => onEdit(row)}
          style={tw`flex-1 flex-row items-center gap-2 py-3 pr-4`}
        >
          <View style={tw`flex-1`}>
            <Text variant="label" color={color}>
              {name}
            </Text>
            <Text color="muted">
              <Text weight="semibold" color={color}>
                {valueText}
              </Text>{' '}
              {row.unitLabel}
            </Text>
            {details ? (
              <Text variant="caption" color="muted">
                {details}
              </Text>
            ) : null}
          </View>
          {row.isIncluded && (
            <StatusBadge flag={row.flag} isCritical={row.isCritical} />
          )}
          <Pencil size={16} color={colors.muted} />
        </Touchable>
      </View>
      {row.isIncluded && <RowWarning row={row} dispatch={dispatch} />}
    </Card>
  );
});
