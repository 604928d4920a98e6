import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';

export function FlashMessage({ message, tone }) {
  const { tw, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(180)}
      style={[
        tw`absolute inset-x-4 flex-row items-center gap-3 rounded-2xl border border-border bg-card p-4`,
        {
          top: insets.top + 8,
          pointerEvents: 'none',
          boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
        },
      ]}
    >
      <Icon size={20} color={colors[tone]} />
      <Text weight="medium" style={tw`flex-1`}>
        {message}
      </Text>
    </Animated.View>
  );
}
