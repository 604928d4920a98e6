import { differenceInCalendarDays } from 'date-fns';
import { getLogCategory } from '../../api/logs';
import i18n from '../../i18n';
import { formatWeight } from '../../utils/bodyUnits';
import {
  formatDayMonthTime,
  formatDuration,
  formatMonthYear,
  formatTime,
  formatWeekday,
  parseDate,
} from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

const t = i18n.getFixedT(null, 'log');

/** A dose keeps every typed decimal: 0.025 mg must not be shown as 0.03 mg. */
function formatDose({ amount, unit }) {
  return t(`dose.${unit}`, {
    amount: amount.toLocaleString('en-US', { maximumFractionDigits: 10 }),
  });
}

const DESCRIBERS = {
  workout: ({ activity, durationMinutes, intensity }) => ({
    title: activity,
    measure: t('minutes', { count: durationMinutes }),
    detail: intensity && t(`intensity.${intensity}`),
  }),
  meal: ({ description, mealType, calories }) => ({
    title: description,
    measure: calories && t('calories', { amount: formatNumber(calories) }),
    detail: t(`mealType.${mealType}`),
  }),
  weight: ({ weightKg }, unitSystem) => ({
    title: formatWeight(weightKg, unitSystem),
  }),
  supplement: payload => ({
    title: payload.name,
    measure: formatDose(payload),
  }),
  sleep: ({ durationMinutes }) => ({
    title: durationMinutes ? formatDuration(durationMinutes) : t('sleepNote'),
  }),
  peptide: payload => ({
    title: payload.name,
    measure: formatDose(payload),
    detail: payload.site,
  }),
};

/** Returns `{ title, measure, detail }`; the last two may be empty. */
export function describeEntry(entry, unitSystem) {
  return DESCRIBERS[getLogCategory(entry)](entry.payload, unitSystem);
}

/** Returns the title of the section that `at` belongs to. */
export function getSectionTitle(at, now) {
  const dayCount = differenceInCalendarDays(now, parseDate(at));
  if (dayCount <= 0) {
    return t('dates.today');
  }
  return dayCount < 7 ? t('thisWeek') : formatMonthYear(at);
}

/** "7:55 am", "Thursday, 7:48 am" or "3 Dec, 8:02 am": what the section title leaves out. */
export function formatEntryTime(at, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, parseDate(at));
  if (dayCount <= 0) {
    return formatTime(at);
  }
  return dayCount < 7
    ? `${formatWeekday(at)}, ${formatTime(at)}`
    : formatDayMonthTime(at);
}
