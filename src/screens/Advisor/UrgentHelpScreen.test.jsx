import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { FlashMessage } from '../../components/FlashMessage';
import { getDefaultRegion } from './emergencyNumbers';
import { UrgentHelpScreen } from './UrgentHelpScreen';

async function callUkEmergencyNumber() {
  await renderScreen(UrgentHelpScreen, { isOnline: false });
  await userEvent.press(screen.getByRole('radio', { name: 'UK' }));
  await userEvent.press(screen.getByRole('button', { name: 'Call 999' }));
}

test("the chosen region's number is dialed, also offline", async () => {
  Linking.openURL.mockResolvedValueOnce();

  await callUkEmergencyNumber();

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:999');
});

test('a device that cannot call shows the number to dial', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:'));

  await callUkEmergencyNumber();

  expect(await screen.findByText(/Dial 999 from a phone/)).toBeOnTheScreen();
});

test('a failed call is shown as an error', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:'));

  await callUkEmergencyNumber();
  await screen.findByText(/Dial 999 from a phone/);

  expect(screen.UNSAFE_getByType(FlashMessage).props.tone).toBe('danger');
});

test.each([
  ['Europe/London', 'uk'],
  ['Europe/Paris', 'eu'],
  ['America/Chicago', 'us'],
])('the time zone %s selects the region %s', (timeZone, expectedRegion) => {
  expect(getDefaultRegion(timeZone)).toBe(expectedRegion);
});
