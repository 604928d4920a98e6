import { differenceInCalendarDays, subDays } from 'date-fns';
import { parseDate } from '../../utils/dates';

const WEIGHT_DAY_COUNT = 30;
export const BAR_DAY_COUNT = 7;

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `{ date, total }` for each of the last `BAR_DAY_COUNT` local days, oldest first. */
export function computeDailyTotals(points, now = new Date()) {
  const days = Array.from({ length: BAR_DAY_COUNT }, (_, daysAgo) => ({
    date: subDays(now, daysAgo),
    total: 0,
  }));
  for (const { at, quantity } of points) {
    const day = days[differenceInCalendarDays(now, parseDate(at))];
    if (day) {
      day.total += quantity ?? 0;
    }
  }
  return days.reverse();
}

/** Returns `{ time, value }` for the last `WEIGHT_DAY_COUNT` days, oldest first, and the days spanned. */
export function buildWeightSeries(points, now = new Date()) {
  const series = points
    .map(({ at, quantity }) => ({ time: Date.parse(at), value: quantity }))
    .filter(
      ({ time }) => differenceInCalendarDays(now, time) <= WEIGHT_DAY_COUNT,
    )
    .sort((first, second) => first.time - second.time);
  const dayCount =
    series.length > 1
      ? differenceInCalendarDays(series.at(-1).time, series[0].time)
      : 0;
  return { series, dayCount };
}
