import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { formatNumber } from '../utils/numbers';
import { getRangeLayout } from './rangeLayout';
import { Text } from './Text';

function LimitLabel({ fraction, value, precision }) {
  const { tw } = useAppTheme();
  return (
    <Text
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={1.2}
      style={[
        tw`absolute -ml-10 w-20 text-center`,
        { left: `${fraction * 100}%` },
      ]}
    >
      {formatNumber(value, precision)}
    </Text>
  );
}

/** A value's position against its range. Hidden from screen readers: the status badge says the same. */
export function RangeBar({
  value,
  low = null,
  high = null,
  precision,
  showsLimits = false,
  style,
}) {
  const { tw } = useAppTheme();
  if (typeof value !== 'number' || (low === null && high === null)) {
    return null;
  }
  const { start, end, position } = getRangeLayout(value, low, high);

  return (
    <View aria-hidden style={style}>
      <View style={tw`h-3.5 flex-row items-center gap-0.5`}>
        {low !== null && (
          <View
            style={[tw`h-1.5 rounded-full bg-rangeOutside`, { flex: start }]}
          />
        )}
        <View
          style={[tw`h-1.5 rounded-full bg-rangeInside`, { flex: end - start }]}
        />
        {high !== null && (
          <View
            style={[tw`h-1.5 rounded-full bg-rangeOutside`, { flex: 1 - end }]}
          />
        )}
        <View
          style={[
            tw`absolute -ml-[7px] h-3.5 w-3.5 rounded-full border-2 border-card bg-text`,
            { left: `${position * 100}%` },
          ]}
        />
      </View>
      {showsLimits && (
        <View style={tw`h-5`}>
          {low !== null && (
            <LimitLabel fraction={start} value={low} precision={precision} />
          )}
          {high !== null && (
            <LimitLabel fraction={end} value={high} precision={precision} />
          )}
        </View>
      )}
    </View>
  );
}
