const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

/** "9,412" or "5.2": exactly `precision` decimals, or at most 2 when it is omitted. */
export function formatNumber(value, precision) {
  return value.toLocaleString('en-US', {
    minimumFractionDigits: precision ?? 0,
    maximumFractionDigits: precision ?? 2,
  });
}

/** "+1.5" or "−0.9", with a typographic minus sign. */
export function formatSignedNumber(value, precision) {
  const magnitude = formatNumber(Math.abs(value), precision);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

/** Whether the comma could be a decimal or a thousands separator, as in "1,250". */
export function isAmbiguousDecimal(text) {
  return AMBIGUOUS_PATTERN.test(text.trim());
}

/** Parses text with a decimal point or comma. Returns null if blank, and NaN if invalid or ambiguous. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const isValid =
    DECIMAL_PATTERN.test(trimmedText) && !isAmbiguousDecimal(trimmedText);
  return isValid ? Number(trimmedText.replace(',', '.')) : NaN;
}

export function roundNumber(value, precision) {
  return Number(value.toFixed(precision));
}
