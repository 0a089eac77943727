import { randomUUID } from 'node:crypto';
import { lt } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../../../../test/test-server';
import { buildApp } from '../../../app';
import { rateLimits } from '../../../database/schema';

const FAILING_MAILER = { send: () => Promise.reject(new Error('connection refused')) };

const server = await createTestServer({ settings: { rateLimitMultiplier: 1 } });

async function buildInstance(settings = {}, mailer = server.mailer) {
    const app = await buildApp({
        ...server,
        mailer,
        settings: { ...server.settings, ...settings },
    });
    onTestFinished(() => app.close());
    return app;
}

function requestCode({ app = server.app, email = `${randomUUID()}@example.com`, ...options }) {
    return app.inject({ method: 'POST', url: '/auth/code', body: { email }, ...options });
}

async function countAccepted(requestCount, createOptions) {
    const responses = await Promise.all(
        Array.from({ length: requestCount }, (_, index) => requestCode(createOptions(index)))
    );
    return responses.filter(({ statusCode }) => statusCode === 200).length;
}

test('one address gets five codes, whichever clients ask', async () => {
    expect(
        await countAccepted(8, (index) => ({
            email: 'one@example.com',
            remoteAddress: `192.0.2.${index}`,
        }))
    ).toBe(5);
});

test('a limited request answers 429 with Retry-After', async () => {
    const options = { email: 'limited@example.com', remoteAddress: '192.0.2.100' };
    await countAccepted(5, () => options);

    const response = await requestCode(options);

    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('one client gets 30 codes, whatever X-Forwarded-For says', async () => {
    expect(
        await countAccepted(35, (index) => ({
            remoteAddress: '192.0.2.101',
            headers: { 'x-forwarded-for': `198.51.100.${index}` },
        }))
    ).toBe(30);
});

test('clients behind a trusted proxy are counted separately', async () => {
    const app = await buildInstance({ trustedProxies: 'loopback' });

    expect(
        await countAccepted(35, (index) => ({
            app,
            headers: { 'x-forwarded-for': `198.51.100.${index}` },
        }))
    ).toBe(35);
});

test('an IPv6 network counts as one client', async () => {
    expect(await countAccepted(35, (index) => ({ remoteAddress: `2001:db8::${index}` }))).toBe(30);
});

test('two instances share their counters', async () => {
    const apps = [server.app, await buildInstance()];

    expect(
        await countAccepted(8, (index) => ({
            app: apps[index % 2],
            email: 'shared@example.com',
            remoteAddress: '192.0.2.102',
        }))
    ).toBe(5);
});

test('the multiplier scales the limits', async () => {
    const app = await buildInstance({ rateLimitMultiplier: 2 });

    expect(
        await countAccepted(12, () => ({
            app,
            email: 'scaled@example.com',
            remoteAddress: '192.0.2.103',
        }))
    ).toBe(10);
});

test('one client cannot use up the daily codes of an address', async () => {
    const email = 'pestered@example.com';
    for (let windowIndex = 0; windowIndex < 7; windowIndex += 1) {
        await countAccepted(5, () => ({ email, remoteAddress: '192.0.2.104' }));
        await server.database.delete(rateLimits).where(lt(rateLimits.expire, Date.now() + 601_000));
    }

    expect((await requestCode({ email, remoteAddress: '192.0.2.105' })).statusCode).toBe(200);
});

test('requests during a mail outage do not count against the address', async () => {
    const app = await buildInstance({ logLevel: 'silent' }, FAILING_MAILER);
    const options = { email: 'outage@example.com', remoteAddress: '192.0.2.106' };
    for (let index = 0; index < 12; index += 1) await requestCode({ ...options, app });

    expect((await requestCode(options)).statusCode).toBe(200);
});

test('a code that cannot be mailed leaves the previous one valid', async () => {
    const app = await buildInstance({ logLevel: 'silent' }, FAILING_MAILER);
    const email = 'kept@example.com';
    await requestCode({ email, remoteAddress: '192.0.2.107' });
    const body = { email, code: server.sentMails.at(-1).text.match(/\d{6}/)[0] };

    await requestCode({ email, remoteAddress: '192.0.2.107', app });

    expect((await server.request('POST', '/auth/verify', { body })).statusCode).toBe(200);
});
