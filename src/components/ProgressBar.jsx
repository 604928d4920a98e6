import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';

/** `progress` is from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const { tw } = useAppTheme();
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
