export const EXAMPLE_LEGAL_URLS = {
  privacyPolicy: 'https://example.com/privacy',
  terms: 'https://example.com/terms',
};

/** Leaves the preview for the page; the return URL loads it again, like a cold start. */
export function createBrowserStandIn() {
  return {
    openUrl: async url => window.location.assign(url),
    openLegalPage: async name => window.open(EXAMPLE_LEGAL_URLS[name]),
    createAppUrl: path => `${window.location.origin}/${path}`,
  };
}
