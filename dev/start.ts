// `npm run dev`: starts the dev API, then Metro for a development build and the browser preview.
import { type ChildProcess, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import { spawnDevApi, waitUntilHealthy } from './api-process';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Returns the address at which clients reach a server that listens on `listenHost`. */
function getPublicHost(listenHost: string): string {
    if (!WILDCARD_HOSTS.includes(listenHost)) return listenHost;
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal);
    return lanInterface?.address ?? '127.0.0.1';
}

/** Ends this process when `child` exits, and `child` when this process exits. */
function linkLifetime(child: ChildProcess): void {
    child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
    process.on('exit', () => child.kill());
}

function spawnMetro(publicHost: string, port: number, apiUrl: string): ChildProcess {
    const hostFlag = LOOPBACK_HOSTS.includes(publicHost) ? '--localhost' : '--lan';
    const options = ['--dev-client', '--scheme', 'boxling', hostFlag, '--port', String(port)];
    return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...options], {
        cwd: import.meta.dirname,
        stdio: 'inherit',
        env: {
            ...process.env,
            ...EXPO_ENVIRONMENT,
            EXPO_PUBLIC_API_URL: apiUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
            // Without a terminal nobody can open the debugger, so Expo need not download it.
            EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        },
    });
}

const { HOST = '127.0.0.1', PORT = '3000' } = process.env;
const publicHost = getPublicHost(HOST);
const listenUrl = `http://${publicHost}:${PORT}`;
const apiUrl = process.env.PUBLIC_URL ?? listenUrl;

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

const api = spawnDevApi({ HOST, PORT, PUBLIC_URL: apiUrl }, ['ignore', 'inherit', 'inherit']);
linkLifetime(api);
await waitUntilHealthy(api, listenUrl);

const metroPort = await getPort({ port: portNumbers(8081, 8099) });
linkLifetime(spawnMetro(publicHost, metroPort, process.env.EXPO_PUBLIC_API_URL ?? apiUrl));

console.log(`Browser preview:    http://localhost:${metroPort}`);
console.log(`Development build:  http://${publicHost}:${metroPort}`);
if (LOOPBACK_HOSTS.includes(publicHost)) {
    console.log("For a phone on your network, set HOST to this computer's address.\n");
}
