import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormTextField,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { EXACT_COMPARATOR } from '../resultForm';

const MAX_UNIT_LENGTH = 40;
const MAX_TEXT_LENGTH = 500;

function UnitField({ control, test, reportedUnitLabel }) {
  const { t } = useTranslation('imports');
  const fieldProps = { control, name: 'unitLabel', label: t('editor.unit') };
  if (!test.code) {
    return (
      <FormTextField
        {...fieldProps}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_UNIT_LENGTH}
      />
    );
  }
  const labels = [
    ...new Set([...test.units.map(unit => unit.label), reportedUnitLabel]),
  ].filter(Boolean);
  const isRatio = test.units.every(unit => !unit.label);
  return labels.length === 0 ? null : (
    <FormChoiceField
      {...fieldProps}
      layout="chip"
      rules={{ required: !isRatio && t('editor.unitRequired') }}
      options={labels.map(label => ({ label, value: label }))}
    />
  );
}

function RangeFields({ control }) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  const low = useWatch({ control, name: 'low' });
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row gap-3`}>
        <FormNumberField
          control={control}
          name="low"
          label={t('editor.rangeLow')}
          style={tw`flex-1`}
        />
        <FormNumberField
          control={control}
          name="high"
          label={t('editor.rangeHigh')}
          min={typeof low === 'number' ? low : undefined}
          style={tw`flex-1`}
        />
      </View>
      <Text variant="caption" color="muted">
        {t('editor.rangeHint')}
      </Text>
    </View>
  );
}

export function ResultFields({ control, test, row, showsDate }) {
  const { t } = useTranslation('imports');
  const comparators = new Set([EXACT_COMPARATOR, '<', '>']);
  comparators.add(row?.result.comparator ?? EXACT_COMPARATOR);

  return (
    <>
      {row?.result.textValue ? (
        <FormTextField
          isRequired
          control={control}
          name="textValue"
          label={t('editor.value')}
          maxLength={MAX_TEXT_LENGTH}
        />
      ) : (
        <>
          <FormNumberField
            isRequired
            control={control}
            name="value"
            label={t('editor.value')}
          />
          <UnitField
            control={control}
            test={test}
            reportedUnitLabel={row?.unitLabel}
          />
          <FormChoiceField
            control={control}
            name="comparator"
            layout="chip"
            label={t('editor.comparator')}
            options={[...comparators].map(value => ({
              value,
              label: t(`editor.comparators.${value}`),
            }))}
          />
          <RangeFields control={control} />
        </>
      )}
      {showsDate && (
        <FormDateField
          isRequired
          control={control}
          name="collectedOn"
          label={t('review.drawDate')}
          maximumDate={new Date()}
        />
      )}
    </>
  );
}
