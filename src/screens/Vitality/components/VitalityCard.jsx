import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, HeroCard, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { formatNumber, roundNumber } from '../../../utils/numbers';
import { VitalityGauge } from './VitalityGauge';

/** The estimate, or the reason that there is none. A button when it has `onPress`. */
export function VitalityCard({ vitality, onPress }) {
  const Component = vitality.status === 'scored' ? ScoredCard : UnscoredCard;
  return <Component vitality={vitality} onPress={onPress} />;
}

function ScoredCard({ vitality, onPress }) {
  const { t } = useTranslation('vitality');
  const { tw, colors } = useAppTheme();
  const { isStacked } = useLayoutSize();
  // Rounding first makes the three displayed numbers add up.
  const offsetYears = roundNumber(
    roundNumber(vitality.vitalityAge, 1) -
      roundNumber(vitality.chronologicalAge, 1),
    1,
  );
  const vitalityAge = formatNumber(roundNumber(vitality.vitalityAge, 1), 1);
  const difference = describeOffset(offsetYears, t);

  return (
    <HeroCard
      accessible
      aria-label={t('summaryLabel', { vitalityAge, difference })}
      onPress={onPress}
      style={tw.style(
        'items-center gap-y-3 px-4 py-3.5',
        !isStacked && 'flex-row flex-wrap justify-between',
      )}
    >
      <View style={isStacked ? tw`items-center` : tw`items-start`}>
        <Text color="onHeroMuted">{t('title')}</Text>
        <Text variant="hero" color="white" maxFontSizeMultiplier={1.4}>
          {vitalityAge}
        </Text>
        <View
          style={tw`flex-row items-center gap-1 rounded-full bg-white/15 px-2.5 py-1`}
        >
          <Text variant="small" color="white">
            {difference}
          </Text>
          {onPress && <ChevronRight size={12} color={colors.white} />}
        </View>
      </View>
      <VitalityGauge
        chronologicalAge={roundNumber(vitality.chronologicalAge, 1)}
        offsetYears={offsetYears}
      />
    </HeroCard>
  );
}

function UnscoredCard({ vitality, onPress }) {
  const { t } = useTranslation('vitality');
  const { tw } = useAppTheme();
  const isPaused = vitality.status === 'paused';

  return (
    <Card onPress={onPress} style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <View>
          <Text variant="caption" color="muted">
            {t('title')}
          </Text>
          <Text variant="heading">
            {t(isPaused ? 'paused' : 'notEnoughData')}
          </Text>
        </View>
        {!isPaused && (
          <Badge label={t('needed', { count: vitality.neededInputCount })} />
        )}
      </View>
      {!isPaused && (
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {vitality.presentInputs.map(name => (
            <View
              key={name}
              accessible
              aria-label={t('inputPresent', { input: t(`inputs.${name}`) })}
            >
              <Badge label={t(`inputs.${name}`)} icon={Check} tone="success" />
            </View>
          ))}
          {vitality.missingInputs.map(name => (
            <View
              key={name}
              accessible
              aria-label={t('inputMissing', { input: t(`inputs.${name}`) })}
            >
              <Badge label={t(`inputs.${name}`)} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function describeOffset(offsetYears, t) {
  if (offsetYears === 0) {
    return t('same');
  }
  return t(offsetYears < 0 ? 'younger' : 'older', {
    years: formatNumber(Math.abs(offsetYears), 1),
  });
}
