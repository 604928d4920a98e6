export function createPhotosStandIn() {
  return {};
}
