import { type ChildProcess, type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import type { TestServer } from './test-server';

type Environment = Record<string, string>;

export function createEnvironment({ databaseUrl, mediaDirectory }: TestServer): Environment {
    return {
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        MAIL_FROM: 'Boxling <hello@boxling.test>',
        PORT: '0',
    };
}

function spawnEntry(
    entry: string,
    environment: Environment,
    args: string[]
): ChildProcessWithoutNullStreams {
    const entryPath = fileURLToPath(new URL(`../src/${entry}`, import.meta.url));
    const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
        env: environment,
    });
    onTestFinished(() => {
        child.kill('SIGKILL');
    });
    return child;
}

/** Runs `entry`, a path in src/, until it exits. */
export async function runEntry(
    entry: string,
    environment: Environment,
    args: string[] = []
): Promise<{ exitCode: number; stdout: string; stderr: string }> {
    const child = spawnEntry(entry, environment, args);
    const [[exitCode], stdout, stderr] = await Promise.all([
        once(child, 'exit'),
        text(child.stdout),
        text(child.stderr),
    ]);
    return { exitCode, stdout, stderr };
}

/** Starts the production entry for the duration of the current test. */
export function startServerProcess(
    environment: Environment
): Promise<{ child: ChildProcess; url: string }> {
    const child = spawnEntry('main.ts', environment, []);
    return new Promise((resolve, reject) => {
        text(child.stderr).then((stderr) => reject(new Error(`the server exited: ${stderr}`)));
        child.stdout.on('data', (chunk: Buffer) => {
            const url = chunk.toString().match(/listening at (http:[^"]+)/)?.[1];
            if (url) resolve({ child, url });
        });
    });
}
