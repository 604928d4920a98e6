/** Builds and checks both release bundles, as Hermes bytecode in build/. Store builds make their own. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {
  assertBytecodeSize,
  assertNoDevelopmentSources,
} = require('./bundleChecks');
const { REQUIRED_URL_NAMES } = require('./bundleSettings');

const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

// These bundles never ship, so an unset address becomes one that cannot resolve.
const defaultSettings = Object.fromEntries(
  REQUIRED_URL_NAMES.map(name => [name, 'https://markwell.invalid']),
);

function runCommand(command, args) {
  execFileSync(command, args, {
    stdio: 'inherit',
    env: { ...defaultSettings, ...process.env },
  });
}

// The flags of both commands are those that Gradle passes for a release.
function buildBundle(platform) {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `build/${platform}.hbc`;

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  assertNoDevelopmentSources(sources);

  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { size } = fs.statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  assertBytecodeSize(size);
}

fs.mkdirSync('build', { recursive: true });
['ios', 'android'].forEach(buildBundle);
