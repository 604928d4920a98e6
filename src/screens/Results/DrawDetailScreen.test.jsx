import { screen, userEvent } from '@testing-library/react-native';
import { responses } from '../../../dev/api-stub/data/results';
import { renderScreen } from '../../../test/renderScreen';
import { DrawDetailScreen } from './DrawDetailScreen';

const params = { collectedOn: '2026-06-13' };

test('the draw shows the values of its own date', async () => {
  await renderScreen(DrawDetailScreen, { params, responses });

  expect(
    await screen.findByLabelText('Ferritin, 41 ng/mL, In range'),
  ).toBeVisible();
});

test('the out-of-range filter says when nothing is flagged', async () => {
  await renderScreen(DrawDetailScreen, { params, responses });

  await userEvent.press(await screen.findByText('Out of range'));

  expect(
    screen.getByText('Nothing is out of range in this draw'),
  ).toBeVisible();
});

test('comparing starts from this draw', async () => {
  const { onNavigate } = await renderScreen(DrawDetailScreen, {
    params,
    responses,
  });

  await userEvent.press(screen.getByLabelText('Compare with another draw'));

  expect(onNavigate).toHaveBeenCalledWith('CompareDraws', params);
});
