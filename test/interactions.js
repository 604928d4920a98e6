import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

/** Waits for the button, then presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for `text`, then presses it. */
export async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

/** Presses a control that is already rendered, and flushes the updates that follow. */
export function pressControl(name, role = 'button') {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}
