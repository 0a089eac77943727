import { sql } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import { createDatabase } from '../src/database/client';
import type { App } from '../src/http/types';
import type { TestServer } from './test-server';

/** Starts a listening instance with its own connections, until the end of the current test. */
export async function startInstance(
    server: TestServer,
    databaseUrl = server.databaseUrl
): Promise<{ app: App; url: string }> {
    const database = createDatabase(databaseUrl);
    const app = await buildApp({ ...server, database });
    onTestFinished(async () => {
        await app.close();
        await database.$client.end();
    });
    return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Sends a request over HTTP, with the bearer token of `caller`. */
export function sendRequest(
    caller: { token: string },
    method: InjectOptions['method'],
    url: string,
    body?: object
): Promise<Response> {
    const authorization = `Bearer ${caller.token}`;
    if (body === undefined || body instanceof FormData) {
        return fetch(url, { method, headers: { authorization }, body });
    }
    const headers = { authorization, 'content-type': 'application/json' };
    return fetch(url, { method, headers, body: JSON.stringify(body) });
}

/** Counts the instances that are listening for each other's Socket.IO events. */
export async function countEventListeners({ database }: TestServer): Promise<number> {
    const { rows } = await database.execute(sql`
        select from pg_stat_activity
        where datname = current_database() and state = 'idle' and query like 'LISTEN "socket.io%'`);
    return rows.length;
}
