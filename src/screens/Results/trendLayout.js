const DOMAIN_PADDING = 0.12;
// A lab limit further than this many data spans away would flatten the line, so it is cropped.
const MAX_LIMIT_DISTANCE = 1.5;

/** The results that share the marker's unit, and so can be on one axis. */
export function listPlottableResults(results) {
  return results.filter(
    result => result.value !== null && !result.hasUnknownUnit,
  );
}

/** Returns `[min, max]` for the y axis: every value, the personal range and the nearer lab limits. */
export function getTrendDomain(values, personalRange, { refLow, refHigh }) {
  const required = personalRange
    ? [...values, personalRange.low, personalRange.high]
    : values;
  const [lowest, highest] = [Math.min(...required), Math.max(...required)];
  const getDistance = limit => Math.max(lowest - limit, limit - highest, 0);
  const [nearestLimit, ...otherLimits] = [refLow, refHigh]
    .filter(limit => limit !== null)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const visible = [...required, nearestLimit ?? lowest];
  const maxDistance =
    (Math.max(...visible) - Math.min(...visible)) * MAX_LIMIT_DISTANCE;
  visible.push(
    ...otherLimits.filter(
      limit => maxDistance === 0 || getDistance(limit) < maxDistance,
    ),
  );

  const [min, max] = [Math.min(...visible), Math.max(...visible)];
  const padding = (max - min || Math.abs(max) || 1) * DOMAIN_PADDING;
  return [min < 0 ? min - padding : Math.max(0, min - padding), max + padding];
}

/** The lab range cropped to `domain`, or null without a range. */
export function getLabBand([min, max], { refLow, refHigh }) {
  if (refLow === null && refHigh === null) {
    return null;
  }
  return {
    y1: Math.max(refLow ?? min, min),
    y2: Math.min(refHigh ?? max, max),
  };
}
