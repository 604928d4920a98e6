import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Field, IconTile, Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { RATING_VALUES } from '../ratings';

export function RatingField({ control, name, icon, tone }) {
  const { t } = useTranslation('checkIn');
  const { tw } = useAppTheme();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('ratingRequired') },
  });
  const label = t(`ratings.${name}.label`);
  const getLevel = value => t(`ratings.${name}.${value}`);

  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="label" style={tw`flex-1`}>
          {label}
        </Text>
        <Text variant="caption" color="muted" style={tw`shrink text-right`}>
          {field.value
            ? getLevel(field.value)
            : t('scale', { low: getLevel(1), high: getLevel(5).toLowerCase() })}
        </Text>
      </View>
      <Field error={fieldState.error?.message}>
        <View role="radiogroup" aria-label={label} style={tw`flex-row gap-2`}>
          {RATING_VALUES.map(value => (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${label} ${value}, ${getLevel(value)}`}
              aria-checked={value === field.value}
              onPress={() => field.onChange(value)}
              style={tw.style(
                'min-h-11 flex-1 items-center justify-center rounded-xl',
                value === field.value ? 'bg-action' : 'bg-neutralTint',
              )}
            >
              <Text
                variant="button"
                color={value === field.value ? 'white' : 'text'}
              >
                {value}
              </Text>
            </Touchable>
          ))}
        </View>
      </Field>
    </Card>
  );
}
