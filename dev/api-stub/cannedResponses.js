const fs = require('node:fs');
const path = require('node:path');

const DATA_DIRECTORY = path.join(__dirname, 'data');

/**
 * Merges the `responses` of every file in data/. A key is "METHOD /path", where the path is
 * concrete or has `{parameter}` segments. A null value means 204.
 */
function loadCannedResponses() {
  const modules = fs
    .readdirSync(DATA_DIRECTORY)
    .map(name => require(path.join(DATA_DIRECTORY, name)));
  return Object.assign({}, ...modules.map(module => module.responses));
}

/** Returns the entry of `patterns` that matches `route`, preferring an exact match. */
function findRoutePattern(patterns, route) {
  const toRegExp = pattern =>
    new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`);
  return patterns.includes(route)
    ? route
    : patterns.find(pattern => toRegExp(pattern).test(route));
}

module.exports = { findRoutePattern, loadCannedResponses };
