export function WearablesHomeSection() {
  return null;
}
