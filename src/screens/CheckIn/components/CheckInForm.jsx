import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  DiscardGuard,
  FormChoiceField,
  FormTextField,
  Screen,
} from '../../../components';
import { useIsOnline } from '../../../store/connection';
import { changeQueued, getNextEditTime } from '../../../store/outbox';
import { toDateString } from '../../../utils/dates';
import { RATINGS } from '../ratings';
import { RatingField } from './RatingField';
import { UrgentCareNotice } from './UrgentCareNotice';

const MAX_SYMPTOM_LENGTH = 500;

function toFormValues(checkIn, commonSymptoms) {
  const symptoms = checkIn?.symptoms ?? [];
  const isCommon = symptom => commonSymptoms.includes(symptom);
  return {
    energy: checkIn?.energy ?? null,
    mood: checkIn?.mood ?? null,
    sleepQuality: checkIn?.sleepQuality ?? null,
    symptoms: symptoms.filter(isCommon),
    otherSymptoms: symptoms.filter(symptom => !isCommon(symptom)).join(', '),
  };
}

function queueCheckIn(
  { symptoms, otherSymptoms, ...ratings },
  previousCheckIn,
) {
  const date = toDateString(new Date());
  const record = {
    ...ratings,
    date,
    symptoms: [...symptoms, otherSymptoms.trim()].filter(Boolean),
    editedAt: getNextEditTime(previousCheckIn),
  };
  return changeQueued({ kind: 'checkIn', recordId: date, record });
}

/** The screen while today's check-in is filled in. `header` and `children` surround the fields. */
export function CheckInForm({ checkIn, header, onDirty, onSaved, children }) {
  const { t } = useTranslation('checkIn');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const commonSymptoms = t('commonSymptoms', { returnObjects: true });
  const { control, formState, handleSubmit } = useForm({
    defaultValues: toFormValues(checkIn, commonSymptoms),
  });
  const { isDirty } = formState;

  useEffect(() => {
    if (isDirty) {
      onDirty();
    }
  }, [isDirty, onDirty]);

  function submitValues(values) {
    dispatch(queueCheckIn(values, checkIn));
    onSaved();
  }

  return (
    <Screen
      title={t('title')}
      offlineMessage={t('offline')}
      footer={<Button label={t('save')} onPress={handleSubmit(submitValues)} />}
    >
      {header}
      {RATINGS.map(rating => (
        <RatingField key={rating.name} control={control} {...rating} />
      ))}
      <FormChoiceField
        control={control}
        name="symptoms"
        label={t('symptoms')}
        layout="chip"
        isMultiple
        options={commonSymptoms.map(label => ({ value: label, label }))}
      />
      <FormTextField
        control={control}
        name="otherSymptoms"
        label={t('otherSymptoms')}
        placeholder={t('otherSymptomsPlaceholder')}
        maxLength={MAX_SYMPTOM_LENGTH}
      />
      {!isOnline && <UrgentCareNotice />}
      {children}
      <DiscardGuard isActive={isDirty} />
    </Screen>
  );
}
