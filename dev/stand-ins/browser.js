export function createBrowserStandIn() {
  return {};
}
