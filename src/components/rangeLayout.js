const EDGE_MARGIN = 0.04;

/** The fractions of the bar at which the range starts and ends. */
function getRangeExtent(low, high) {
  if (low === null) {
    return { start: 0, end: 0.62 };
  }
  return high === null ? { start: 0.35, end: 1 } : { start: 0.22, end: 0.78 };
}

/** Maps a distance beyond a limit to [0, 1), so an extreme value stays on the bar. */
function compressDistance(distance, scale) {
  return distance / (distance + (Math.abs(scale) || 1) / 4);
}

/**
 * Returns `{ start, end, position }` as fractions of the bar's width. `low` or `high`
 * is null for a one-sided range. An out-of-range value is always outside `start..end`.
 */
export function getRangeLayout(value, low, high) {
  const { start, end } = getRangeExtent(low, high);
  const span = high === null ? Math.abs(low) : high - (low ?? 0);
  let position;
  if (low !== null && value < low) {
    position =
      (start - EDGE_MARGIN) *
      (1 - compressDistance(low - value, Math.min(span, Math.abs(low))));
  } else if (high !== null && value > high) {
    position =
      end +
      EDGE_MARGIN +
      (1 - end - EDGE_MARGIN) * compressDistance(value - high, span);
  } else {
    position = start + ((end - start) * (value - (low ?? 0))) / (span || 1);
  }
  return {
    start,
    end,
    position: Math.min(Math.max(position, EDGE_MARGIN), 1 - EDGE_MARGIN),
  };
}
