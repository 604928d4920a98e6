import { screen, userEvent } from '@testing-library/react-native';
import { trends } from '../../../dev/api-stub/data/wearables';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { buildChartData } from './chartData';
import { WearableTrendScreen } from './WearableTrendScreen';

function renderTrend(metric, response = trends) {
  return renderScreen(WearableTrendScreen, {
    params: { metric },
    responses: { 'GET /wearables/trends': response },
  });
}

test('the average is compared with the preceding period', async () => {
  await renderTrend('sleep');

  expect(await screen.findByText('7h 12m')).toBeVisible();
  expect(screen.getByText('Down 18m from the previous 30 days')).toBeVisible();
});

test('the legend names the draw dates', async () => {
  await renderTrend('sleep');

  expect(await screen.findByText('Blood draw 12 Dec')).toBeVisible();
});

test('the table lists each value', async () => {
  await renderTrend('sleep');

  await userEvent.press(await screen.findByText('Show as table'));

  expect(screen.getByText('7h 0m')).toBeVisible();
});

test('a chip switches the metric', async () => {
  await renderTrend('sleep');

  await userEvent.press(await screen.findByRole('radio', { name: 'Steps' }));

  expect(screen.getByText('1 of 30 days recorded')).toBeVisible();
});

test('a metric without data leads to Connections', async () => {
  const { onNavigate } = await renderTrend('recovery');

  await userEvent.press(await screen.findByText('Go to Connections'));

  expect(onNavigate).toHaveBeenCalledWith('Connections', undefined);
});

test.each([
  ['loading', replyNever(), 'Loading'],
  ['error', replyWithError(500), 'Try again'],
])('the %s state is shown', async (_state, response, expectedLabel) => {
  await renderTrend('sleep', response);

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

test('a day without data is a gap in the chart', () => {
  const { rows } = buildChartData(trends.metrics[0], trends);

  expect(rows).toHaveLength(30);
  expect(rows.slice(0, 3).map(row => row.value)).toEqual([null, 7, null]);
});
