import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { QueryState, Text } from '.';

function renderQuery(query, options) {
  return renderScreen(
    () => (
      <QueryState
        query={{ isError: Boolean(query.error), ...query }}
        isEmpty={names => names.length === 0}
        empty={<Text>Nothing yet</Text>}
      >
        {names => <Text>{names.join()}</Text>}
      </QueryState>
    ),
    options,
  );
}

const networkError = { status: null, code: 'network_error' };

test('empty data shows the empty state', async () => {
  await renderQuery({ currentData: [] });

  expect(screen.getByText('Nothing yet')).toBeVisible();
});

test('cached data stays visible when a refetch fails', async () => {
  await renderQuery({ currentData: ['Ferritin'], error: networkError });

  expect(screen.getByText('Ferritin')).toBeVisible();
});

test('cached data is hidden when its record no longer exists', async () => {
  await renderQuery({
    currentData: ['Ferritin'],
    error: { status: 404, code: 'not_found' },
  });

  expect(screen.queryByText('Ferritin')).toBeNull();
});

test('offline without cached data shows the offline state', async () => {
  await renderQuery({ error: networkError }, { isOnline: false });

  expect(screen.getByText("You're offline")).toBeVisible();
});

test('a lapsed membership shows the lapsed state', async () => {
  await renderQuery({ error: { status: 403, code: 'membership_lapsed' } });

  expect(screen.getByRole('button', { name: 'See membership' })).toBeVisible();
});
