import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../context/AppThemeContext';

const ROW_OFFSETS = [34, 54, 74];

/** A page with three result rows. */
export function SummaryIllustration() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={76} height={98} viewBox="0 0 76 98">
        <Rect width={76} height={98} rx={8} fill={colors.white} />
        <G fill={colors.brand}>
          <Rect x={10} y={11} width={36} height={6} rx={3} />
          <Rect x={10} y={21} width={24} height={3} rx={1.5} opacity={0.3} />
          {ROW_OFFSETS.map((offset, index) => (
            <G key={offset} transform={`translate(10 ${offset})`}>
              <Rect y={5} width={18} height={4} rx={2} opacity={0.5} />
              <Rect x={25} width={31} height={14} rx={3} opacity={0.12} />
              <Polyline
                points={index % 2 ? '28,10 39,8 51,4' : '28,4 39,5 51,10'}
                fill="none"
                stroke={colors.brand}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
              <Circle cx={51} cy={index % 2 ? 4 : 10} r={2.5} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
