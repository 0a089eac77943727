import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { afterAll, inject } from 'vitest';
import { buildApp } from '../src/app';
import { createDatabase } from '../src/database/client';
import type { Clock, Dependencies, Settings } from '../src/dependencies';
import type { Mail, Mailer } from '../src/features/auth/mailer';
import { createDiskMediaStorage } from '../src/features/media/storage';
import type { App } from '../src/http/types';
import { createTemporaryDatabase, getDatabaseUrl } from './databases';

const DEFAULT_SETTINGS: Settings = {
    publicUrl: 'http://boxling.test',
    rateLimitMultiplier: 1000,
    logLevel: 'error',
};

type TestClock = Clock & { advance(milliseconds: number): void };

type RequestOptions = {
    /** The account whose bearer token is sent. */
    as?: { token: string };
    body?: InjectOptions['payload'];
    headers?: InjectOptions['headers'];
};

export type TestServer = Dependencies & {
    app: App;
    clock: TestClock;
    databaseName: string;
    databaseUrl: string;
    mediaDirectory: string;
    sentMails: Mail[];
    request(
        method: InjectOptions['method'],
        url: string,
        options?: RequestOptions
    ): Promise<LightMyRequestResponse>;
};

type Overrides = Partial<Omit<Dependencies, 'settings' | 'clock' | 'database'>> & {
    settings?: Partial<Settings>;
};

/** A clock that follows the system's time plus an adjustable offset. */
function createTestClock(): TestClock {
    let offsetMs = 0;
    return {
        now: (): Date => new Date(Date.now() + offsetMs),
        advance(milliseconds: number): void {
            offsetMs += milliseconds;
        },
    };
}

function createRecordingMailer(sentMails: Mail[]): Mailer {
    return {
        async send(mail: Mail): Promise<void> {
            sentMails.push(mail);
        },
    };
}

/** Builds the app on a database of its own. Await it at the top level of a test file. */
export async function createTestServer(overrides: Overrides = {}): Promise<TestServer> {
    const templateName = inject('templateDatabaseName');
    const databaseName = await createTemporaryDatabase(templateName, templateName);
    const databaseUrl = getDatabaseUrl(databaseName);
    const mediaDirectory = await mkdtemp(join(tmpdir(), 'boxling-media-'));
    const settings = { ...DEFAULT_SETTINGS, ...overrides.settings };
    const sentMails: Mail[] = [];
    const dependencies = {
        database: createDatabase(databaseUrl),
        mailer: createRecordingMailer(sentMails),
        mediaStorage: createDiskMediaStorage(mediaDirectory, settings.publicUrl),
        clock: createTestClock(),
        ...overrides,
        settings,
    };
    const app = await buildApp(dependencies);

    afterAll(async () => {
        await app.close();
        await dependencies.database.$client.end();
        await rm(mediaDirectory, { recursive: true, force: true });
    });

    const request: TestServer['request'] = (method, url, { as, body, headers } = {}) => {
        const authorization = as && { authorization: `Bearer ${as.token}` };
        return app.inject({
            method,
            url,
            payload: body,
            headers: { ...authorization, ...headers },
        });
    };
    return { ...dependencies, app, databaseName, databaseUrl, mediaDirectory, sentMails, request };
}
