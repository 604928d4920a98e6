export function createIdentity() {
  return {};
}
