import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../../components';
import { formatDuration, formatShortDate } from '../../../utils/dates';
import {
  formatNumber,
  formatSignedNumber,
  roundNumber,
} from '../../../utils/numbers';

const INPUTS = {
  bmi: { icon: Scale, origin: 'profile' },
  sleep: { icon: Moon, origin: 'wearable' },
  restingHeartRate: { icon: HeartPulse, origin: 'wearable' },
  hba1c: { icon: Droplet, origin: 'lab' },
  apob: { icon: Heart, origin: 'lab' },
  hsCrp: { icon: Flame, origin: 'lab' },
};

const ROUTES_BY_ORIGIN = {
  profile: 'Profile',
  wearable: 'Connections',
  lab: 'BookDraw',
};

export function PresentInputRow({ input }) {
  const { t } = useTranslation('vitality');
  const navigation = useNavigation();
  const { name, years, markerCode } = input;
  const { icon, origin } = INPUTS[name];
  const destination = {
    profile: ['Profile'],
    wearable: ['WearableTrend', { metric: name }],
    lab: ['BiomarkerDetail', { markerCode }],
  }[origin];

  return (
    <ListRow
      icon={icon}
      title={t(`inputs.${name}`)}
      subtitle={describeInput(input, t)}
      trailing={
        years === null ? undefined : (
          <Badge
            label={t('years', { years: formatSignedNumber(years, 1) })}
            tone={getYearsTone(years)}
          />
        )
      }
      onPress={() => navigation.navigate(...destination)}
    />
  );
}

/** `isExcluded` marks an input that has a value, which the formula does not accept. */
export function MissingInputRow({ name, isExcluded }) {
  const { t } = useTranslation('vitality');
  const navigation = useNavigation();
  const { icon, origin } = INPUTS[name];

  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={t(`inputs.${name}`)}
      subtitle={t(`missing.${isExcluded ? 'too_high' : origin}`)}
      onPress={() => navigation.navigate(ROUTES_BY_ORIGIN[origin])}
    />
  );
}

function getYearsTone(years) {
  const roundedYears = roundNumber(years, 1);
  if (roundedYears === 0) {
    return 'neutral';
  }
  return roundedYears < 0 ? 'success' : 'warning';
}

function describeInput(
  { name, value, displayValue, unit, comparator, collectedOn, dayCount },
  t,
) {
  switch (name) {
    case 'bmi':
      return t('fromProfile', { value: formatNumber(value, 1) });
    case 'sleep':
      return t('averageOf', {
        value: formatDuration(value * 60),
        count: dayCount,
      });
    case 'restingHeartRate':
      return t('averageOf', {
        value: t('heartRate', { value: formatNumber(value, 0) }),
        count: dayCount,
      });
    default:
      return t('measuredOn', {
        value: [comparator, displayValue, unit].filter(Boolean).join(' '),
        date: formatShortDate(collectedOn),
      });
  }
}
