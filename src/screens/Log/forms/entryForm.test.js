import { toDateString } from '../../../utils/dates';
import { combineDayAndTime } from './entryForm';

test('another day keeps the local time of day', () => {
  const time = new Date(2027, 0, 10, 7, 30).toISOString();

  expect(combineDayAndTime({ day: '2026-12-12', time })).toEqual(
    new Date(2026, 11, 12, 7, 30),
  );
});

// These hours repeat when daylight saving time ends in New York and in London.
test.each(['2026-11-01T06:30:00Z', '2026-10-25T01:30:00Z'])(
  'an unchanged day keeps the instant %s',
  time => {
    expect(combineDayAndTime({ day: toDateString(time), time })).toEqual(
      new Date(time),
    );
  },
);
