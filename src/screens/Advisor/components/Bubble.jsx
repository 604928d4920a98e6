import { View } from 'react-native';
import { Card, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** The card that an answer appears in. */
export function Bubble({ style, ...cardProps }) {
  const { tw } = useAppTheme();
  return <Card style={[tw`gap-3 rounded-bl-md`, style]} {...cardProps} />;
}

/** A bubble that shows an answer's state in place of its text. */
export function StatusBubble({ icon, tone, title, message, children }) {
  const { tw } = useAppTheme();
  return (
    <Bubble aria-live="polite" style={tw`p-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} tone={tone} />
        <View style={tw`flex-1`}>
          <Text variant="label" style={tw`text-[14px]`}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="muted">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Bubble>
  );
}
