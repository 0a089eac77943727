import { expect, test } from 'vitest';
import { createUser } from '../../test/factories';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer();
const [alice, bob] = [await createUser(server), await createUser(server)];

test.each([
    ['PUT', { 'content-type': 'application/x-www-form-urlencoded', 'content-length': '0' }],
    ['PUT', { 'content-type': 'application/json', 'content-length': '0' }],
    ['DELETE', { 'content-type': 'application/json' }],
])('a bodiless %s with %j is accepted', async (method, headers) => {
    const response = await server.request(method, `/follows/${bob.id}`, { as: alice, headers });

    expect(response.statusCode).toBe(204);
});

test('a route that needs a body refuses a request without one', async () => {
    const headers = { 'content-type': 'application/json' };

    expect((await server.request('POST', '/auth/code', { headers })).statusCode).toBe(400);
});

test.each(['/brands', '/me', '/unknown'])('GET %s forbids content sniffing', async (url) => {
    expect((await server.request('GET', url)).headers['x-content-type-options']).toBe('nosniff');
});
