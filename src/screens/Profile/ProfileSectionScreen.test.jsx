import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { profile as defaultProfile } from '../../../dev/api-stub/data/profile';
import {
  renderScreen,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { ProfileSectionScreen } from './ProfileSectionScreen';

async function renderSection(sectionId, answers) {
  const profile = { ...defaultProfile, ...answers };
  const { api } = await renderScreen(ProfileSectionScreen, {
    params: { sectionId },
    responses: { 'GET /profile': profile, 'PATCH /profile': profile },
  });
  await screen.findByText('Save');
  return api;
}

/** Presses Save and returns the request's body. */
async function saveSection(api) {
  await userEvent.press(screen.getByText('Save'));
  return api.getRequests('PATCH /profile')[0]?.body;
}

function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('a decimal comma is accepted', async () => {
  const api = await renderSection('body');
  typeInto('Weight', '70,5');

  expect(await saveSection(api)).toMatchObject({ weightKg: 70.5 });
});

test.each([
  ['1,250', 'Do you mean 1250 or 1.250? Type it that way.'],
  ['heavy', 'Enter a number, like 72 or 72.5.'],
  ['5', 'Enter 20 or more.'],
])(
  'the weight %j is refused with its reason',
  async (text, expectedMessage) => {
    const api = await renderSection('body');
    typeInto('Weight', text);

    await saveSection(api);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  },
);

test('US measurements are saved in metric units', async () => {
  const api = await renderSection('body', { unitSystem: 'us' });
  typeInto('Height in inches', '10');
  typeInto('Weight', '150');

  expect(await saveSection(api)).toMatchObject({
    heightCm: 177.8,
    weightKg: 68.04,
  });
});

test('unedited US measurements keep their stored values', async () => {
  const api = await renderSection('body', { unitSystem: 'us' });

  expect(await saveSection(api)).toMatchObject({
    heightCm: 168,
    weightKg: 64.2,
  });
});

test('switching units converts the typed weight', async () => {
  await renderSection('body');
  typeInto('Weight', '70');

  await userEvent.press(screen.getByText('US (ft, lb)'));

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154.3');
});

test('a male member is not asked about pregnancy', async () => {
  await renderSection('body', { sexAtBirth: 'male' });

  expect(screen.queryByText(/Are you pregnant/)).toBeNull();
});

test('a medication that is typed but not added is saved', async () => {
  const api = await renderSection('medications');
  typeInto('Add a medication', ' Metformin ');

  expect((await saveSection(api)).medications).toEqual([
    'Levothyroxine',
    'Metformin',
  ]);
});

test('"None" is saved as an empty list', async () => {
  const api = await renderSection('food');
  await userEvent.press(screen.getByText('None'));

  expect(await saveSection(api)).toMatchObject({
    allergies: [],
    otherAllergies: [],
  });
});

test('an unanswered list is saved as null', async () => {
  const api = await renderSection('food', {
    allergies: null,
    otherAllergies: null,
  });

  expect(await saveSection(api)).toMatchObject({
    allergies: null,
    otherAllergies: null,
  });
});

test.each([
  ['tree NUTS', { allergies: ['peanuts', 'tree_nuts'], otherAllergies: [] }],
  ['Kiwi', { allergies: ['peanuts'], otherAllergies: ['Kiwi'] }],
])(
  'the typed allergy %j is saved in the right field',
  async (text, expectedAnswers) => {
    const api = await renderSection('food');
    await userEvent.press(screen.getByText('Other'));
    typeInto('Add a food', text);

    expect(await saveSection(api)).toMatchObject(expectedAnswers);
  },
);

test('a failed save keeps the typed answer', async () => {
  const api = await renderSection('body');
  api.responses['PATCH /profile'] = replyWithNetworkError();
  typeInto('Weight', '70');

  await saveSection(api);
  await screen.findByText(/can't reach Markwell/);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
});
