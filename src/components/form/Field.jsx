import { View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { Text } from '../Text';

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  const { tw } = useAppTheme();
  const note = error ?? hint;
  return (
    <View style={[tw`gap-2`, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function getInputClasses({ error, isFocused }) {
  const restingBorder = isFocused ? 'border-primary' : 'border-border';
  return `min-h-13 flex-row items-center gap-2 rounded-xl border bg-card px-4 ${error ? 'border-danger' : restingBorder}`;
}
