import { differenceInCalendarDays, format, isToday, parseISO } from 'date-fns';
import i18n from '../i18n';

/**
 * Converts an API value to a Date. A date-only string becomes local midnight,
 * so its day is the same in every time zone.
 */
export function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

function createFormatter(pattern) {
  return value => format(parseDate(value), pattern);
}

/** "2026-12-12", in local time, for the API. */
export const toDateString = createFormatter('yyyy-MM-dd');
/** "12 December 2026" */
export const formatLongDate = createFormatter('d MMMM yyyy');
/** "12 Dec 2026" */
export const formatShortDate = createFormatter('d MMM yyyy');
/** "12 Dec" */
export const formatDayMonth = createFormatter('d MMM');
/** "Dec 2026" */
export const formatMonthYear = createFormatter('MMM yyyy');
/** "Saturday 12 December" */
export const formatWeekdayDate = createFormatter('EEEE d MMMM');
/** "Saturday" */
export const formatWeekday = createFormatter('EEEE');
/** "Sat" */
export const formatShortWeekday = createFormatter('EEE');
/** "12" */
export const formatDayOfMonth = createFormatter('d');
/** "December" */
export const formatMonth = createFormatter('MMMM');
/** "12 Dec, 7:30 am" */
export const formatDayMonthTime = createFormatter('d MMM, h:mm aaa');
/** "7:30 am" */
export const formatTime = createFormatter('h:mm aaa');

/** "Today", "Yesterday", a weekday within the last week, else "12 Dec 2026". */
export function formatRelativeDay(value, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, parseDate(value));
  if (dayCount === 0) {
    return i18n.t('dates.today');
  }
  if (dayCount === 1) {
    return i18n.t('dates.yesterday');
  }
  return dayCount > 1 && dayCount < 7
    ? formatWeekday(value)
    : formatShortDate(value);
}

/** "at 7:30 am" for today, else "on 12 Dec". */
export function formatRecentTime(value) {
  return isToday(parseDate(value))
    ? i18n.t('dates.atTime', { time: formatTime(value) })
    : i18n.t('dates.onDate', { date: formatDayMonth(value) });
}

/** "7h 24m" */
export function formatDuration(totalMinutes) {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  return i18n.t(hours > 0 ? 'dates.hoursMinutes' : 'dates.minutes', {
    hours,
    minutes,
  });
}

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
