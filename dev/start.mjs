// Prepares the database, then runs the API, the worker and Expo until one exits or Ctrl-C.
import { spawn, spawnSync } from 'node:child_process';
import { lookup } from 'node:dns/promises';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

process.env.DEV_HOST ??= findLanAddress() ?? 'localhost';
process.env.DEV_PORT ??= '8081';
process.env.REACT_NATIVE_PACKAGER_HOSTNAME = process.env.DEV_HOST;
const expoPort = process.env.DEV_PORT;

const preparation = spawnSync('uv run python -m dev.prepare', {
  cwd: 'server',
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

// The Expo CLI exits if it cannot reach its API, unless it is in offline mode.
if (!process.env.EXPO_OFFLINE)
  await lookup('api.expo.dev').catch(() => (process.env.EXPO_OFFLINE = '1'));

// No --reload: the reloader process can hang at Ctrl-C and keep the port.
const uvicornOptions = `--host 0.0.0.0 --port ${Number(expoPort) + 1} --no-access-log`;
const backend = concurrently(
  [
    { name: 'api', command: `uv run uvicorn --factory dev.main:create_dev_app ${uvicornOptions}` },
    {
      name: 'worker',
      command: 'uv run celery --quiet -A dev.worker worker --pool threads --concurrency 2',
    },
    { name: 'beat', command: 'uv run celery --quiet -A dev.worker beat' },
  ],
  { cwd: 'server', killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// Expo prints its QR code and reads keys only when it has the terminal, which concurrently pipes.
const expoArguments = ['node_modules/expo/bin/cli', 'start', './dev', '--go', '--port', expoPort];
const expo = spawn(process.execPath, expoArguments, { stdio: 'inherit' });
expo.on('exit', () => backend.commands.forEach((command) => command.kill()));
await backend.result.catch(() => (process.exitCode = 1));
expo.kill();
