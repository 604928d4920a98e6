import { eachDayOfInterval } from 'date-fns';
import { parseDate, toDateString } from '../../utils/dates';
import { METRICS } from './metrics';

/** Returns `[minimum, maximum]`: the multiples of `step` that enclose `values`. */
export function computeDomain(values, step) {
  const minimum = Math.floor(Math.min(...values) / step) * step;
  const maximum = Math.ceil(Math.max(...values) / step) * step;
  return [minimum, Math.max(maximum, minimum + step)];
}

/**
 * Returns one row per day of the range, so a day without data is a gap in the line.
 * `draw` is the axis minimum on a draw date, which is where the chart puts its marker.
 */
export function buildChartData(
  { metric, points },
  { startDate, endDate, drawDates },
) {
  const { axisDivisor, axisStep } = METRICS[metric];
  const domain = computeDomain(
    points.map(point => point.value / axisDivisor),
    axisStep,
  );
  const pointsByDate = new Map(points.map(point => [point.date, point]));
  const rows = eachDayOfInterval({
    start: parseDate(startDate),
    end: parseDate(endDate),
  }).map(date => {
    const dateString = toDateString(date);
    const point = pointsByDate.get(dateString);
    return {
      date,
      point,
      value: point ? point.value / axisDivisor : null,
      draw: drawDates.includes(dateString) ? domain[0] : null,
    };
  });
  return { rows, domain };
}
