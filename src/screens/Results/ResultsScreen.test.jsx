import { screen, userEvent } from '@testing-library/react-native';
import {
  buildResult,
  ferritinHistory,
  latestDraw,
  lowFerritin,
  responses,
} from '../../../dev/api-stub/data/results';
import {
  renderScreen,
  replyNever,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { ResultsScreen } from './ResultsScreen';

function renderResults(overrides, options) {
  return renderScreen(ResultsScreen, {
    responses: { ...responses, ...overrides },
    ...options,
  });
}

async function searchFor(text) {
  await userEvent.press(await screen.findByLabelText('Search results'));
  await userEvent.type(screen.getByLabelText('Search results'), text);
}

test('the badge counts the out-of-range results', async () => {
  await renderResults();

  expect(await screen.findByText('1 out of range')).toBeVisible();
});

test('a row opens its marker', async () => {
  const { onNavigate } = await renderResults();

  await userEvent.press(
    await screen.findByLabelText('Ferritin, 12 ng/mL, Low'),
  );

  expect(onNavigate).toHaveBeenCalledWith('BiomarkerDetail', {
    markerCode: 'ferritin',
    resultId: lowFerritin.id,
  });
});

test('an earlier draw opens from its summary card', async () => {
  const { onNavigate } = await renderResults();

  await userEvent.press(await screen.findByText('13 June 2026'));

  expect(onNavigate).toHaveBeenCalledWith('DrawDetail', {
    collectedOn: '2026-06-13',
  });
});

test('the out-of-range filter hides results in range', async () => {
  await renderResults();

  await userEvent.press(await screen.findByText('Out of range'));

  expect(screen.getByText('Ferritin')).toBeVisible();
  expect(screen.queryByText('HDL')).toBeNull();
});

test('search finds a marker by an everyday name', async () => {
  await renderResults();

  await searchFor('Good chol');

  expect(await screen.findByText('HDL')).toBeVisible();
  expect(screen.queryByText('Ferritin')).toBeNull();
});

test('search finds a marker that only an earlier draw has', async () => {
  const zinc = buildResult({
    markerCode: 'zinc',
    name: 'Zinc',
    collectedOn: '2026-06-13',
  });
  const history = { ...ferritinHistory, markerCode: 'zinc', results: [zinc] };
  await renderResults({ 'GET /results/markers': { items: [history] } });

  await searchFor('zinc');

  expect(screen.getByLabelText(/^Zinc, .*13 Jun 2026$/)).toBeVisible();
});

test('a search without matches offers to show all results', async () => {
  await renderResults();
  await searchFor('xyz');

  await userEvent.press(screen.getByText('Show all results'));

  expect(screen.getByText('Ferritin')).toBeVisible();
});

test('an analyte outside the catalogue shows its range and is not a button', async () => {
  const results = [buildResult({ markerCode: null, name: 'Digoxin' })];
  const sections = [{ code: 'other', name: 'Other', results }];
  await renderResults({
    'GET /results/draws/2026-12-12': { ...latestDraw, sections },
  });

  expect(await screen.findByText('Range 16–154')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Digoxin/ })).toBeNull();
});

test('a draw with several PDFs lets the member choose one', async () => {
  const original = {
    kind: 'original',
    name: 'Heart',
    path: '/results/reports/1/pdf',
  };
  const documents = [...latestDraw.documents, original];
  const { onNavigate } = await renderResults({
    'GET /results/draws/2026-12-12': { ...latestDraw, documents },
  });
  await userEvent.press(await screen.findByLabelText('Open PDF'));

  await userEvent.press(screen.getByText('Original report'));

  expect(onNavigate).toHaveBeenCalledWith('PdfViewer', {
    path: original.path,
    title: 'Results 12 Dec 2026',
  });
});

test('a member without results can book a first draw', async () => {
  const { onNavigate } = await renderResults({
    'GET /results': { items: [], nextCursor: null },
  });

  await userEvent.press(await screen.findByText('Book your first draw'));

  expect(onNavigate).toHaveBeenCalledWith('BookDraw', undefined);
});

test('a skeleton shows while the draws load', async () => {
  await renderResults({ 'GET /results': replyNever() });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('retrying after a server error loads the results', async () => {
  const { api } = await renderResults({ 'GET /results': replyWithError(500) });
  const retryButton = await screen.findByText('Try again');
  api.responses['GET /results'] = responses['GET /results'];

  await userEvent.press(retryButton);

  expect(await screen.findByText('Ferritin')).toBeVisible();
});

test('offline without saved results, the screen says so', async () => {
  await renderResults(
    { 'GET /results': replyWithNetworkError() },
    { isOnline: false },
  );

  expect(await screen.findByText("You're offline")).toBeVisible();
});
