import { isFuture } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components';
import { combineDayAndTime } from './entryForm';

const MINIMUM_DATE = new Date(2000, 0, 2);

export function TimeFields({ control }) {
  const { t } = useTranslation('log');
  return (
    <>
      <FormDateField
        control={control}
        name="day"
        label={t('fields.day')}
        minimumDate={MINIMUM_DATE}
        maximumDate={new Date()}
        rules={{ deps: 'time' }}
      />
      <FormDateField
        control={control}
        name="time"
        mode="time"
        label={t('fields.time')}
        rules={{
          validate: (_time, values) =>
            !isFuture(combineDayAndTime(values)) || t('futureTime'),
        }}
      />
    </>
  );
}
