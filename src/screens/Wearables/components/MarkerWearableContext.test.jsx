import { screen } from '@testing-library/react-native';
import { drawAverages } from '../../../../dev/api-stub/data/wearables';
import { renderScreen, replyWithError } from '../../../../test/renderScreen';
import { MarkerWearableContext } from './MarkerWearableContext';

function renderAverages(response) {
  return renderScreen(
    () => <MarkerWearableContext drawDates={['2026-12-12']} />,
    { responses: { 'GET /wearables/draw-averages': response } },
  );
}

test('a draw shows its rounded averages', async () => {
  await renderAverages(drawAverages);

  expect(await screen.findByText('7h 18m')).toBeVisible();
  expect(screen.getByText('8,905')).toBeVisible();
});

test('nothing is shown without wearable data', async () => {
  await renderAverages({ items: [] });

  expect(screen.queryByText('The 30 days before each draw')).toBeNull();
});

test('a failure offers a retry', async () => {
  await renderAverages(replyWithError(500));

  expect(await screen.findByText('Try again')).toBeVisible();
});
