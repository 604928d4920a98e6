/** Converts between a draft row and the values of the result editor's form. */

export const EXACT_COMPARATOR = 'exact';

export function getFormValues(row) {
  const result = row?.result ?? {};
  return {
    value: result.value ?? null,
    textValue: result.textValue ?? '',
    comparator: result.comparator ?? EXACT_COMPARATOR,
    unitLabel: row?.unitLabel ?? '',
    low: result.labRange?.low ?? null,
    high: result.labRange?.high ?? null,
    collectedOn: result.collectedOn ?? null,
  };
}

function buildRange({ low, high }, previousRange) {
  return low === null && high === null
    ? null
    : {
        isLowInclusive: true,
        isHighInclusive: true,
        ...previousRange,
        low,
        high,
      };
}

function buildValueFields(values, previous) {
  const textValue = previous.textValue ? values.textValue.trim() : null;
  const fields = {
    value: textValue ? null : values.value,
    textValue,
    comparator:
      values.comparator === EXACT_COMPARATOR ? null : values.comparator,
  };
  const isUnchanged = Object.keys(fields).every(
    name => fields[name] === previous[name],
  );
  // The lab's text and critical mark belong to the value that it reported.
  return isUnchanged ? {} : { ...fields, rawValue: '', isLabCritical: false };
}

/** `test` is `{ code, name, units }`, with a null code for a test outside the catalogue. */
export function buildRowEdits(values, test, row) {
  const previous = row?.result ?? {};
  const unitLabel = values.unitLabel.trim();
  const unit = test.units.find(({ label }) => label === unitLabel);
  return {
    markerName: test.code ? test.name : null,
    unitLabel,
    result: {
      ...previous,
      ...buildValueFields(values, previous),
      ...(unitLabel !== row?.unitLabel && {
        rawUnit: unit?.code ?? (unitLabel || null),
        ucumUnit: null,
      }),
      ...(values.collectedOn !== previous.collectedOn && {
        collectedOn: values.collectedOn,
        collectedAt: null,
      }),
      ...(test.code !== previous.markerCode && { loincCodes: [] }),
      name: test.code ? (previous.name ?? test.name) : test.name,
      markerCode: test.code,
      labRange: buildRange(values, previous.labRange),
    },
  };
}
