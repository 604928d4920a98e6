export function createPermissions() {
  return {};
}
