const path = require('node:path');
const { findRoutePattern, loadCannedResponses } = require('./cannedResponses');

/** Answers from the canned responses, and applies writes to them so that later reads show them. */
function createResourceStore() {
  const responses = structuredClone(loadCannedResponses());

  function applyWrite(method, urlPath, body, response) {
    const resource = responses[`GET ${urlPath}`];
    const parentList = responses[`GET ${path.posix.dirname(urlPath)}`];
    if (resource && (method === 'PATCH' || method === 'PUT')) {
      return Object.assign(resource, body);
    }
    if (method === 'POST' && resource?.items && response?.id) {
      resource.items.unshift(response);
    }
    if (method === 'DELETE' && parentList?.items) {
      parentList.items = parentList.items.filter(
        item => item.id !== path.posix.basename(urlPath),
      );
    }
    return response;
  }

  return {
    /** Returns the response body, null for no content, or undefined for an unknown route. */
    handleRequest(method, urlPath, body) {
      const pattern = findRoutePattern(
        Object.keys(responses),
        `${method} ${urlPath}`,
      );
      return pattern && applyWrite(method, urlPath, body, responses[pattern]);
    },
  };
}

module.exports = { createResourceStore };
