// `npm run dev`: starts the dev API, then Metro for a development build and the browser preview.
import { type ChildProcess, spawn } from 'node:child_process';
import getPort, { portNumbers } from 'get-port';
import { API_PORT, IS_LOOPBACK, LISTEN_HOST, PUBLIC_HOST } from './addresses';
import { spawnDevApi, waitUntilHealthy } from './api-process';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';

/** Ends this process when `child` exits, and `child` when this process exits. */
function linkLifetime(child: ChildProcess): void {
    child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
    process.on('exit', () => child.kill());
}

function spawnMetro(port: number, apiUrl: string): ChildProcess {
    const hostFlag = IS_LOOPBACK ? '--localhost' : '--lan';
    const options = ['--dev-client', '--scheme', 'boxling', hostFlag, '--port', String(port)];
    return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...options], {
        cwd: import.meta.dirname,
        stdio: 'inherit',
        env: {
            ...process.env,
            ...EXPO_ENVIRONMENT,
            EXPO_PUBLIC_API_URL: apiUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: PUBLIC_HOST,
            // Without a terminal nobody can open the debugger, so Expo need not download it.
            EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        },
    });
}

const listenUrl = `http://${PUBLIC_HOST}:${API_PORT}`;
const apiUrl = process.env.PUBLIC_URL ?? listenUrl;

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

const apiEnvironment = { HOST: LISTEN_HOST, PORT: API_PORT, PUBLIC_URL: apiUrl };
const api = spawnDevApi(apiEnvironment, ['ignore', 'inherit', 'inherit']);
linkLifetime(api);
await waitUntilHealthy(api, listenUrl);

const metroPort = await getPort({ port: portNumbers(8081, 8099) });
linkLifetime(spawnMetro(metroPort, process.env.EXPO_PUBLIC_API_URL ?? apiUrl));

console.log(`Browser preview:    http://localhost:${metroPort}`);
console.log(`Development build:  http://${PUBLIC_HOST}:${metroPort}`);
if (IS_LOOPBACK) {
    console.log("For a phone on your network, set HOST to this computer's address.\n");
}
