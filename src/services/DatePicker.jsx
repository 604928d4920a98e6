import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** An inline spinner on iOS, and a dialog that closes on selection on Android. */
export function DatePicker({ onChange, onClose, ...pickerProps }) {
  const { scheme } = useTheme();

  function handleValueChange(_event, date) {
    if (Platform.OS === 'android') {
      onClose();
    }
    onChange(date);
  }

  return (
    <DateTimePicker
      {...pickerProps}
      display={Platform.select({ ios: 'spinner', android: 'default' })}
      themeVariant={scheme}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
