import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's services, so that it works with no internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** By default Metro leaves one core idle, which is half of a two-core machine. */
export const EXPORT_COMMAND = ['export', '--max-workers', String(availableParallelism())];

/** Runs the Expo CLI in `projectDirectory` and returns its standard output. */
export async function runExpo(
    projectDirectory: string,
    cliArguments: string[],
    environment: Record<string, string> = {}
): Promise<string> {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [EXPO_CLI_PATH, ...cliArguments],
        {
            cwd: projectDirectory,
            env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
        }
    );
    return stdout;
}
