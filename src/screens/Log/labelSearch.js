import Fuse from 'fuse.js';
import { hasWordPrefixes } from '../../utils/text';
import labelGroups from './labels.json';

const MAX_RESULT_COUNT = 5;
const MIN_QUERY_LENGTH = 2;
// Fuse's bit-parallel matcher handles up to 32 characters in one pass.
const MAX_QUERY_LENGTH = 32;

/** Each label is `{ name, type, form, unit }`. The list holds no amounts, so it suggests no dose. */
export const LABELS = labelGroups.flatMap(({ names, ...defaults }) =>
  names.map(name => ({ name, ...defaults })),
);

function splitWords(text) {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function createLabelSearch(labels) {
  const fuse = new Fuse(labels, {
    keys: ['name'],
    threshold: 0.35,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  const indexedLabels = labels
    .map(label => ({ label, words: splitWords(label.name) }))
    .sort(
      (first, second) => first.label.name.length - second.label.name.length,
    );

  /** Matches abbreviations such as "vit d", which are too many edits away for the fuzzy search. */
  function findByWordPrefixes(query) {
    const prefixes = splitWords(query);
    return indexedLabels
      .filter(
        ({ words }) => prefixes.length > 0 && hasWordPrefixes(words, prefixes),
      )
      .map(({ label }) => label);
  }

  return text => {
    const query = text.trim().slice(0, MAX_QUERY_LENGTH);
    if (query.length < MIN_QUERY_LENGTH) {
      return [];
    }
    const prefixMatches = findByWordPrefixes(query);
    const matches =
      prefixMatches.length > 0
        ? prefixMatches
        : fuse.search(query).map(result => result.item);
    return matches.slice(0, MAX_RESULT_COUNT);
  };
}

export const searchSupplements = createLabelSearch(
  LABELS.filter(label => label.type !== 'peptide'),
);

export const searchPeptides = createLabelSearch(
  LABELS.filter(label => label.type === 'peptide'),
);
