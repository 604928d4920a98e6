import {
  applyBoldMarkers,
  applyListMarkers,
  formatWaitingTime,
  joinSegments,
  markFirstLineBold,
} from './reviewText';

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

test('bold text continues across a highlight', () => {
  const segments = [{ text: 'Do **not ' }, { text: 'stop' }, { text: '** it' }];

  const boldParts = applyBoldMarkers(segments).filter(part => part.isBold);

  expect(boldParts.map(part => part.text).join('')).toBe('not stop');
});

test.each([
  [0, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [48 * 60, '2 days'],
])('a wait of %i minutes reads "%s"', (minutes, expectedText) => {
  expect(formatWaitingTime(minutes)).toBe(expectedText);
});

test('a first line that spans segments is marked bold as a whole', () => {
  const segments = [
    { text: 'Start iron' },
    { text: ' now\nTake it\nwith water' },
  ];

  expect(markFirstLineBold(segments)).toEqual([
    { text: '**Start iron' },
    { text: ' now**\nTake it\nwith water' },
  ]);
});
