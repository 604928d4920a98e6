import { View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { Chip } from '../Chip';
import { ChoiceCard } from './ChoiceCard';
import { Field } from './Field';

const LAYOUT_CLASSES = {
  row: 'gap-3',
  tile: 'flex-row gap-3',
  chip: 'flex-row flex-wrap gap-2',
};

export function toggleListValue(items, item) {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/**
 * A choice among `options`, each `{ value, label, description, icon }`. `layout` is
 * `row`, `tile` or `chip`. With `isMultiple`, `value` is an array.
 */
export function ChoiceField({
  options,
  value,
  onChange,
  isMultiple = false,
  layout = 'row',
  label,
  hint,
  error,
  style,
}) {
  const { tw } = useAppTheme();
  const selectedValues = isMultiple ? (value ?? []) : [value];

  function renderOption({ value: optionValue, description, ...option }) {
    const props = {
      ...option,
      role: isMultiple ? 'checkbox' : 'radio',
      isSelected: selectedValues.includes(optionValue),
      onPress: () =>
        onChange(
          isMultiple
            ? toggleListValue(selectedValues, optionValue)
            : optionValue,
        ),
    };
    return layout === 'chip' ? (
      <Chip key={optionValue} {...props} />
    ) : (
      <ChoiceCard
        key={optionValue}
        layout={layout}
        description={description}
        {...props}
      />
    );
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={tw.style(LAYOUT_CLASSES[layout])}
      >
        {options.map(renderOption)}
      </View>
    </Field>
  );
}
