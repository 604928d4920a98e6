/** Builds both release bundles and compiles them to Hermes bytecode in build/. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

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

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    source.startsWith(path.resolve('dev') + path.sep),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists files from dev/: ${developmentSources.join(', ')}`,
    );
  }
}

function buildBundle(platform) {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=build/${platform}.hbc`,
    bundlePath,
  ]);
}

fs.mkdirSync('build', { recursive: true });
['ios', 'android'].forEach(buildBundle);
