import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  FormChoiceField,
  FormNumberField,
  FormTextField,
  NOT_BLANK_RULES,
} from '../../../components';
import { listOptions, MAX_NAME_LENGTH } from './options';

function WorkoutFields({ form: { control, setValue } }) {
  const { t } = useTranslation('log');
  const activity = useWatch({ control, name: 'activity' });
  const activities = t('activities', { returnObjects: true });
  return (
    <>
      <FormTextField
        control={control}
        name="activity"
        label={t('fields.activity')}
        placeholder={t('placeholders.activity')}
        maxLength={MAX_NAME_LENGTH}
        rules={NOT_BLANK_RULES}
      />
      <ChipBar
        options={activities.map(label => ({ value: label, label }))}
        value={activity}
        onChange={value =>
          setValue('activity', value, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <FormNumberField
        control={control}
        name="durationMinutes"
        label={t('fields.duration')}
        suffix={t('suffixes.minutes')}
        min={1}
        max={1440}
        isInteger
        isRequired
      />
      <FormChoiceField
        control={control}
        name="intensity"
        label={t('fields.intensity')}
        layout="chip"
        options={listOptions('intensity')}
      />
    </>
  );
}

export const workoutForm = {
  Fields: WorkoutFields,
  toValues: payload => ({
    activity: payload.activity ?? '',
    durationMinutes: payload.durationMinutes ?? null,
    intensity: payload.intensity ?? null,
  }),
  toPayload: ({ activity, durationMinutes, intensity }) => ({
    activity: activity.trim(),
    durationMinutes,
    intensity,
  }),
};
