import { expect, test } from 'vitest';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer();

test('GET /health answers 200 while the database is reachable', async () => {
    const response = await server.request('GET', '/health');

    expect(response.statusCode).toBe(200);
});
