import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { fonts } from '../../theme/tokens';
import { Text } from '../Text';
import { Field, getInputClasses } from './Field';

/** Other props go to the TextInput. With `hidesLabel`, `label` is only the accessible name. */
export function TextField({
  label,
  hidesLabel = false,
  hint,
  error,
  icon: Icon,
  suffix,
  style,
  onBlur,
  ...inputProps
}) {
  const { tw, colors, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={hidesLabel ? null : label}
      hint={hint}
      error={error}
      style={style}
    >
      <View style={tw.style(getInputClasses({ error, isFocused }))}>
        {Icon && <Icon size={18} color={colors.muted} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            tw`min-w-0 flex-1 self-stretch px-0 py-3`,
            { color: colors.text, fontFamily: fonts.regular, fontSize: 16 },
            inputProps.multiline && {
              minHeight: 104,
              textAlignVertical: 'top',
            },
          ]}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
