import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceField, Field, FormNumberField } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { getWeightUnit } from '../../../utils/bodyUnits';
import { readBodyValues, toBodyValues } from '../formValues';
import { getQuestionOptions } from '../questionOptions';

/** Switching converts the height and weight that are already entered. */
export function UnitsQuestion({ name, label }) {
  const form = useFormContext();
  const unitSystem = useWatch({ name });

  async function switchUnits(nextUnitSystem) {
    // Invalid input, usually typed in the other unit system, has no conversion.
    const measurements = (await form.trigger())
      ? readBodyValues(form.getValues())
      : form.formState.defaultValues;
    form.reset(
      {
        ...form.getValues(),
        ...toBodyValues(measurements),
        [name]: nextUnitSystem,
      },
      { keepDefaultValues: true },
    );
  }

  return (
    <ChoiceField
      label={label}
      layout="chip"
      options={getQuestionOptions(name)}
      value={unitSystem}
      onChange={switchUnits}
    />
  );
}

export function HeightQuestion({ control, label }) {
  const { t } = useTranslation('profile');
  const { tw } = useAppTheme();
  const [unitSystem, inches] = useWatch({ name: ['unitSystem', 'inches'] });

  if (unitSystem !== 'us') {
    return (
      <FormNumberField
        control={control}
        name="heightCm"
        label={label}
        suffix={t('bodyUnits.centimeters')}
        min={90}
        max={250}
      />
    );
  }
  return (
    <Field label={label}>
      <View style={tw`flex-row gap-3`}>
        <FormNumberField
          control={control}
          name="feet"
          label={t('heightFeet')}
          hidesLabel
          suffix={t('bodyUnits.feet')}
          min={3}
          max={7}
          isInteger
          isRequired={inches !== null}
          style={tw`flex-1`}
        />
        <FormNumberField
          control={control}
          name="inches"
          label={t('heightInches')}
          hidesLabel
          suffix={t('bodyUnits.inches')}
          min={0}
          max={11.9}
          style={tw`flex-1`}
        />
      </View>
    </Field>
  );
}

const WEIGHT_FIELDS = {
  metric: { name: 'weightKg', min: 20, max: 400 },
  us: { name: 'weightLb', min: 45, max: 880 },
};

export function WeightQuestion({ control, label }) {
  const unitSystem = useWatch({ name: 'unitSystem' });
  return (
    <FormNumberField
      key={unitSystem}
      control={control}
      label={label}
      suffix={getWeightUnit(unitSystem)}
      {...WEIGHT_FIELDS[unitSystem]}
    />
  );
}
