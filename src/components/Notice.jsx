import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Button } from './Button';
import { Text } from './Text';

/** An inline tinted message. `action` is `{ label, onPress }`. */
export function Notice({
  title,
  message,
  icon,
  tone = 'primary',
  action,
  children,
  style,
}) {
  const { tw, colors } = useAppTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  const Icon = icon ?? (isAlert ? TriangleAlert : Info);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        tw`flex-row gap-3 rounded-2xl border px-4 py-3 bg-${tone}Tint border-${tone}/20`,
        style,
      ]}
    >
      <Icon size={20} color={colors[tone]} />
      <View style={tw`flex-1 gap-1`}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color={tone} style={tw`text-[14px] leading-5`}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Button
            variant="secondary"
            size="small"
            style={tw`mt-1 self-start`}
            {...action}
          />
        )}
      </View>
    </View>
  );
}
