import { useTranslation } from 'react-i18next';
import { FormNumberField } from '../../../components';
import {
  fromKilograms,
  getWeightUnit,
  toKilograms,
} from '../../../utils/bodyUnits';

const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 400;

function WeightFields({ form: { control }, unitSystem, isNew }) {
  const { t } = useTranslation('log');
  return (
    <FormNumberField
      control={control}
      name="weight"
      label={t('fields.weight')}
      suffix={getWeightUnit(unitSystem)}
      min={Math.ceil(fromKilograms(MIN_WEIGHT_KG, unitSystem))}
      max={Math.floor(fromKilograms(MAX_WEIGHT_KG, unitSystem))}
      autoFocus={isNew}
      isRequired
    />
  );
}

export const weightForm = {
  Fields: WeightFields,
  toValues: ({ weightKg = null }, unitSystem) => ({
    weight: weightKg && fromKilograms(weightKg, unitSystem),
    storedWeightKg: weightKg,
  }),
  // An unedited weight keeps its stored value, which the field shows rounded.
  toPayload: ({ weight, storedWeightKg }, unitSystem) => ({
    weightKg:
      storedWeightKg && weight === fromKilograms(storedWeightKg, unitSystem)
        ? storedWeightKg
        : toKilograms(weight, unitSystem),
  }),
};
