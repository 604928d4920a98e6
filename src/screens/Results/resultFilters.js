import { hasWordPrefixes } from '../../utils/text';
import { isOutOfRange } from './resultText';

export const ALL_FILTER = 'all';
export const OUT_OF_RANGE_FILTER = 'outOfRange';

function splitWords(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[\s,/()-]+/)
    .filter(Boolean);
}

/**
 * Returns a predicate for results whose names contain a word starting with each word of
 * `searchText`. `biomarkers` adds the catalogue's synonyms and body systems.
 */
export function createSearchMatcher(searchText, biomarkers = []) {
  const searchWords = splitWords(searchText);
  const namesByCode = new Map(
    biomarkers.map(({ code, fullName, systemName, searchTerms }) => [
      code,
      [fullName, systemName, ...searchTerms],
    ]),
  );
  return ({ name, markerCode }) =>
    [name, ...(namesByCode.get(markerCode) ?? [])]
      .map(splitWords)
      .some(words => hasWordPrefixes(words, searchWords));
}

/** Keeps the results that meet `predicate`, and drops sections left empty. */
export function filterResults(sections, predicate) {
  return sections
    .map(section => ({
      ...section,
      results: section.results.filter(predicate),
    }))
    .filter(section => section.results.length > 0);
}

/** `filter` is `ALL_FILTER`, `OUT_OF_RANGE_FILTER` or a section's code. */
export function applyFilter(sections, filter) {
  if (filter === OUT_OF_RANGE_FILTER) {
    return filterResults(sections, isOutOfRange);
  }
  return sections.filter(({ code }) => [ALL_FILTER, code].includes(filter));
}

/** The latest result of each marker in `histories` that `draw` does not have. */
export function listResultsOutsideDraw(histories, draw) {
  const drawCodes = new Set(
    draw.sections.flatMap(section =>
      section.results.map(result => result.markerCode),
    ),
  );
  return histories
    .filter(history => !drawCodes.has(history.markerCode))
    .map(history => history.results.at(-1));
}
