import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** `progress` is from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const { tw } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-border`, style]}
    >
      <View
        style={[tw`h-full rounded-full bg-action`, { width: `${percent}%` }]}
      />
    </View>
  );
}
