export function createPushStandIn() {
  return {};
}
