import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { buildApp } from '../../src/app';
import { createSettings, httpEnvironmentSchema, parseEnvironment } from '../../src/config';
import { createDatabase, type Database } from '../../src/database/client';
import { startBackgroundIndexing } from '../../src/features/identify/background-indexing';
import type { App } from '../../src/http/types';
import { openStorage } from '../../src/process';
import { createTemporaryDatabase, getDatabaseUrl } from '../databases';

async function restoreDatabase(dumpPath: string): Promise<string> {
    // The global teardown drops every database whose name has this prefix.
    const databaseName = await createTemporaryDatabase(inject('templateDatabaseName'));
    const databaseUrl = getDatabaseUrl(databaseName);
    const pool = createDatabase(databaseUrl).$client;
    await pool.query(await readFile(dumpPath, 'utf8'));
    await pool.end();
    return databaseUrl;
}

/**
 * Restores the fixture of release `version`, then migrates, serves and indexes it as main.ts does.
 * The clock is fixed at `capturedAt`, so that the fixture's sessions and codes do not expire.
 */
export async function openRelease(
    version: string,
    capturedAt: string
): Promise<{ app: App; database: Database }> {
    const fixtureDirectory = join(import.meta.dirname, version);
    const mediaDirectory = await mkdtemp(join(tmpdir(), 'boxling-media-'));
    await cp(join(fixtureDirectory, 'media'), mediaDirectory, { recursive: true });
    const environment = parseEnvironment(httpEnvironmentSchema, {
        DATABASE_URL: await restoreDatabase(join(fixtureDirectory, 'database.sql')),
        MEDIA_DIRECTORY: mediaDirectory,
        LOG_LEVEL: 'error',
    });
    const storage = await openStorage(environment);
    const app = await buildApp({
        ...storage,
        clock: { now: (): Date => new Date(capturedAt) },
        mailer: { send: (): Promise<void> => Promise.resolve() },
        settings: createSettings(environment),
    });
    const stopIndexing = startBackgroundIndexing(storage, app.log);

    afterAll(async () => {
        await Promise.all([app.close(), stopIndexing()]);
        await storage.database.$client.end();
        await rm(mediaDirectory, { recursive: true });
    });
    return { app, database: storage.database };
}
