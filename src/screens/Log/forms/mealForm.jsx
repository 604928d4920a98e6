import { useTranslation } from 'react-i18next';
import {
  FormChoiceField,
  FormNumberField,
  FormTextField,
  NOT_BLANK_RULES,
} from '../../../components';
import { PhotoField } from '../components/PhotoField';
import { listOptions, MAX_NAME_LENGTH } from './options';

const MEAL_END_HOURS = { breakfast: 11, lunch: 15, snack: 17, dinner: 24 };

function guessMealType() {
  const hour = new Date().getHours();
  return Object.keys(MEAL_END_HOURS).find(type => hour < MEAL_END_HOURS[type]);
}

function MealFields({ form: { control }, entryId }) {
  const { t } = useTranslation('log');
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('placeholders.description')}
        maxLength={MAX_NAME_LENGTH}
        rules={NOT_BLANK_RULES}
      />
      <FormChoiceField
        control={control}
        name="mealType"
        label={t('fields.mealType')}
        layout="chip"
        options={listOptions('mealType')}
      />
      <PhotoField control={control} entryId={entryId} />
      <FormNumberField
        control={control}
        name="calories"
        label={t('fields.calories')}
        suffix={t('suffixes.calories')}
        min={0}
        max={10000}
        isInteger
      />
    </>
  );
}

export const mealForm = {
  Fields: MealFields,
  toValues: payload => ({
    description: payload.description ?? '',
    mealType: payload.mealType ?? guessMealType(),
    calories: payload.calories ?? null,
  }),
  toPayload: ({ description, mealType, calories }) => ({
    description: description.trim(),
    mealType,
    calories,
  }),
};
