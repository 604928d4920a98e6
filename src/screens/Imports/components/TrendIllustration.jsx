import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../context/AppThemeContext';

const POINTS = [
  [20, 46],
  [106, 26],
  [194, 38],
  [280, 20],
];

/** A decorative trend line across a range band. */
export function TrendIllustration() {
  const { tw, colors } = useAppTheme();
  return (
    <View aria-hidden style={tw`mb-2 w-full`}>
      <Svg width="100%" height={68} viewBox="0 0 300 64">
        <Rect
          y={4}
          width={300}
          height={56}
          rx={12}
          fill={colors.white}
          fillOpacity={0.12}
        />
        <Polyline
          points={POINTS.join(' ')}
          fill="none"
          stroke={colors.white}
          strokeWidth={2.5}
        />
        {POINTS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5.5}
            fill={colors.brand}
            stroke={colors.white}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}
