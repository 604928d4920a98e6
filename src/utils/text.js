/** "Run · 30 min": the truthy `details`, in one line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Whether each of `prefixes` starts one of `words`, as "vit d" matches "vitamin d3". */
export function hasWordPrefixes(words, prefixes) {
  return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
}
