/** Starts the real server on a new database, and a build of the preview, both on free ports. */
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { parseEnv } = require('node:util');
const getPort = require('get-port');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'build/e2e-server.log');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const START_TIMEOUT_MS = 120000;

function readDatabaseUrl() {
  const fileVariables = ['.env.development', '.env']
    .map(name => path.join(ROOT_DIRECTORY, name))
    .filter(fs.existsSync)
    .map(filePath => parseEnv(fs.readFileSync(filePath, 'utf8')));
  return Object.assign({}, ...fileVariables, process.env).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function dropDatabase(name) {
  const script =
    'import psycopg, sys; psycopg.connect(sys.argv[1], autocommit=True).execute(sys.argv[2])';
  execFileSync(PYTHON_PATH, [
    '-c',
    script,
    replaceDatabaseName(readDatabaseUrl(), 'postgres'),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  ]);
}

function startServer(port, databaseName) {
  const logFile = fs.openSync(SERVER_LOG_PATH, 'w');
  return spawn(PYTHON_PATH, ['-m', 'dev', '--no-seed'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: {
      ...process.env,
      API_PORT: port,
      DATABASE_URL: replaceDatabaseName(readDatabaseUrl(), databaseName),
    },
    stdio: ['ignore', logFile, logFile],
    // A process group lets the teardown stop the worker too.
    detached: true,
  });
}

async function stopServer(server) {
  if (server.exitCode === null) {
    process.kill(-server.pid, 'SIGKILL');
    await once(server, 'exit');
  }
}

async function waitUntilHealthy(server, apiUrl) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(250);
  }
  throw new Error(
    `The server did not start:\n${fs.readFileSync(SERVER_LOG_PATH, 'utf8')}`,
  );
}

async function startPreview(outDir) {
  // A development build keeps React's warnings, which fail a test.
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
    preview: { port: await getPort({ host: '127.0.0.1' }) },
  };
  await vite.build(config);
  // The proxy logs an error whenever a page closes with its socket open.
  return vite.preview({ ...config, logLevel: 'silent' });
}

module.exports = async function startServers() {
  const apiPort = await getPort({ host: '127.0.0.1' });
  const databaseName = `markwell_e2e_${apiPort}`;
  const runDirectory = path.join(ROOT_DIRECTORY, 'build', databaseName);
  fs.mkdirSync(runDirectory, { recursive: true });
  process.env.API_PORT = apiPort;
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;

  const server = startServer(apiPort, databaseName);
  let preview;

  async function stopServers() {
    await preview?.close();
    await stopServer(server);
    dropDatabase(databaseName);
    fs.rmSync(runDirectory, { recursive: true });
    // The dev server keeps each database's files in a directory of that name.
    fs.rmSync(path.join(ROOT_DIRECTORY, 'build/storage', databaseName), {
      recursive: true,
      force: true,
    });
  }

  try {
    preview = await startPreview(path.join(runDirectory, 'preview'));
    process.env.E2E_PREVIEW_URL = preview.resolvedUrls.local[0];
    await waitUntilHealthy(server, process.env.E2E_API_URL);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
};
