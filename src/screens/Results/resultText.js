import { isSameMonth, isSameYear } from 'date-fns';
import i18n from '../../i18n';
import {
  formatDayMonth,
  formatLongDate,
  formatMonth,
  formatMonthYear,
  parseDate,
} from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const t = i18n.getFixedT(null, 'results');

export function isOutOfRange({ flag, isCritical }) {
  return isCritical || flag === 'low' || flag === 'high';
}

export function isLargeChange(change) {
  return ['largeRise', 'largeDrop'].includes(change?.significance);
}

/** "12 ng/mL" */
export function formatMeasurement({ valueText, unit }) {
  return `${valueText} ${unit}`.trim();
}

/** "Low", "Critical" or "Check unit"; null for a result without a flag. */
export function formatStatus({ flag, isCritical, hasUnknownUnit }) {
  if (isCritical || flag) {
    return t(`common:status.${isCritical ? 'critical' : flag}`);
  }
  return hasUnknownUnit ? t('labels.unknownUnit') : null;
}

/** The labels of a result that is not a lab's final measurement, such as "Calculated". */
export function listOriginLabels({ source, status }) {
  return [source !== 'lab' && source, status !== 'final' && status]
    .filter(Boolean)
    .map(origin => t(`labels.${origin}`));
}

function formatEarlierDate(earlierValue, laterValue) {
  const [earlier, later] = [parseDate(earlierValue), parseDate(laterValue)];
  if (isSameMonth(earlier, later)) {
    return formatDayMonth(earlier);
  }
  return isSameYear(earlier, later)
    ? formatMonth(earlier)
    : formatMonthYear(earlier);
}

/** "down 29 since June"; null for a marker's first result. */
export function formatChange({ change, collectedOn }) {
  return (
    change &&
    t(`change.${change.direction}`, {
      amount: change.amountText,
      since: formatEarlierDate(change.previousCollectedOn, collectedOn),
    })
  );
}

/** "Lab range 16–154"; null for a result without a range. */
export function formatReferenceRange({ rangeText, isCatalogueRange }) {
  const key = isCatalogueRange ? 'trend.typicalRange' : 'trend.labRange';
  return rangeText && t(key, { range: rangeText });
}

/** A marker's results as plain text, newest first. */
export function formatShareMessage({ fullName, results }) {
  const lines = results.map(result =>
    t('marker.shareLine', {
      date: formatLongDate(result.collectedOn),
      measurement: joinDetails(
        formatMeasurement(result),
        formatStatus(result),
        formatReferenceRange(result),
      ),
    }),
  );
  return [fullName, ...lines.reverse()].join('\n');
}
