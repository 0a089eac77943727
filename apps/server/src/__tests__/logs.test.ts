import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/test-server';

const logLines = [];
const server = await createTestServer({
    settings: { logLevel: 'debug' },
    logStream: { write: (line) => logLines.push(line) },
});
await server.database.execute(
    sql`alter table users add constraint test_fault check (email not like 'faulty%')`
);

async function signIn(email) {
    await server.request('POST', '/auth/code', { body: { email } });
    const code = server.sentMails.at(-1).text.match(/\d{6}/)[0];
    const response = await server.request('POST', '/auth/verify', { body: { email, code } });
    return { code, body: response.json() };
}

test('the log of a sign-in holds no address, code or token', async () => {
    const { code, body } = await signIn('private@example.com');
    await server.request('GET', '/me?query=private@example.com', { as: body });

    expect(logLines.join()).toContain('/auth/verify');
    expect(logLines.join()).not.toMatch(new RegExp(`private|\\b${code}\\b|${body.token}`));
});

test('a failed query is logged without its parameters', async () => {
    await signIn('faulty@example.com');

    expect(logLines.join()).toContain('users test_fault');
    expect(logLines.join()).not.toContain('faulty');
});

test('a failed query answers without internals', async () => {
    expect((await signIn('faulty@example.com')).body).toEqual({
        code: 'internal_error',
        message: 'internal server error',
    });
});
