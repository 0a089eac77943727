import { beforeEach, expect, test } from 'vitest';
import { createSeries, createUser, type TestUser } from '../../../../test/factories';
import { getOwnedCount, pullOwnership, putOwnership } from '../../../../test/ownership-requests';
import { createTestServer } from '../../../../test/test-server';

const EARLIER = '2024-05-01T10:00:00.000Z';
const LATER = '2024-05-01T10:00:00.001Z';

const server = await createTestServer();
const { items } = await createSeries(server, { itemCount: 1100 });
const [item, otherItem] = items;
let user: TestUser;

beforeEach(async () => {
    user = await createUser(server);
});

function putItem(fields) {
    return putOwnership(server, user, item, fields);
}

async function postBatch(batchItems) {
    const changes = batchItems.map(({ id }) => ({
        itemId: id,
        status: 'owned',
        quantity: 1,
        note: '',
        updatedAt: LATER,
    }));
    const response = await server.request('POST', '/ownership/batch', {
        as: user,
        body: { changes },
    });
    return response.json().results;
}

test('a later write replaces the record', async () => {
    await putItem({ status: 'wanted', updatedAt: EARLIER });
    const write = { status: 'owned', quantity: 2, note: ' 未开封 🧸', updatedAt: LATER };

    await putItem(write);

    expect((await pullOwnership(server, user)).data).toEqual([
        { ...write, userId: user.id, itemId: item.id },
    ]);
});

test.each([
    ['an earlier write', EARLIER],
    ['a tie', LATER],
])('%s returns the stored record', async (_description, updatedAt) => {
    const stored = await putItem({ quantity: 2, updatedAt: LATER });

    expect(await putItem({ quantity: 5, updatedAt })).toEqual(stored);
});

test('a stale device cannot restore a removed item', async () => {
    await putItem({ status: 'none', updatedAt: LATER });

    expect((await putItem({ updatedAt: EARLIER })).status).toBe('none');
});

test('a write from the future does not win later conflicts', async () => {
    await putItem({ quantity: 9, updatedAt: '2999-01-01T00:00:00Z' });

    expect((await putItem({ quantity: 2 })).quantity).toBe(2);
});

test('marking a wanted item owned gives it one copy', async () => {
    await putItem({ status: 'wanted' });

    expect(await putItem({ quantity: 0 })).toMatchObject({ status: 'owned', quantity: 1 });
});

test('quantity 0 removes the owned status', async () => {
    await putItem({ quantity: 2 });

    expect(await putItem({ quantity: 0 })).toMatchObject({ status: 'none', quantity: 0 });
});

test('a wanted item has no copies', async () => {
    expect((await putItem({ status: 'wanted', quantity: 3 })).quantity).toBe(0);
});

test.each([
    { quantity: 100 },
    { quantity: -1 },
    { status: 'lost' },
    { note: '🧸'.repeat(301) },
    { updatedAt: 'today' },
])('rejects invalid field %#', async (fields) => {
    const body = { status: 'owned', quantity: 1, note: '', updatedAt: LATER, ...fields };

    expect(
        (await server.request('PUT', `/ownership/${item.id}`, { as: user, body })).statusCode
    ).toBe(400);
});

test('ownedCount stays exact under concurrent writes', async () => {
    await Promise.all(
        Array.from({ length: 60 }, (_, index) =>
            putOwnership(server, user, items[index % 7], {
                status: index % 3 ? 'owned' : 'wanted',
                quantity: 2,
            })
        )
    );

    expect(await getOwnedCount(server, user)).toBe(5);
});

test('an unknown item fails only its own change of a batch', async () => {
    expect(await postBatch([{ id: 'it_0' }, item])).toMatchObject([
        { itemId: 'it_0', error: { code: 'not_found' } },
        { itemId: item.id, ownership: { status: 'owned' } },
    ]);
});

test('a pull returns only what was written after its cursor, tombstones included', async () => {
    await postBatch([item, otherItem]);
    const { syncCursor } = await pullOwnership(server, user);

    const tombstone = await putItem({ status: 'none' });

    expect((await pullOwnership(server, user, syncCursor)).data).toEqual([tombstone]);
});

test('a pull pages through a large collection', async () => {
    for (const start of [0, 500, 1000]) await postBatch(items.slice(start, start + 500));

    const first = await pullOwnership(server, user);
    const second = await pullOwnership(server, user, first.nextCursor);

    expect([first.data.length, second.data.length, second.nextCursor]).toEqual([1000, 100, null]);
});

test('a cursor from another database is reported as a reset', async () => {
    expect((await pullOwnership(server, user, '0123456789abcdef.7')).isReset).toBe(true);
});

test("another account's cursor returns the caller's own whole collection", async () => {
    const record = await putItem();
    const otherUser = await createUser(server);
    await putOwnership(server, otherUser, otherItem);
    const { syncCursor } = await pullOwnership(server, otherUser);

    expect((await pullOwnership(server, user, syncCursor)).data).toEqual([record]);
});
