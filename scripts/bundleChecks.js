const path = require('node:path');

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'test'].map(
  name => path.resolve(__dirname, '..', name) + path.sep,
);

/** `sources` are the absolute paths in a bundle's source map. */
function assertNoDevelopmentSources(sources) {
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
}

function assertBytecodeSize(byteCount) {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
}

module.exports = { assertBytecodeSize, assertNoDevelopmentSources };
