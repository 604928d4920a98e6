import { screen, userEvent } from '@testing-library/react-native';
import {
  buildResult,
  ferritinHistory,
} from '../../../dev/api-stub/data/results';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { BiomarkerDetailScreen } from './BiomarkerDetailScreen';

function renderDetail(response = ferritinHistory, params = {}) {
  return renderScreen(BiomarkerDetailScreen, {
    params: { markerCode: 'ferritin', ...params },
    responses: {
      'GET /results/markers/ferritin': response,
      'GET /results/urgent': { message: '', items: [] },
      'GET /wearables/draw-averages': { items: [] },
    },
  });
}

function renderResult(fields) {
  return renderDetail({ ...ferritinHistory, results: [buildResult(fields)] });
}

test('the latest value is dated and compared with the previous one', async () => {
  await renderDetail();

  expect(
    await screen.findByText('12 December 2026 · down 29 since June'),
  ).toBeVisible();
});

test('a change beyond normal variation is named', async () => {
  await renderDetail();

  expect(await screen.findByText('Bigger drop than usual')).toBeVisible();
});

test('two results show only the lab range', async () => {
  await renderDetail();

  expect(await screen.findByText('Lab range 16–154')).toBeVisible();
  expect(screen.getByText('personal range after 3 tests')).toBeVisible();
});

test('a personal range appears in the legend', async () => {
  const personalRange = {
    low: 9,
    high: 63,
    rangeText: '9–63',
    basedOnCount: 5,
  };
  await renderDetail({ ...ferritinHistory, personalRange });

  expect(await screen.findByText('Your range 9–63')).toBeVisible();
});

test('the table lists earlier results', async () => {
  await renderDetail();

  await userEvent.press(await screen.findByLabelText('Show as table'));

  expect(screen.getByText('41 ng/mL')).toBeVisible();
});

test('the earlier result that opened the screen is selected', async () => {
  await renderDetail(ferritinHistory, {
    resultId: ferritinHistory.results[0].id,
  });

  expect(await screen.findByText('41 ng/mL')).toBeVisible();
});

test('"Ask about this" opens the advisor with the marker attached', async () => {
  const { onNavigate } = await renderDetail();

  await userEvent.press(await screen.findByText('Ask about this'));

  expect(onNavigate).toHaveBeenCalledWith('Advisor', {
    markerCode: 'ferritin',
  });
});

test('sharing sends the results as text, newest first', async () => {
  const { services } = await renderDetail();

  await userEvent.press(await screen.findByLabelText('Share this result'));

  expect(services.files.sharedTexts[0].message.split('\n')).toEqual([
    'Ferritin',
    '12 December 2026: 12 ng/mL · Low · Lab range 16–154',
    '13 June 2026: 41 ng/mL · In range · Lab range 16–154',
  ]);
});

test('an unknown unit gets a warning', async () => {
  await renderResult({ hasUnknownUnit: true, flag: null });

  expect(await screen.findByText("We don't recognize this unit")).toBeVisible();
});

test.each([
  [{ source: 'calculated' }, 'Calculated'],
  [{ source: 'import' }, 'Imported'],
  [{ source: 'manual' }, 'Entered by hand'],
  [{ status: 'corrected' }, 'Corrected'],
  [{ status: 'preliminary' }, 'Preliminary'],
])('a result with %j is labelled "%s"', async (fields, expectedLabel) => {
  await renderResult(fields);

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

test('an old imported critical value gets a dated notice', async () => {
  await renderResult({
    isCritical: true,
    source: 'import',
    collectedOn: '2024-03-03',
  });

  expect(
    await screen.findByText('At a critical level on 3 Mar 2024'),
  ).toBeVisible();
  expect(screen.getByText(/^If no doctor followed up/)).toBeVisible();
});

test('an acknowledged critical value still advises urgent care', async () => {
  await renderResult({ isCritical: true, isUrgent: true });

  expect(await screen.findByText(/get urgent care now/)).toBeVisible();
});

test('a skeleton shows while the history loads', async () => {
  await renderDetail(replyNever());

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('a server error offers a retry', async () => {
  await renderDetail(replyWithError(500));

  expect(await screen.findByText('Try again')).toBeVisible();
});

test('a marker without results says so', async () => {
  await renderDetail(replyWithError(404, 'not_found'));

  expect(await screen.findByText('No results for this marker')).toBeVisible();
});
