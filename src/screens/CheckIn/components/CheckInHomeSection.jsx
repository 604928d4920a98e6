export function CheckInHomeSection() {
  return null;
}
