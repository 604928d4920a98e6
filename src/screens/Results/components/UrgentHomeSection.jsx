export function UrgentHomeSection() {
  return null;
}
