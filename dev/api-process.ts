import { type ChildProcess, type StdioOptions, spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export function spawnDevApi(
    environment: Record<string, string>,
    stdio: StdioOptions
): ChildProcess {
    return spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
        cwd: path.resolve(import.meta.dirname, '..'),
        env: { ...process.env, ...environment },
        stdio,
    });
}

/** Resolves when the API at `apiUrl` is healthy, and rejects if `api` exits first. */
export async function waitUntilHealthy(api: ChildProcess, apiUrl: string): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (Date.now() < deadline) {
        const exitStatus = api.exitCode ?? api.signalCode;
        if (exitStatus !== null) throw new Error(`The dev API exited with status ${exitStatus}`);
        const response = await fetch(`${apiUrl}/health`).catch(() => null);
        if (response?.ok) return;
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`The dev API did not answer at ${apiUrl} within ${STARTUP_TIMEOUT_MS} ms`);
}
