/** react-hook-form bindings. Each takes `control`, `name`, `isRequired` and `rules`. */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isAmbiguousDecimal, parseDecimal } from '../../utils/numbers';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { TextField } from './TextField';

function useFormField({ control, name, isRequired, rules, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: isRequired ? t('form.required') : false, ...rules },
  });
  return { field, fieldProps: { error: fieldState.error?.message, ...props } };
}

export function FormTextField(props) {
  const { field, fieldProps } = useFormField(props);
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}

export function FormChoiceField(props) {
  const { field, fieldProps } = useFormField(props);
  return (
    <ChoiceField
      value={field.value}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}

export function FormDateField(props) {
  const { field, fieldProps } = useFormField(props);
  return (
    <DateField value={field.value} onChange={field.onChange} {...fieldProps} />
  );
}

function validateNumber(value, { min, max, isInteger }, t) {
  if (value === null || value === undefined) {
    return true;
  }
  if (typeof value === 'string') {
    return isAmbiguousDecimal(value)
      ? t('form.ambiguousNumber', {
          thousands: value.replace(',', ''),
          decimal: value.replace(',', '.'),
        })
      : t('form.number');
  }
  if (isInteger && !Number.isInteger(value)) {
    return t('form.integer');
  }
  if (value < min) {
    return t('form.min', { min });
  }
  return value > max ? t('form.max', { max }) : true;
}

/** Text that is not a number stays a string, which validation then refuses. */
function toFormValue(text) {
  const number = parseDecimal(text);
  return Number.isNaN(number) ? text : number;
}

/** Accepts a decimal point or comma. The submitted value is a number, or null when blank. */
export function FormNumberField({
  min,
  max,
  isInteger = false,
  rules,
  ...props
}) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const { field, fieldProps } = useFormField({
    ...props,
    rules: {
      ...rules,
      validate: value => validateNumber(value, { min, max, isInteger }, t),
    },
  });
  // The typed text ("72,") is shown until the form's value is changed from outside.
  const text =
    toFormValue(typedText) === field.value
      ? typedText
      : String(field.value ?? '');

  function handleChangeText(nextText) {
    setTypedText(nextText);
    field.onChange(toFormValue(nextText));
  }

  return (
    <TextField
      ref={field.ref}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={12}
      value={text}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
