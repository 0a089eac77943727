// `npm run ios` and `npm run android`: install a development build and open it on `npm run dev`.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { API_PORT, IS_LOOPBACK, PUBLIC_HOST } from './addresses';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';

function runCommand(command: string, commandArguments: string[]): void {
    const { error, status } = spawnSync(command, commandArguments, {
        cwd: path.resolve(import.meta.dirname, '../apps/mobile'),
        stdio: 'inherit',
        // By default Expo opens the app on the LAN address, where Metro may not be listening.
        env: { ...process.env, ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: PUBLIC_HOST },
    });
    if (error) throw error;
    if (status !== 0) process.exit(status ?? 1);
}

const [platform, ...expoOptions] = process.argv.slice(2);

runCommand(process.execPath, [EXPO_CLI_PATH, `run:${platform}`, '--no-bundler', ...expoOptions]);

// An Android device has its own loopback interface, and Expo forwards only Metro's port.
if (platform === 'android' && IS_LOOPBACK) {
    runCommand('adb', ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]);
}
