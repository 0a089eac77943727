import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';
import { sessions, signInCodes } from '../../../database/schema';

const server = await createTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
    await server.request('POST', '/auth/code', { body: { email } });
    const code = server.sentMails.at(-1).text.match(/\d{6}/)[0];
    return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email, code) {
    return server.request('POST', '/auth/verify', { body: { email, code } });
}

test('the first sign-in creates an account without a handle', async () => {
    const { email, code } = await requestCode();

    const session = (await verifyCode(email, code)).json();

    const response = await server.request('GET', '/me', { as: session });
    expect(response.json()).toMatchObject({ id: session.user.id, handle: null, role: 'collector' });
});

test('an address is trimmed and compared case-insensitively', async () => {
    const user = await createUser(server);
    const { code } = await requestCode(` ${user.email.toUpperCase()} `);

    expect((await verifyCode(user.email, code)).json().user.id).toBe(user.id);
});

test('requesting a code does not reveal whether an account exists', async () => {
    const { email } = await createUser(server);

    const known = await server.request('POST', '/auth/code', { body: { email } });
    const unknown = await server.request('POST', '/auth/code', { body: { email: `x${email}` } });

    expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
});

test('a wrong code answers 400', async () => {
    const { email, wrongCode } = await requestCode();

    const response = await verifyCode(email, wrongCode);

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_code']);
});

test.each([
    [4, 200],
    [5, 400],
])('after %i wrong tries the right code answers %i', async (tryCount, status) => {
    const { email, code, wrongCode } = await requestCode();
    for (let index = 0; index < tryCount; index += 1) await verifyCode(email, wrongCode);

    expect((await verifyCode(email, code)).statusCode).toBe(status);
});

test('concurrent requests get five tries in all', async () => {
    const { email, wrongCode } = await requestCode();

    const responses = await Promise.all(
        Array.from({ length: 20 }, () => verifyCode(email, wrongCode))
    );

    expect(responses.filter((response) => response.json().code === 'invalid_code')).toHaveLength(5);
});

test('a code works once, also under concurrent requests', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyCode(email, code)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400]);
});

test('a new code invalidates the previous one', async () => {
    const { email, code } = await requestCode();
    await requestCode(email);

    expect((await verifyCode(email, code)).statusCode).toBe(400);
});

test('a code expires after ten minutes', async () => {
    const { email, code } = await requestCode();
    server.clock.advance(10 * 60_000);

    expect((await verifyCode(email, code)).json().code).toBe('code_expired');
});

test('a pending code is stored without the code or the address', async () => {
    const { email, code } = await requestCode();

    const values = (await server.database.select().from(signInCodes)).flatMap(Object.values);

    expect(values).not.toContain(code);
    expect(values).not.toContain(email);
});

test('a session is stored without its token', async () => {
    const { token } = await createUser(server);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
});
