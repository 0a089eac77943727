import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createSeries, createUser } from '../../test/factories';
import { getOwnedCount, pullOwnership } from '../../test/ownership-requests';
import { createEnvironment, runEntry, startServerProcess } from '../../test/processes';
import { startSmtpListener } from '../../test/smtp-listener';
import { createTestServer } from '../../test/test-server';

const JSON_HEADERS = { 'content-type': 'application/json' };

const server = await createTestServer();
const smtp = await startSmtpListener();
const environment = { ...createEnvironment(server), SMTP_URL: smtp.url };

afterAll(() => smtp.close());

describe('the server', () => {
    test('names each variable that is not set', async () => {
        expect(await runEntry('main.ts', {})).toMatchObject({
            exitCode: 1,
            stderr: expect.stringMatching(/DATABASE_URL: must be set.*SMTP_URL.*MAIL_FROM/s),
        });
    });

    test('finishes a request in progress after SIGTERM', async () => {
        const { child, url } = await startServerProcess(environment);
        const exit = once(child, 'exit');
        const request = createRequest(`${url}/auth/code`, {
            method: 'POST',
            headers: { ...JSON_HEADERS, expect: '100-continue' },
        });
        await once(request, 'continue');

        child.kill('SIGTERM');
        await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 20_000);
        const [response] = await once(request.end('{"email":"late@example.com"}'), 'response');

        expect(response.statusCode).toBe(200);
        expect(await exit).toEqual([0, null]);
    });

    test('keeps every acknowledged write when it is killed', async () => {
        const { child, url } = await startServerProcess(environment);
        const user = await createUser(server);
        const { items } = await createSeries(server, { itemCount: 100 });
        const headers = { ...JSON_HEADERS, authorization: `Bearer ${user.token}` };
        const body = JSON.stringify({
            status: 'owned',
            quantity: 1,
            note: '',
            updatedAt: new Date(),
        });
        const acknowledgedIds = [];

        await Promise.allSettled(
            items.map(async ({ id }) => {
                const response = await fetch(`${url}/ownership/${id}`, {
                    method: 'PUT',
                    headers,
                    body,
                });
                if (response.ok && acknowledgedIds.push(id) === 20) child.kill('SIGKILL');
            })
        );

        expect(acknowledgedIds.length).toBeGreaterThanOrEqual(20);
        await vi.waitFor(async () => {
            const storedIds = (await pullOwnership(server, user)).data.map(({ itemId }) => itemId);
            expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
            expect(await getOwnedCount(server, user)).toBe(storedIds.length);
        });
    });
});

describe('the admin command', () => {
    function runAdmin(...args) {
        return runEntry('admin/main.ts', environment, args);
    }

    test('grants the moderator role', async () => {
        const user = await createUser(server);

        await runAdmin('grant-moderator', user.email.toUpperCase());

        expect((await server.request('GET', '/me', { as: user })).json().role).toBe('moderator');
    });

    test('fails for an address without an account', async () => {
        expect(await runAdmin('grant-moderator', 'nobody@example.com')).toMatchObject({
            exitCode: 1,
            stderr: expect.stringContaining('No account has the address'),
        });
    });

    test('imports a catalogue and prints the report', async () => {
        const path = join(server.mediaDirectory, 'catalogue.csv');
        await writeFile(path, 'brand,series,item\nGlubbo,Deep Sea,Octo\nGlubbo,Deep Sea,Octo');

        expect(await runAdmin('import-catalogue', path)).toMatchObject({
            exitCode: 0,
            stdout: expect.stringMatching(/Lines 2, 3 repeat "Octo".*items: 1/s),
        });
    });
});
