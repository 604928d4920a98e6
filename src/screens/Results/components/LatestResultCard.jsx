import { View } from 'react-native';
import { Badge, Card, RangeBar, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatLongDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatChange, listOriginLabels } from '../resultText';
import { ResultBadge } from './ResultBadge';

export function LatestResultCard({ result }) {
  const { tw } = useAppTheme();
  const originLabels = listOriginLabels(result);

  return (
    <Card style={tw`gap-3`}>
      <View>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <Text
            variant={result.value === null ? 'subtitle' : 'hero'}
            maxFontSizeMultiplier={1.4}
            style={tw`shrink`}
          >
            {result.valueText}
            <Text color="muted" style={tw`text-[17px] tracking-normal`}>
              {` ${result.unit}`}
            </Text>
          </Text>
          <ResultBadge result={result} />
        </View>
        <Text variant="caption" color="muted">
          {joinDetails(
            formatLongDate(result.collectedOn),
            formatChange(result),
          )}
        </Text>
      </View>
      {result.flag !== null && (
        <RangeBar
          showsLimits
          value={result.value}
          low={result.refLow}
          high={result.refHigh}
          precision={result.precision}
          style={tw`-mb-1`}
        />
      )}
      {originLabels.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {originLabels.map(label => (
            <Badge key={label} label={label} />
          ))}
        </View>
      )}
    </Card>
  );
}
