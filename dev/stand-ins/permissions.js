export function createPermissionsStandIn() {
  return {};
}
