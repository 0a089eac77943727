import type { OwnershipWrite } from '@boxling/contract';
import { expect, test } from 'vitest';
import { createSeries, createUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';

const SPARES = { status: 'owned', quantity: 3 } as const;
const SINGLE = { status: 'owned', quantity: 1 } as const;
const WANTED = { status: 'wanted', quantity: 0 } as const;

const server = await createTestServer();
const itemIds = (await createSeries(server, { itemCount: 5 })).items.map(({ id }) => id);

/** Creates a collector who has `values[index]` of the item at each index. */
async function createCollector(values: Pick<OwnershipWrite, 'status' | 'quantity'>[]) {
    const user = await createUser(server);
    const updatedAt = new Date().toISOString();
    const changes = values.map((value, index) => ({
        ...value,
        itemId: itemIds[index],
        note: 'Paid 15',
        updatedAt,
    }));
    await server.request('POST', '/ownership/batch', { as: user, body: { changes } });
    return user;
}

const trader = await createCollector([SPARES, SPARES, WANTED, WANTED, SINGLE]);
const viewer = await createCollector([SINGLE, WANTED, SINGLE, SPARES, WANTED]);
await server.request('PATCH', '/me', { as: trader, body: { showsTradeList: true } });

test('a trade list is hidden by default', async () => {
    const response = await server.request('GET', `/users/${viewer.id}/trade-list`, { as: trader });

    expect(response.statusCode).toBe(404);
});

test('a visitor sees spares and wanted items, but no single copy or note', async () => {
    const response = await server.request('GET', `/users/${trader.id}/trade-list`);

    expect(response.json()).toEqual({
        spares: [
            { itemId: itemIds[0], duplicateCount: 2, isMatch: false },
            { itemId: itemIds[1], duplicateCount: 2, isMatch: false },
        ],
        wanted: [
            { itemId: itemIds[2], duplicateCount: 0, isMatch: false },
            { itemId: itemIds[3], duplicateCount: 0, isMatch: false },
        ],
    });
});

test('a spare that the viewer wants is a match, listed first', async () => {
    const response = await server.request('GET', `/users/${trader.id}/trade-list`, { as: viewer });

    expect(response.json().spares).toMatchObject([
        { itemId: itemIds[1], isMatch: true },
        { itemId: itemIds[0], isMatch: false },
    ]);
});

test('a wanted item is a match only if the viewer has a spare of it', async () => {
    const response = await server.request('GET', `/users/${trader.id}/trade-list`, { as: viewer });

    expect(response.json().wanted).toMatchObject([
        { itemId: itemIds[3], isMatch: true },
        { itemId: itemIds[2], isMatch: false },
    ]);
});
