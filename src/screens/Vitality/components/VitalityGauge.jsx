import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { palettes } from '../../../theme/tokens';
import { formatNumber } from '../../../utils/numbers';

export const MAX_OFFSET_YEARS = 15;
const RADIUS = 50;
const KNOB_RADIUS = 7.5;
const CENTER = RADIUS + KNOB_RADIUS;
const STROKE = { fill: 'none', strokeWidth: 9, strokeLinecap: 'round' };

/** Returns the point on the half circle: the member's age at the top, younger to the left. */
function getGaugePoint(offsetYears) {
  const angle = (offsetYears / MAX_OFFSET_YEARS) * (Math.PI / 2);
  return {
    x: CENTER + RADIUS * Math.sin(angle),
    y: CENTER - RADIUS * Math.cos(angle),
  };
}

function buildArcPath(fromYears, toYears) {
  const start = getGaugePoint(Math.min(fromYears, toYears));
  const end = getGaugePoint(Math.max(fromYears, toYears));
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function VitalityGauge({ chronologicalAge, offsetYears }) {
  const { t } = useTranslation('vitality');
  const { tw, colors } = useAppTheme();
  const knob = getGaugePoint(offsetYears);
  // The hero card is dark in both color schemes.
  const arcColor =
    offsetYears > 0 ? palettes.dark.warning : palettes.dark.success;

  return (
    // The negative margin keeps the gauge beside the text on a 320 pt screen.
    <View style={tw`-ml-3 items-center`}>
      <Svg aria-hidden width={2 * CENTER} height={CENTER + KNOB_RADIUS}>
        <Path
          {...STROKE}
          d={buildArcPath(-MAX_OFFSET_YEARS, MAX_OFFSET_YEARS)}
          stroke={colors.white}
          strokeOpacity={0.22}
        />
        <Path {...STROKE} d={buildArcPath(0, offsetYears)} stroke={arcColor} />
        <Circle cx={knob.x} cy={knob.y} r={KNOB_RADIUS} fill={colors.white} />
      </Svg>
      <View style={tw`-mt-8 items-center`}>
        <Text
          variant="small"
          weight="regular"
          color="onHeroMuted"
          maxFontSizeMultiplier={1.2}
        >
          {t('yourAge')}
        </Text>
        <Text
          variant="heading"
          color="white"
          maxFontSizeMultiplier={1.2}
          style={tw`leading-5`}
        >
          {formatNumber(chronologicalAge, 1)}
        </Text>
      </View>
    </View>
  );
}
