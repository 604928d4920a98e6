import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatLongDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { DrawBadge } from './DrawBadge';
import { DrawPdfButton } from './DrawPdfButton';

function countUnflagged({ resultCount, inRangeCount, outOfRangeCount }) {
  return resultCount - inRangeCount - outOfRangeCount;
}

function FlagShareBar({ draw }) {
  const { tw } = useAppTheme();
  const { inRangeCount, outOfRangeCount, criticalCount } = draw;
  const countsByColor = {
    rangeInside: inRangeCount,
    highlight: outOfRangeCount - criticalCount,
    dangerAction: criticalCount,
    border: countUnflagged(draw),
  };
  return (
    <View aria-hidden style={tw`h-2.5 flex-row gap-0.5`}>
      {Object.entries(countsByColor)
        .filter(([, count]) => count > 0)
        .map(([color, count]) => (
          <View
            key={color}
            style={[tw`min-w-2.5 rounded-full bg-${color}`, { flex: count }]}
          />
        ))}
    </View>
  );
}

/** With `onPress`, the card opens the draw; without, it heads the draw and offers its PDF. */
export function DrawSummaryCard({ draw, onPress }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const subtitle = joinDetails(
    draw.title,
    draw.isImported && t('draw.imported'),
  );
  const countTexts = Object.entries({
    improved: draw.improvedCount,
    unflagged: countUnflagged(draw),
  }).map(([key, count]) => count > 0 && t(`draw.${key}`, { count }));

  return (
    <Card {...(onPress && { onPress })} style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <View style={tw`shrink`}>
          <Text variant="heading">{formatLongDate(draw.collectedOn)}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <DrawBadge draw={draw} />
      </View>
      <FlagShareBar draw={draw} />
      <View style={tw`flex-row items-center`}>
        <Text variant="caption" color="muted" style={tw`flex-1`}>
          <Text variant="caption" weight="bold">
            {t('draw.inRangeShare', {
              inRangeCount: draw.inRangeCount,
              resultCount: draw.resultCount,
            })}
          </Text>
          {` ${joinDetails(t('draw.inRange'), ...countTexts)}`}
        </Text>
        {!onPress && <DrawPdfButton draw={draw} />}
      </View>
    </Card>
  );
}
