export function createIdentityStandIn() {
  return {};
}
