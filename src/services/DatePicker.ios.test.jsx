import { render } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

test('the spinner reports the date that it opens on', () => {
  const value = new Date(2026, 0, 15);
  const onChange = jest.fn();

  render(<DatePicker mode="date" value={value} onChange={onChange} />);

  expect(onChange).toHaveBeenCalledWith(value);
});
