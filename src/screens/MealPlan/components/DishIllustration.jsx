import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../context/AppThemeContext';

// Food keeps its colors in both themes. Each entry is a fill and a shade.
const FOOD_COLORS = {
  green: ['#3F9B4F', '#2B7A3B'],
  lime: ['#A5CF5B', '#7BAE3A'],
  red: ['#E5533D', '#BE3626'],
  pink: ['#EE7C93', '#D14D6C'],
  coral: ['#F9946B', '#E26F45'],
  orange: ['#F7A23B', '#DE7F1B'],
  yellow: ['#F8D35B', '#E3B02E'],
  cream: ['#FBF1D9', '#E6D3A8'],
  tan: ['#E6C089', '#C99A58'],
  brown: ['#A9744A', '#845432'],
  purple: ['#7D4A9E', '#5B3079'],
  dark: ['#54403C', '#362826'],
};
const RIM_COLORS = {
  breakfast: '#FBBF6B',
  lunch: '#5EC4B0',
  dinner: '#8193EE',
};

// Each piece is [x, y, rotation] on a 100-unit plate, for one of three sectors.
const PIECES = [
  [50, 25, 10],
  [40, 28, 70],
  [60, 28, 130],
  [45, 37, 160],
  [56, 37, 40],
  [50, 44, 100],
];
const GARNISHES = [
  [47, 49],
  [55, 53],
  [37, 40],
  [65, 44],
  [50, 66],
  [57, 33],
  [35, 57],
];
const SECTOR_COUNT = 3;

function FoodPiece({ color }) {
  const [fill, stroke] = FOOD_COLORS[color];
  const paint = { fill, stroke, strokeWidth: 1 };
  if (color === 'green' || color === 'lime') {
    return <Path d="M-8 0Q0-9 8 0Q0 9-8 0H4" {...paint} />;
  }
  if (['red', 'pink', 'purple', 'yellow'].includes(color)) {
    return <Circle r={5.2} {...paint} />;
  }
  if (color === 'brown' || color === 'dark') {
    return <Ellipse rx={6} ry={4} {...paint} />;
  }
  return <Rect x={-5.5} y={-4.5} width={11} height={9} rx={3} {...paint} />;
}

/** A plate seen from above, drawn from the colors of the meal's ingredients, main one first. */
export function DishIllustration({ meal, size }) {
  const { colors } = useAppTheme();
  const [baseColor, ...otherColors] = new Set(
    meal.ingredients.map(({ color }) => color),
  );
  const toppingColors = otherColors.length > 0 ? otherColors : [baseColor];
  const [baseFill, baseShade] = FOOD_COLORS[baseColor];
  const garnishColor = toppingColors[SECTOR_COUNT] ?? baseColor;
  const rotation = meal.name.length * 37;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={52} r={47} fill={colors.black} opacity={0.1} />
        <Circle cx={50} cy={50} r={47} fill={RIM_COLORS[meal.mealType]} />
        <Circle cx={50} cy={50} r={42} fill={colors.white} />
        <Circle cx={50} cy={50} r={36} fill={baseFill} stroke={baseShade} />
        {toppingColors.slice(0, SECTOR_COUNT).map((color, sectorIndex) => (
          <G
            key={color}
            transform={`rotate(${rotation + sectorIndex * 120} 50 50)`}
          >
            {PIECES.map(([x, y, angle]) => (
              <G
                key={angle}
                transform={`translate(${x} ${y}) rotate(${angle})`}
              >
                <FoodPiece color={color} />
              </G>
            ))}
          </G>
        ))}
        {GARNISHES.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={1.4}
            fill={FOOD_COLORS[garnishColor][1]}
          />
        ))}
      </Svg>
    </View>
  );
}
