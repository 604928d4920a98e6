import { View } from 'react-native';
import { Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortWeekday, formatWeekday } from '../../../utils/dates';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

/** One bar per `{ date, total }` of `days`, the last being today. */
export function DayBars({ days, tone, formatTotal }) {
  const { tw, colors } = useAppTheme();
  const maxTotal = Math.max(1, ...days.map(day => day.total));
  const label = days
    .map(({ date, total }) => `${formatWeekday(date)} ${formatTotal(total)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={tw`flex-row items-end gap-1`}
    >
      {days.map(({ date, total }, index) => (
        <View key={index} style={tw`flex-1 items-center gap-1`}>
          {total > 0 && (
            <Text variant="small" maxFontSizeMultiplier={1.2}>
              {formatTotal(total)}
            </Text>
          )}
          <View
            style={[
              tw`w-6 rounded-md`,
              {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (total / maxTotal) * MAX_BAR_HEIGHT,
                ),
                backgroundColor: total > 0 ? colors[tone] : colors.border,
              },
            ]}
          />
          <Text
            variant="small"
            weight={index === days.length - 1 ? 'bold' : 'regular'}
            color={index === days.length - 1 ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {formatShortWeekday(date)}
          </Text>
        </View>
      ))}
    </View>
  );
}
