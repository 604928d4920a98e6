export function VitalityHomeSection() {
  return null;
}
