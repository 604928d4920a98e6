import { render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from '../../test/nativeModules';
import { DatePicker } from './DatePicker';

const { open } = NativeModules.RNCDatePicker;

function createPicker(props) {
  return (
    <DatePicker
      mode="date"
      value={new Date()}
      onChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  );
}

beforeEach(() => open.mockClear());

test('a render does not reopen the dialog', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(open).toHaveBeenCalledTimes(1);
});

test('the chosen date is reported', async () => {
  const date = new Date(2026, 0, 15);
  const onChange = jest.fn();
  open.mockResolvedValueOnce({
    action: 'dateSetAction',
    timestamp: date.getTime(),
  });

  render(createPicker({ onChange }));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(date));
});
