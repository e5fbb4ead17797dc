// Starts the API, Metro and the browser preview. When one exits, or on Ctrl-C, all of them stop.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

const API_PORT = 8000;
const PREVIEW_PORT = 8080;
const METRO_PORT = 8081;
const API_COMMAND = `server/.venv/bin/python -u -m dev.server --database goctom_dev --port ${API_PORT}`;

const getLocalUrl = (port) => `http://127.0.0.1:${port}`;

if (!existsSync('server/.venv/bin/goctom')) {
  console.error('The server\'s packages are missing: run "poetry -C server install".');
  process.exit(1);
}

const preparation = spawnSync(`${API_COMMAND} --prepare-only`, { shell: true, stdio: 'inherit' });
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`Preview  ${getLocalUrl(PREVIEW_PORT)}`);
console.log(`API      ${getLocalUrl(API_PORT)}`);
console.log(`Metro    ${getLocalUrl(METRO_PORT)}`);

const { result } = concurrently(
  [
    { name: 'api', command: API_COMMAND },
    { name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive` },
    {
      name: 'preview',
      command: `node dev/preview/serve.mjs --port ${PREVIEW_PORT} --api-url ${getLocalUrl(API_PORT)}`,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
