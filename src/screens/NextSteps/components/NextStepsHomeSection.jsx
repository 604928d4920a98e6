export function NextStepsHomeSection() {
  return null;
}
