import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate } from '../../../utils/dates';

/** Returns `{ status, reachedAt }` in order. A cancelled order ends at its cancellation. */
function listSteps(order) {
  const steps = [
    { status: 'pending', reachedAt: order.createdAt },
    { status: 'scheduled', reachedAt: order.scheduledAt },
    // Results can arrive without a separate update for the draw.
    { status: 'drawn', reachedAt: order.drawnAt ?? order.resultedAt },
    { status: 'resulted', reachedAt: order.resultedAt },
  ];
  if (!order.cancelledAt) {
    return steps;
  }
  const reachedSteps = steps.filter(step => step.reachedAt);
  return [
    ...reachedSteps,
    { status: 'cancelled', reachedAt: order.cancelledAt },
  ];
}

function StepMarker({ status, reachedAt }) {
  const { tw, colors } = useAppTheme();
  const isCancelled = status === 'cancelled';
  const Icon = isCancelled ? X : Check;
  const reachedClasses = isCancelled ? 'bg-inverse' : 'bg-brand';
  return (
    <View
      style={tw`h-6 w-6 items-center justify-center rounded-full ${reachedAt ? reachedClasses : 'border-2 border-outline'}`}
    >
      {reachedAt && <Icon size={14} strokeWidth={3} color={colors.white} />}
    </View>
  );
}

function TimelineStep({ step, nextStep }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const { status, reachedAt } = step;
  return (
    <View accessible style={tw`flex-row gap-3`}>
      <View style={tw`items-center`}>
        <StepMarker {...step} />
        {nextStep && (
          <View
            style={tw`w-0.5 flex-1 ${nextStep.reachedAt ? 'bg-brand' : 'bg-border'}`}
          />
        )}
      </View>
      <View
        style={tw.style(
          'flex-1 flex-row justify-between gap-3 pt-0.5',
          nextStep && 'pb-4',
        )}
      >
        <Text
          variant="label"
          color={reachedAt ? 'text' : 'muted'}
          style={tw`shrink`}
        >
          {t(`timeline.${status}`)}
        </Text>
        <Text variant="caption" color="muted">
          {reachedAt ? formatShortDate(reachedAt) : t('timeline.notYet')}
        </Text>
      </View>
    </View>
  );
}

export function OrderTimeline({ order }) {
  const steps = listSteps(order);
  return (
    <Card>
      {steps.map((step, index) => (
        <TimelineStep
          key={step.status}
          step={step}
          nextStep={steps[index + 1]}
        />
      ))}
    </Card>
  );
}
