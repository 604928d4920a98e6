import { Pressable } from 'react-native';

/** A Pressable with the button role, and dimming while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.5 },
      ]}
      {...pressableProps}
    />
  );
}
