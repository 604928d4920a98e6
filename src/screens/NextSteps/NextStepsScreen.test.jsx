import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  doneStep,
  responses,
  step,
  stepList,
} from '../../../dev/api-stub/data/nextSteps';
import { clinicianNote } from '../../../dev/api-stub/data/notifications';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { NextStepsHomeSection } from './components/NextStepsHomeSection';
import { NextStepsScreen } from './NextStepsScreen';

const STATE_ROUTE = `PATCH /nextsteps/${step.id}`;

function renderSteps(overrides) {
  return renderScreen(NextStepsScreen, {
    responses: { ...responses, ...overrides },
  });
}

test('held steps show as a count', async () => {
  await renderSteps();

  expect(await screen.findByText('1 step is with a clinician')).toBeVisible();
});

test('the cited result opens its marker', async () => {
  const { onNavigate } = await renderSteps();

  await userEvent.press(await screen.findByText('Ferritin 12'));

  expect(onNavigate).toHaveBeenCalledWith('BiomarkerDetail', {
    markerCode: 'ferritin',
  });
});

test('the shown steps are marked read', async () => {
  const { api } = await renderSteps();

  await waitFor(() =>
    expect(api.getRequests('POST /nextsteps/read')[0].body).toEqual({
      ids: [step.id],
    }),
  );
});

test('a step that is done offers Undo in place', async () => {
  await renderSteps();

  await userEvent.press(await screen.findByLabelText(`Done: ${step.title}`));

  expect(await screen.findByLabelText(`Undo: ${step.title}`)).toBeVisible();
});

test('a failed change is reported and leaves the step open', async () => {
  await renderSteps({
    [STATE_ROUTE]: replyWithError(503, 'service_unavailable'),
  });

  await userEvent.press(await screen.findByLabelText(`Dismiss: ${step.title}`));

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Dismiss: ${step.title}`)).toBeEnabled();
});

test('a superseded step has no Undo', async () => {
  const items = [{ ...doneStep, supersededAt: '2027-01-02T12:00:00Z' }];
  await renderSteps({ 'GET /nextsteps/history': { items, nextCursor: null } });

  await userEvent.press(screen.getByRole('radio', { name: 'Done' }));

  expect(await screen.findByText(/^Done \d+ Dec 2026$/)).toBeVisible();
  expect(screen.queryByText('Undo')).toBeNull();
});

test("a rejected step shows the clinician's note", async () => {
  await renderSteps({
    'GET /nextsteps': { ...stepList, followUps: [clinicianNote] },
  });

  expect(await screen.findByText(clinicianNote.note)).toBeVisible();
});

test.each([
  ['no_results', 'Your steps start with a blood test'],
  ['preparing', 'Updating your steps'],
  ['blocked', 'One result comes first'],
  ['ready', "You're all caught up"],
])(
  'an empty list with status %s explains itself',
  async (status, expectedTitle) => {
    await renderSteps({
      'GET /nextsteps': { items: [], heldCount: 0, followUps: [], status },
    });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  },
);

test('a skeleton shows while the steps load', async () => {
  await renderSteps({ 'GET /nextsteps': replyNever() });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderSteps({ 'GET /nextsteps': replyWithError(500) });

  expect(await screen.findByText('Try again')).toBeVisible();
});

test('an unread step on Home opens the tab', async () => {
  const home = { nextSteps: { unread: [step], openCount: 3 } };
  const { onNavigate } = await renderScreen(() => (
    <NextStepsHomeSection home={home} />
  ));

  await userEvent.press(screen.getByText(step.title));

  expect(onNavigate).toHaveBeenCalledWith('NextSteps', expect.anything());
});
