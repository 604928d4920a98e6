import { screen, userEvent } from '@testing-library/react-native';
import {
  draft,
  ferritinRow,
  REPORT_ID,
  responses as importResponses,
} from '../../../dev/api-stub/data/imports';
import { responses as resultResponses } from '../../../dev/api-stub/data/results';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { ImportReviewScreen } from './ImportReviewScreen';

const responses = { ...resultResponses, ...importResponses };

function buildRow(resultChanges, rowChanges) {
  const result = { ...ferritinRow.result, ...resultChanges };
  return { ...ferritinRow, ...rowChanges, result };
}

const ambiguousDateRow = buildRow(
  { collectedOn: null },
  { dateOptions: ['2025-03-04', '2025-04-03'] },
);
const ambiguousValueRow = buildRow(
  { value: null, rawValue: '1,250' },
  { valueOptions: [1.25, 1250] },
);

function renderDraft(rows, { draftChanges, ...options } = {}) {
  return renderScreen(ImportReviewScreen, {
    params: { draft: { ...draft, rows, ...draftChanges } },
    responses,
    ...options,
  });
}

function getSaveButton() {
  return screen.getByRole('button', { name: /^Save/ });
}

async function saveResults(api) {
  await userEvent.press(getSaveButton());
  return api.getRequests('POST /imports')[0].body.results;
}

test('a row shows its marker, value, range, flag and date', async () => {
  await renderDraft([ferritinRow]);

  for (const text of [
    'Ferritin',
    '12 ng/mL',
    /16–154/,
    'Low',
    '23 April 2025',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('an unchanged row is saved as it was read', async () => {
  const { api } = await renderDraft([ferritinRow]);

  expect(await saveResults(api)).toEqual([ferritinRow.result]);
});

test.each([
  ['date', ambiguousDateRow],
  ['value', ambiguousValueRow],
])('an ambiguous %s blocks saving', async (_field, row) => {
  await renderDraft([row]);

  expect(getSaveButton()).toBeDisabled();
});

test('one date answer applies to every row that shares the date', async () => {
  const { api } = await renderDraft([ambiguousDateRow, ambiguousDateRow]);

  await userEvent.press(screen.getByText('3 April 2025'));

  const dates = (await saveResults(api)).map(result => result.collectedOn);
  expect(dates).toEqual(['2025-04-03', '2025-04-03']);
});

test('the chosen reading of a number is saved', async () => {
  const { api } = await renderDraft([ambiguousValueRow]);

  await userEvent.press(screen.getByText('1250 ng/mL'));

  expect(await saveResults(api)).toMatchObject([{ value: 1250 }]);
});

test('a skipped row is not saved, and its question is dropped', async () => {
  const { api } = await renderDraft([ambiguousValueRow, ferritinRow]);

  await userEvent.press(screen.getAllByRole('checkbox')[0]);

  expect(await saveResults(api)).toEqual([ferritinRow.result]);
});

test('an accepted suggestion sets the marker', async () => {
  const row = buildRow(
    { name: 'Ferrittinn', markerCode: null },
    {
      markerName: null,
      questions: ['unknown_marker'],
      markerSuggestions: [{ code: 'ferritin', name: 'Ferritin' }],
    },
  );
  const { api } = await renderDraft([row]);

  await userEvent.press(screen.getByText('Ferritin'));

  expect(await saveResults(api)).toMatchObject([{ markerCode: 'ferritin' }]);
});

test("a corrected value loses the lab's critical mark", async () => {
  const { api } = await renderDraft([buildRow({ isLabCritical: true })]);

  await userEvent.press(screen.getByLabelText(/^Edit Ferritin/));
  await userEvent.clear(screen.getByLabelText('Result'));
  await userEvent.type(screen.getByLabelText('Result'), '21,5');
  await userEvent.press(screen.getByText('Done'));

  expect(await saveResults(api)).toMatchObject([
    { value: 21.5, rawUnit: 'ng/mL', isLabCritical: false },
  ]);
});

test('another date of birth is pointed out', async () => {
  await renderDraft([ferritinRow], {
    draftChanges: { hasOtherDateOfBirth: true },
  });

  expect(screen.getByText('Is this your report?')).toBeVisible();
});

test('scanned pages that were not read are pointed out', async () => {
  await renderDraft([ferritinRow], {
    draftChanges: { scannedPageNumbers: [2, 4] },
  });

  expect(screen.getByText("We couldn't read pages 2, 4")).toBeVisible();
});

test('a failed save keeps the rows', async () => {
  const { api } = await renderDraft([ferritinRow], {
    responses: { 'POST /imports': replyWithError(500) },
  });

  await saveResults(api);

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(screen.getByText('12 ng/mL')).toBeVisible();
});

test('saving is disabled offline', async () => {
  await renderDraft([ferritinRow], { isOnline: false });

  expect(getSaveButton()).toBeDisabled();
});

test('a saved report is deleted after confirmation', async () => {
  const route = `DELETE /imports/${REPORT_ID}`;
  const { api } = await renderScreen(ImportReviewScreen, {
    params: { reportId: REPORT_ID },
    responses: { ...responses, [route]: '' },
  });

  await userEvent.press(await screen.findByLabelText('Delete report'));
  await userEvent.press(screen.getByText('Delete'));

  expect(api.getRequests(route)).toHaveLength(1);
});

test('a saved report that fails to load offers a retry', async () => {
  await renderScreen(ImportReviewScreen, { params: { reportId: REPORT_ID } });

  expect(await screen.findByText('Try again')).toBeVisible();
});
