import { applyListMarkers, joinSegments } from './reviewText';

function formatSegments(...texts) {
  return joinSegments(applyListMarkers(texts.map(text => ({ text }))));
}

test('a dash that starts a line becomes a bullet', () => {
  expect(formatSegments('Try:\n- ', 'iron', '\n- rest')).toBe(
    'Try:\n•  iron\n•  rest',
  );
});

test('a dash that starts a segment inside a line is kept', () => {
  expect(formatSegments('65 mg ', '- every other day')).toBe(
    '65 mg - every other day',
  );
});
