import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Gradient, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { joinDetails } from '../../../utils/text';
import { formatCompactValue, METRICS } from '../metrics';

const STAGGER_DELAY_MS = 70;
const ENTRANCE_DURATION_MS = 280;

/** `dayLabel` names the value's day when it is older than the other tiles'. */
export function MetricTile({ metric, value, dayLabel, index }) {
  const { t } = useTranslation('wearables');
  const { tw, colors } = useAppTheme();
  const navigation = useNavigation();
  const { icon: Icon, gradient } = METRICS[metric];
  const hasValue = value !== undefined;
  const valueText = hasValue
    ? formatCompactValue(metric, value)
    : t('home.noValue');
  const label = joinDetails(t(`metrics.${metric}`), dayLabel);

  return (
    <Animated.View
      entering={FadeInDown.delay(index * STAGGER_DELAY_MS).duration(
        ENTRANCE_DURATION_MS,
      )}
      style={tw`grow basis-2/5`}
    >
      <Gradient
        name={gradient}
        aria-label={`${label}, ${valueText}`}
        onPress={() => navigation.navigate('WearableTrend', { metric })}
        style={tw`grow justify-between gap-1.5 rounded-2xl px-3.5 py-3`}
      >
        <View style={tw`flex-row flex-wrap items-center justify-between`}>
          <View
            style={tw`h-8 w-8 items-center justify-center rounded-full bg-white/20`}
          >
            <Icon size={16} color={colors.white} />
          </View>
          <Text variant={hasValue ? 'subtitle' : 'label'} color="white">
            {valueText}
          </Text>
        </View>
        <Text variant="caption" weight="medium" color="white">
          {label}
        </Text>
      </Gradient>
    </Animated.View>
  );
}
