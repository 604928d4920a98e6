import { screen, userEvent } from '@testing-library/react-native';
import { latestDraw, responses } from '../../../dev/api-stub/data/results';
import { renderScreen } from '../../../test/renderScreen';
import { CompareDrawsScreen } from './CompareDrawsScreen';

function renderComparison(drawDates = ['2026-12-12', '2026-06-13']) {
  const items = drawDates.map(collectedOn => ({ ...latestDraw, collectedOn }));
  return renderScreen(CompareDrawsScreen, {
    responses: { ...responses, 'GET /results': { items, nextCursor: null } },
  });
}

function getComparedDates(api) {
  return api.getRequests('GET /results/comparison').at(-1).params;
}

test('the two newest draws are compared first', async () => {
  const { api } = await renderComparison();

  await screen.findByText('Ferritin');

  expect(getComparedDates(api)).toEqual({
    first: '2026-06-13',
    second: '2026-12-12',
  });
});

test('a chosen draw is ordered against the one that was kept', async () => {
  const { api } = await renderComparison([
    '2026-12-12',
    '2026-06-13',
    '2025-01-20',
  ]);
  await userEvent.press(await screen.findByText('To'));

  await userEvent.press(screen.getByText('20 Jan 2025'));

  expect(getComparedDates(api)).toEqual({
    first: '2025-01-20',
    second: '2026-06-13',
  });
});

test('a marker missing from one draw is shown as not tested', async () => {
  await renderComparison();

  expect(await screen.findByText('Not tested')).toBeVisible();
});

test('"Notable changes" keeps only the markers that moved', async () => {
  await renderComparison();

  await userEvent.press(await screen.findByText('Notable changes'));

  expect(screen.getByText('Ferritin')).toBeVisible();
  expect(screen.queryByText('HDL')).toBeNull();
});

test('a member with one draw is offered an import', async () => {
  const { onNavigate } = await renderComparison(['2026-12-12']);

  await userEvent.press(await screen.findByText('Add past results'));

  expect(onNavigate).toHaveBeenCalledWith('ImportResults', undefined);
});
