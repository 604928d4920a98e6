import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';

function InlineSpinner({ onChange, onClose, ...pickerProps }) {
  const { scheme } = useAppTheme();
  // The spinner reports only movement, so the date that it opens on could not be chosen otherwise.
  const reportInitialValue = useEffectEvent(() => onChange(pickerProps.value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// Opens once. The library's component reopens the dialog on each render, which resets the selection.
function Dialog({ mode, onChange, onClose, ...pickerProps }) {
  const handleValueChange = useEffectEvent((_event, date) => {
    onClose();
    onChange(date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode,
      onValueChange: handleValueChange,
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export const DatePicker = Platform.select({
  ios: InlineSpinner,
  android: Dialog,
});
