export function createBrowser() {
  return {};
}
