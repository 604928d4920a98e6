import { screen, userEvent } from '@testing-library/react-native';
import {
  emptyProfile,
  profile as completeProfile,
} from '../../../dev/api-stub/data/profile';
import { renderApp, replyWithError } from '../../../test/renderApp';

async function renderStep(onboardingStep, responses) {
  const profile = {
    ...completeProfile,
    onboardingComplete: false,
    onboardingStep,
  };
  const environment = await renderApp({
    account: { onboardingComplete: false },
    responses: {
      'GET /profile': profile,
      'PATCH /profile': profile,
      ...responses,
    },
  });
  await screen.findByText(/^Step \d of 9/);
  return environment;
}

test('the first step needs all three answers', async () => {
  await renderStep(null, { 'GET /profile': emptyProfile });

  await userEvent.press(screen.getByText('Continue'));

  expect(
    await screen.findAllByText('This is needed to continue.'),
  ).toHaveLength(3);
});

test('the first step cannot be skipped', async () => {
  await renderStep(null);

  expect(screen.queryByText('Skip')).toBeNull();
});

test('someone under 18 is told the age limit', async () => {
  await renderStep(null, { 'PATCH /profile': replyWithError(422, 'underage') });

  await userEvent.press(screen.getByText('Continue'));

  expect(await screen.findByText(/18 or older/)).toBeVisible();
});

test('skipping stores the progress and no answers', async () => {
  const { api } = await renderStep('food');

  await userEvent.press(screen.getByText('Skip'));

  expect(api.getRequests('PATCH /profile')[0].body).toEqual({
    onboardingStep: 'routine',
  });
});

test('Back after resuming opens the previous step', async () => {
  await renderStep('food');

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('What do you take?')).toBeVisible();
});

test('Finish is disabled until the disclaimer is accepted', async () => {
  await renderStep('disclaimer');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});
