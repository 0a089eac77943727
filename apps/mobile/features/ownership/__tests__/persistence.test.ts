import { beforeEach, expect, test } from 'vitest';
import { CACHE_KEY_PREFIX } from '@/lib/stored-table';
import { getStoredLength } from '@/test/memory-storage';
import { advanceTime, createServer, createSyncedDevice, installFakeTimers } from './simulation';

installFakeTimers();

const SHARD_KEY = 'boxling:ownership/user/shard/it_1';

let server: ReturnType<typeof createServer>;
let device: Awaited<ReturnType<typeof createSyncedDevice>>;

beforeEach(async () => {
    server = createServer();
    device = await createSyncedDevice(server);
    device.network.isOnline = false;
    device.editItem('it_101', { quantity: 2, note: 'boxed' });
    await advanceTime();
});

test('the queue survives a restart', async () => {
    device.restartApp();
    await device.reconnect();
    expect(server.records.get('it_101')).toMatchObject({ quantity: 2, note: 'boxed' });
});

test('format version 1 is readable', async () => {
    device.storage.entries.set(
        SHARD_KEY,
        '{"version":1,"rows":[["it_102","wanted",0,"gift",5,"failed",6]]}'
    );
    device.restartApp();
    await advanceTime();
    expect([...device.getState().queue.values()]).toEqual([
        {
            itemId: 'it_102',
            status: 'wanted',
            quantity: 0,
            note: 'gift',
            updatedAt: 5,
            syncState: 'failed',
            attempts: 6,
        },
    ]);
});

test('another account neither sees nor sends the queue', async () => {
    device.restartApp('other-user');
    await device.reconnect();
    expect([device.getState().records.size, server.records.size]).toEqual([0, 0]);
});

test('the queue remains for its account after another account has signed in', async () => {
    device.restartApp('other-user');
    await device.reconnect();
    device.restartApp();
    await device.synchronize();
    expect(server.records.get('it_101')?.quantity).toBe(2);
});

test('erasing leaves no entry, even with a save in progress', async () => {
    device.editItem('it_201', { quantity: 1 });
    device.client.close();
    await device.client.erase();
    await advanceTime();
    expect(device.storage.entries.size).toBe(0);
});

test('an edit made before storage is read keeps the stored note', async () => {
    device.restartApp();
    device.editItem('it_101', { quantity: 5 });
    await advanceTime();
    expect(device.getRecord('it_101')).toMatchObject({ quantity: 5, note: 'boxed' });
});

test('an edit rewrites only its own shard', async () => {
    device.client.applyEdits(
        Array.from({ length: 1000 }, (_, index) => ({ itemId: `it_${index}`, quantity: 1 }))
    );
    await advanceTime();
    device.storage.writes.length = 0;
    device.editItem('it_150', { status: 'none' });
    await advanceTime();
    expect(device.storage.writes.map(([key]) => key)).toEqual([SHARD_KEY]);
});

test('a cache that fills the storage is evicted to save an edit', async () => {
    device.storage.entries.set(`${CACHE_KEY_PREFIX}catalogue`, 'x'.repeat(1000));
    device.storage.capacity = getStoredLength(device.storage.entries);
    device.editItem('it_102', { quantity: 1 });
    await advanceTime();
    device.restartApp();
    await advanceTime();
    expect(device.getState().queue.size).toBe(2);
});

test('a failed save is reported', async () => {
    device.storage.capacity = 0;
    device.editItem('it_201', { quantity: 1 });
    await advanceTime();
    expect(device.getState().hasSaveError).toBe(true);
});

test('the next save includes the edits of a failed one', async () => {
    device.storage.capacity = 0;
    device.editItem('it_201', { quantity: 1 });
    await advanceTime();
    device.storage.capacity = Number.POSITIVE_INFINITY;
    device.editItem('it_301', { quantity: 1 });
    await advanceTime();
    device.restartApp();
    await advanceTime();
    expect([...device.getState().queue.keys()].sort()).toEqual(['it_101', 'it_201', 'it_301']);
});

test('storage that cannot be read is not overwritten', async () => {
    const storedShard = device.storage.entries.get(SHARD_KEY);
    device.storage.isReadable = false;
    device.restartApp();
    device.editItem('it_102', { quantity: 1 });
    await advanceTime();
    expect(device.storage.entries.get(SHARD_KEY)).toBe(storedShard);
});

test('the synced records of a corrupt shard are pulled again', async () => {
    await device.reconnect();
    await device.synchronize();
    device.storage.entries.set(SHARD_KEY, '{"version":1,"ro');
    device.restartApp();
    await device.synchronize();
    expect(device.getRecord('it_101')?.quantity).toBe(2);
});
