import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { Card, StatusBadge, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

const POINTS = [
  [14, 72],
  [98, 59],
  [190, 33],
  [286, 17],
];

export function TrendIllustration() {
  const { t } = useTranslation('signIn');
  const { tw, colors } = useAppTheme();

  return (
    <Card
      aria-hidden
      style={[tw`gap-2.5`, { boxShadow: '0 12px 28px rgba(6, 78, 72, 0.12)' }]}
    >
      <View style={tw`flex-row items-center justify-between`}>
        <Text variant="label">{t('sampleMarker')}</Text>
        <StatusBadge flag="normal" />
      </View>
      <Svg width="100%" height={80} viewBox="0 0 300 80">
        <Rect width={300} height={42} rx={8} fill={colors.successTint} />
        <Polyline
          points={POINTS.join(' ')}
          fill="none"
          stroke={colors.success}
          strokeWidth={3}
        />
        {POINTS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5}
            fill={colors.card}
            stroke={colors.success}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </Card>
  );
}
