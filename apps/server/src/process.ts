import { deleteExpiredData } from './clean-up';
import { getPublicUrl, type HttpEnvironment, type StorageEnvironment } from './config';
import { createDatabase } from './database/client';
import { unwrapQueryError } from './database/errors';
import { migrateDatabase } from './database/migrate';
import { type StorageDependencies, systemClock } from './dependencies';
import { startBackgroundIndexing } from './features/identify/background-indexing';
import { createDiskMediaStorage } from './features/media/storage';
import type { App } from './http/types';

const CLEAN_UP_INTERVAL_MS = 60 * 60 * 1000;
const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 100;

/** Connects to the database, migrates it, and opens the media directory. */
export async function openStorage(environment: StorageEnvironment): Promise<StorageDependencies> {
    const database = createDatabase(environment.DATABASE_URL);
    await database.$client.query('select').catch(({ message, code }: NodeJS.ErrnoException) => {
        throw new Error(`Cannot connect to PostgreSQL (${message || code}). Check DATABASE_URL.`);
    });
    await migrateDatabase(database);
    const mediaStorage = createDiskMediaStorage(
        environment.MEDIA_DIRECTORY,
        getPublicUrl(environment)
    );
    return { database, mediaStorage, clock: systemClock };
}

/** Stops accepting connections and waits for the requests in progress. */
async function drainRequests(app: App): Promise<void> {
    // A keep-alive connection stays open after its last response unless it is closed.
    const poll = setInterval(() => app.server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await app.close();
    clearInterval(poll);
    clearTimeout(deadline);
}

/** Starts listening, indexing and the periodic clean-up. SIGTERM or SIGINT stops them. */
export async function startServer(
    app: App,
    dependencies: StorageDependencies,
    { HOST, PORT }: HttpEnvironment
): Promise<void> {
    await app.listen({ host: HOST, port: PORT });

    const stopIndexing = startBackgroundIndexing(dependencies, app.log);
    const cleanUpTimer = setInterval(() => {
        deleteExpiredData(dependencies).catch((error: unknown) =>
            app.log.error({ err: error }, 'clean-up failed')
        );
    }, CLEAN_UP_INTERVAL_MS);

    async function stopServer(): Promise<void> {
        clearInterval(cleanUpTimer);
        await Promise.all([drainRequests(app), stopIndexing()]);
        await dependencies.database.$client.end();
    }

    // npm forwards a signal that the process also receives directly, so only the first one counts.
    const firstSignal = new Promise((resolve) =>
        process.on('SIGTERM', resolve).on('SIGINT', resolve)
    );
    firstSignal.then(stopServer).catch(exitWithError);
}

export function exitWithError(thrown: unknown): void {
    const error = unwrapQueryError(thrown);
    process.stderr.write(`${error instanceof Error ? error.message : error}\n`, () =>
        process.exit(1)
    );
}
