import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import i18n from '../../i18n';
import { formatDuration } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

/** The y axis spans multiples of `axisStep`, in the API's unit divided by `axisDivisor`. */
export const METRICS = {
  sleep: { icon: Moon, gradient: 'indigo', axisDivisor: 60, axisStep: 2 },
  recovery: {
    icon: BatteryCharging,
    gradient: 'green',
    axisDivisor: 1,
    axisStep: 20,
  },
  recharge: {
    icon: BatteryCharging,
    gradient: 'green',
    axisDivisor: 1,
    axisStep: 6,
  },
  steps: {
    icon: Footprints,
    gradient: 'orange',
    axisDivisor: 1000,
    axisStep: 5,
  },
  restingHeartRate: {
    icon: HeartPulse,
    gradient: 'pink',
    axisDivisor: 1,
    axisStep: 10,
  },
};

/** "7h 24m", "9,412", or "4.3" for an average on Polar's 1-6 scale. */
export function formatMetricValue(metric, value) {
  if (metric === 'sleep') {
    return formatDuration(value);
  }
  return formatNumber(
    value,
    metric === 'recharge' && !Number.isInteger(value) ? 1 : 0,
  );
}

/** Like `formatMetricValue`, but "4/6" for Polar, so that it cannot be read as a score of 100. */
export function formatCompactValue(metric, value) {
  const text = formatMetricValue(metric, value);
  return metric === 'recharge'
    ? i18n.t('wearables:rechargeRating', { rating: text })
    : text;
}

export function formatAxisValue(metric, axisValue) {
  const text = formatNumber(axisValue);
  if (metric === 'sleep') {
    return i18n.t('wearables:trend.hours', { hours: text });
  }
  return metric === 'steps' && axisValue > 0
    ? i18n.t('wearables:trend.thousands', { thousands: text })
    : text;
}

/** "Oura, WHOOP", without repeats. */
export function formatProviders(providers) {
  return [...new Set(providers)]
    .map(provider => i18n.t(`wearables:providers.${provider}`))
    .join(', ');
}

/** "Oura stopped syncing"; null when no link has failed. */
export function describeFailedLinks(links) {
  const providers = links
    .filter(link => link.status === 'error')
    .map(link => link.provider);
  return providers.length > 0
    ? i18n.t('wearables:banner.title', {
        providers: formatProviders(providers),
      })
    : null;
}
