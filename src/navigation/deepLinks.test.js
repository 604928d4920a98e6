import { parseDeepLink } from './deepLinks';

const routes = [
  { name: 'CheckIn', path: 'checkin/:codeId' },
  { name: 'Units' },
];

test('path and query parameters become route params', () => {
  expect(parseDeepLink('markwell://checkin/abc?source=qr', routes)).toEqual({
    name: 'CheckIn',
    params: { codeId: 'abc', source: 'qr' },
  });
});

test.each([
  null,
  'markwell://',
  'markwell://Units',
  'markwell://checkin/%E0%A4%A',
  'https://example.com/checkin/abc',
])('%p opens no route', url => {
  expect(parseDeepLink(url, routes)).toBeNull();
});
