import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLogEntry } from '../../../dev/api-stub/data/daily';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { selectOutboxItems } from '../../store/outbox';
import { LogEntryScreen } from './LogEntryScreen';

async function renderForm(params, options) {
  const environment = await renderScreen(LogEntryScreen, {
    params,
    ...options,
  });
  const getQueuedItem = () =>
    selectOutboxItems(environment.store.getState())[0];
  return { ...environment, getQueuedItem };
}

function typeText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

test.each([
  ['metric', '72,4', 72.4],
  ['us', '160', 72.57],
])(
  'a %s weight of %s is saved as %d kg',
  async (unitSystem, text, expected) => {
    const { getQueuedItem } = await renderForm(
      { category: 'weight' },
      { account: { unitSystem } },
    );

    await typeText('Weight', text);
    await pressControl('Save');

    expect(getQueuedItem().record.payload.weightKg).toBe(expected);
  },
);

test('editing the note leaves the weight and the time unchanged', async () => {
  const entry = buildLogEntry(3, 'weight', { weightKg: 64.25 });
  const { getQueuedItem } = await renderForm(
    { category: 'weight', entry },
    { account: { unitSystem: 'us' } },
  );

  await typeText('Note (optional)', 'After a run');
  await pressControl('Save');

  expect(getQueuedItem().record).toMatchObject({
    id: entry.id,
    at: entry.at,
    payload: { weightKg: 64.25, note: 'After a run' },
  });
});

test('logging again makes a new entry', async () => {
  const entry = buildLogEntry(3, 'weight', { weightKg: 64 });
  const { getQueuedItem } = await renderForm({ category: 'weight', entry });

  await pressControl('Log again now');

  expect(getQueuedItem().record.payload).toEqual(entry.payload);
  expect(getQueuedItem().record.id).not.toBe(entry.id);
});

test('a picked medication sets the type, form and unit', async () => {
  const { getQueuedItem } = await renderForm({ category: 'supplement' });

  await typeText('Name', 'levothyroxin');
  await pressControl(/^Levothyroxine/);
  await typeText('Amount', '50');
  await pressControl('Save');

  expect(getQueuedItem().record).toMatchObject({
    type: 'medication',
    payload: { name: 'Levothyroxine', form: 'tablet', unit: 'mcg' },
  });
});

test('a name that is not in the list is saved as typed', async () => {
  const { getQueuedItem } = await renderForm({ category: 'supplement' });

  await typeText('Name', ' Evening blend ');
  await typeText('Amount', '2');
  await pressControl('g', 'radio');
  await pressControl('Save');

  expect(getQueuedItem().record.payload.name).toBe('Evening blend');
});

test('a peptide is not saved until its unit is chosen', async () => {
  const { getQueuedItem } = await renderForm({ category: 'peptide' });

  await typeText('Name', 'bpc');
  await pressControl(/^BPC-157/);
  await typeText('Amount', '250');
  await pressControl('Save');

  expect(screen.getByText('This is needed to continue.')).toBeOnTheScreen();
  expect(getQueuedItem()).toBeUndefined();
});

test('decimal hours of sleep are saved as minutes', async () => {
  const { getQueuedItem } = await renderForm({ category: 'sleep' });

  await typeText('Hours slept', '7,5');
  await pressControl('Save');

  expect(getQueuedItem().record.payload.durationMinutes).toBe(450);
});

test('a sleep entry needs a duration or a note', async () => {
  await renderForm({ category: 'sleep' });

  await pressControl('Save');

  expect(
    screen.getByText('Add how long you slept, or a note.'),
  ).toBeOnTheScreen();
});

test('a denied camera links to settings', async () => {
  const { services } = await renderForm({ category: 'meal' });
  services.permissions.cameraStatus = 'denied';

  await pressControl('Camera');
  await pressControl('Open settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

test.each([
  ['permission', /needs access to your photos/],
  ['others', /couldn't read that photo/],
])('a library error with code %s is explained', async (code, expected) => {
  const photos = { pickPhoto: jest.fn().mockRejectedValue({ code }) };
  await renderForm({ category: 'meal' }, { services: { photos } });

  await pressControl('Library');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the form stays open if the photo cannot be stored', async () => {
  const photos = {
    pickPhoto: async () => 'file:///original.jpg',
    compressPhoto: async () => 'file:///compressed.jpg',
    storePhoto: jest.fn().mockRejectedValue(new Error('ENOSPC')),
  };
  const { onGoBack } = await renderForm(
    { category: 'meal' },
    { services: { photos } },
  );
  await typeText('What did you eat?', 'Soup');
  await pressControl('Library');

  await pressControl('Save');

  expect(screen.getByText(/couldn't keep the photo/)).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});
