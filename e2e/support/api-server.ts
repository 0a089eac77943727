import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { dropDatabase, getDatabaseUrl } from '../../apps/server/test/databases';
import { spawnDevApi, waitUntilHealthy } from '../../dev/api-process';

const HOST = '127.0.0.1';

/**
 * Starts the dev API with a temporary database and media directory, and sets E2E_API_URL and
 * E2E_DATABASE_URL.
 */
export async function startApiServer(): Promise<() => Promise<void>> {
    const port = await getPort({ host: HOST });
    const apiUrl = `http://${HOST}:${port}`;
    const databaseName = `boxling_e2e_${randomBytes(6).toString('hex')}`;
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'boxling-e2e-'));
    const server = spawnDevApi(
        {
            HOST,
            PORT: String(port),
            PUBLIC_URL: apiUrl,
            DATABASE_URL: getDatabaseUrl(databaseName),
            MEDIA_DIRECTORY: mediaDirectory,
            RATE_LIMIT_MULTIPLIER: '1000',
            CONTACT_EMAIL: 'moderators@example.com',
        },
        ['ignore', 'ignore', 'inherit']
    );
    const exit = once(server, 'exit');

    async function stopServer(): Promise<void> {
        server.kill('SIGKILL');
        await exit;
        await rm(mediaDirectory, { recursive: true });
        await dropDatabase(databaseName);
    }

    try {
        await waitUntilHealthy(server, apiUrl);
    } catch (error) {
        await stopServer();
        throw error;
    }
    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_DATABASE_URL = getDatabaseUrl(databaseName);
    return stopServer;
}
