export function createFilesStandIn() {
  return {};
}
