import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createUser } from '../../test/factories';
import { listCountErrors } from '../../test/invariants';
import { createEnvironment, runEntry, startServerProcess } from '../../test/processes';
import { startSmtpListener } from '../../test/smtp-listener';
import { connectTestSocket } from '../../test/socket-client';
import { createTestServer } from '../../test/test-server';
import { listLostWrites, startWriteLoad } from '../../test/write-load';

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

    test('exits after SIGTERM with a socket open, which reconnects to the next process', async () => {
        const { child, url } = await startServerProcess(environment);
        const { socket } = await connectTestSocket(url, await createUser(server));

        child.kill('SIGTERM');

        expect(await once(child, 'exit')).toEqual([0, null]);
        await startServerProcess({ ...environment, PORT: new URL(url).port });
        await expect.poll(() => socket.connected).toBe(true);
    });

    test('keeps every acknowledged write when it is killed', async () => {
        const { child, url } = await startServerProcess(environment);
        const load = startWriteLoad(server, url);
        await expect.poll(() => load.acknowledgedWrites.length).toBeGreaterThan(40);

        child.kill('SIGKILL');
        await load.failures;

        expect(await listLostWrites(server, load)).toEqual([]);
        expect(await listCountErrors(server.database)).toEqual([]);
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
