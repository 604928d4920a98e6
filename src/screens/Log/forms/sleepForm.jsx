import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNumberField } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import i18n from '../../../i18n';

function toDurationMinutes({ hours, minutes }) {
  return Math.round((hours ?? 0) * 60 + (minutes ?? 0)) || null;
}

function SleepFields({ form: { control } }) {
  const { t } = useTranslation('log');
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <FormNumberField
        control={control}
        name="hours"
        label={t('fields.hours')}
        suffix={t('suffixes.hours')}
        min={0}
        max={23}
        rules={{ deps: 'note' }}
        style={tw`flex-1`}
      />
      <FormNumberField
        control={control}
        name="minutes"
        label={t('fields.minutes')}
        suffix={t('suffixes.minutes')}
        min={0}
        max={59}
        isInteger
        rules={{ deps: 'note' }}
        style={tw`flex-1`}
      />
    </View>
  );
}

export const sleepForm = {
  Fields: SleepFields,
  noteRules: {
    validate: (note, values) =>
      Boolean(note.trim() || toDurationMinutes(values)) ||
      i18n.t('log:sleepRequired'),
  },
  toValues: ({ durationMinutes = null }) => ({
    hours: durationMinutes && Math.floor(durationMinutes / 60),
    minutes: durationMinutes && durationMinutes % 60,
  }),
  toPayload: values => ({ durationMinutes: toDurationMinutes(values) }),
};
