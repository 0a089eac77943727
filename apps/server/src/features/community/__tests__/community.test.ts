import { expect, test } from 'vitest';
import { createTestServer } from '../../../../test/test-server';

const defaultServer = await createTestServer();
const configuredServer = await createTestServer({ settings: { contactEmail: 'help@example.com' } });

test('a visitor gets the configured contact address', async () => {
    const response = await configuredServer.request('GET', '/community');

    expect(response.json()).toEqual({ contactEmail: 'help@example.com' });
});

test('the contact address is null when none is configured', async () => {
    const response = await defaultServer.request('GET', '/community');

    expect(response.json()).toEqual({ contactEmail: null });
});
