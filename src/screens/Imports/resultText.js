const COMPARATOR_SIGNS = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

export function getRowName({ markerName, result }) {
  return markerName ?? result.name;
}

/** Keeps every reported digit, so that the member can compare it with the report. */
export function formatReportedValue({
  value,
  comparator,
  textValue,
  rawValue,
}) {
  if (value === null) {
    return textValue ?? rawValue;
  }
  return comparator ? `${COMPARATOR_SIGNS[comparator]} ${value}` : `${value}`;
}

export function formatReportedRange(range) {
  if (range.low !== null && range.high !== null) {
    return `${range.low}–${range.high}`;
  }
  return range.low === null
    ? `${range.isHighInclusive ? '≤' : '<'} ${range.high}`
    : `${range.isLowInclusive ? '≥' : '>'} ${range.low}`;
}
