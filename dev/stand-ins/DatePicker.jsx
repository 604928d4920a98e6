import { isValid, parse } from 'date-fns';
import { TextField } from '../../src/components';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field labelled with the pattern to type. It closes when the value is complete. */
export function DatePickerStandIn({ value, mode, onChange, onClose }) {
  const pattern = PATTERNS[mode];

  function handleChangeText(text) {
    const date = parse(text, pattern, value);
    if (text.length === pattern.length && isValid(date)) {
      onChange(date);
      onClose();
    }
  }

  return (
    <TextField label={pattern} autoFocus onChangeText={handleChangeText} />
  );
}
