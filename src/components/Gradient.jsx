import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '../context/AppThemeContext';
import { gradients } from '../theme/tokens';
import { Touchable } from './Touchable';

/** A container with a diagonal gradient; a button when it has `onPress`. `name` is a key of `gradients`. */
export function Gradient({
  name = 'hero',
  style,
  children,
  ...containerProps
}) {
  const { tw } = useAppTheme();
  const gradientId = useId();
  const [startColor, endColor] = gradients[name];
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[tw`overflow-hidden`, { backgroundColor: endColor }, style]}
      {...containerProps}
    >
      <View aria-hidden style={[tw`absolute inset-0`, { zIndex: -1 }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Container>
  );
}

export function HeroCard({ style, ...gradientProps }) {
  const { tw } = useAppTheme();
  return (
    <Gradient style={[tw`rounded-[20px] p-5`, style]} {...gradientProps} />
  );
}
