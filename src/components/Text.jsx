import { Text as NativeText } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { fonts, textVariants } from '../theme/tokens';

/** `variant`, `color` and `weight` are keys of `textVariants`, the palette and `fonts`. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
