export function ResultsHomeSection() {
  return null;
}
