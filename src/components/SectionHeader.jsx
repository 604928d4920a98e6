import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Button } from './Button';
import { Text } from './Text';

/** `variant` is `heading` or `overline`. `action` is `{ label, onPress }`; `detail` is muted text. */
export function SectionHeader({
  title,
  variant = 'heading',
  action,
  detail,
  style,
}) {
  const { tw } = useAppTheme();
  return (
    <View
      style={[
        tw`mt-1 flex-row flex-wrap items-center justify-between gap-x-3`,
        style,
      ]}
    >
      <Text
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'muted' : 'text'}
        style={tw`shrink`}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted" style={tw`shrink`}>
          {detail}
        </Text>
      ) : null}
      {action && (
        <Button variant="link" size="small" style={tw`-my-3`} {...action} />
      )}
    </View>
  );
}
