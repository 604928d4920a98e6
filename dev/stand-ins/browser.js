/** Leaves the preview for the page; the return URL loads it again, like a cold start. */
export function createBrowserStandIn() {
  return {
    openUrl: async url => window.location.assign(url),
    createAppUrl: path => `${window.location.origin}/${path}`,
  };
}
