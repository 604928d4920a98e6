import GlassWater from 'lucide-react-native/icons/glass-water';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import {
  Button,
  DiscardGuard,
  FormTextField,
  Notice,
  Screen,
} from '../../../components';
import { useIsOnline } from '../../../store/connection';
import {
  formatLongDate,
  formatTime,
  formatWeekday,
} from '../../../utils/dates';
import { formatPhone } from '../orderText';
import { getLocalSlot, useAppointment } from '../useAppointment';
import { LocationPicker } from './LocationPicker';
import { SlotPicker } from './SlotPicker';

function describeError(error, t) {
  return error.code === 'baseline_used'
    ? t('baselineUsed', { date: formatLongDate(error.details.renewsOn) })
    : getErrorMessage(error);
}

function getSubmitLabel({ day, slot }, flow, t) {
  if (!slot) {
    return t('slots.choose');
  }
  return t(`${flow}.submit`, {
    weekday: formatWeekday(day.date),
    time: formatTime(getLocalSlot(day, slot)),
  });
}

/**
 * The screen that books or reschedules a draw; `flow` is `book` or `reschedule`. `onSubmit(request)`
 * resolves to `{ data }` or `{ error }`, and `onSaved` gets the saved order. `onSaved` must be
 * memoized. `children` appear between the location and the time.
 */
export function AppointmentForm({
  flow,
  order,
  hasPanels,
  fastingHours,
  onSubmit,
  onSaved,
  children,
}) {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const appointment = useAppointment(order);
  const [{ data: savedOrder, error }, setResult] = useState({});
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { phone: order ? formatPhone(order.phone) : '' },
  });
  const hasTypedText =
    formState.isDirty || appointment.address !== (order?.address ?? null);

  // An effect, so that DiscardGuard is inactive before the screen is removed.
  useEffect(() => {
    if (savedOrder) {
      onSaved(savedOrder);
    }
  }, [onSaved, savedOrder]);

  const submitForm = handleSubmit(async ({ phone }) => {
    setResult({});
    const result = await onSubmit({ ...appointment.toRequest(), phone });
    if (result.error?.details?.fields?.phone) {
      setError('phone', { message: t('phone.invalid') }, { shouldFocus: true });
    } else {
      setResult(result);
    }
  });

  const footer = (
    <>
      {error && <Notice tone="warning" message={describeError(error, t)} />}
      <Button
        label={
          hasPanels ? getSubmitLabel(appointment, flow, t) : t('panels.choose')
        }
        isLoading={formState.isSubmitting}
        disabled={!isOnline || !hasPanels || !appointment.slot}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title={t(`${flow}.title`)}
      offlineMessage={t('offline')}
      footer={footer}
    >
      <LocationPicker appointment={appointment} />
      {children}
      <SlotPicker appointment={appointment} />
      {fastingHours > 0 && (
        <Notice
          icon={GlassWater}
          message={t('membership:fasting', { hours: fastingHours })}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        isRequired
        icon={Phone}
        label={t('phone.label')}
        hint={t('phone.hint')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
      />
      <DiscardGuard isActive={hasTypedText && !savedOrder} />
    </Screen>
  );
}
