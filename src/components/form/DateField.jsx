import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useServices } from '../../context/ServicesContext';
import {
  formatLongDate,
  formatTime,
  parseDate,
  toDateString,
} from '../../utils/dates';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, getInputClasses } from './Field';

const MODES = {
  date: { Icon: Calendar, format: formatLongDate, serialize: toDateString },
  time: {
    Icon: Clock,
    format: formatTime,
    serialize: date => date.toISOString(),
  },
};

/**
 * Opens the platform's picker. `value` is "YYYY-MM-DD" in `date` mode and an ISO
 * timestamp in `time` mode. Without a value the picker starts at `initialDate`.
 */
export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
  mode = 'date',
  initialDate,
  minimumDate,
  maximumDate,
  style,
}) {
  const { t } = useTranslation();
  const { tw, colors } = useAppTheme();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { Icon, format, serialize } = MODES[mode];
  const text = value ? format(value) : t(`form.choose.${mode}`);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={tw.style(getInputClasses({ error, isFocused: isOpen }))}
      >
        <Text color={value ? 'text' : 'muted'} style={tw`flex-1 text-[16px]`}>
          {text}
        </Text>
        <Icon size={18} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          value={parseDate(value || initialDate || Date.now())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={date => onChange(serialize(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
