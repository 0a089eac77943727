import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../../dev/expo-cli';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs the Expo CLI on the production app and returns its standard output. */
export async function runExpo(...cliArguments: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [EXPO_CLI_PATH, ...cliArguments],
        {
            cwd: MOBILE_DIRECTORY,
            env: {
                ...process.env,
                ...EXPO_ENVIRONMENT,
                NODE_ENV: 'production',
                EXPO_PUBLIC_API_URL: 'https://api.example.com',
            },
        }
    );
    return stdout;
}
