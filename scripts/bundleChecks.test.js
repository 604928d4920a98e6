const path = require('node:path');
const {
  assertBytecodeSize,
  assertNoDevelopmentSources,
} = require('./bundleChecks');

test('a module from dev/ fails the bundle', () => {
  const sources = [path.resolve('dev/stand-ins/billing.js')];

  expect(() => assertNoDevelopmentSources(sources)).toThrow('billing.js');
});

test("a library's own dev directory passes", () => {
  const sources = [path.resolve('node_modules/library/dev/index.js')];

  expect(() => assertNoDevelopmentSources(sources)).not.toThrow();
});

test('bytecode over 8 MB fails the bundle', () => {
  expect(() => assertBytecodeSize(8_000_001)).toThrow('8000001 bytes');
});
