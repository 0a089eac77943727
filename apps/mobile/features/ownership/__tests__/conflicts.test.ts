import { beforeEach, describe, expect, test } from 'vitest';
import {
    advanceTime,
    createDevice,
    createServer,
    createSyncedDevice,
    HOUR_MS,
    installFakeTimers,
    SERVER_ERROR,
} from './simulation';

installFakeTimers();

let server: ReturnType<typeof createServer>;
let otherDevice: ReturnType<typeof createDevice>;

beforeEach(async () => {
    server = createServer();
    otherDevice = await createSyncedDevice(server);
});

async function createOfflineDevice(clockSkewMs = 0) {
    const device = await createSyncedDevice(server, { clockSkewMs });
    device.network.isOnline = false;
    return device;
}

describe.each([0, HOUR_MS, -HOUR_MS])('with a clock that is wrong by %i ms', (clockSkewMs) => {
    test('a pull does not overwrite a newer local edit', async () => {
        const device = await createOfflineDevice(clockSkewMs);
        otherDevice.editItem('it_1', { quantity: 1 });
        await advanceTime();
        device.editItem('it_1', { quantity: 2 });
        await device.reconnect();
        expect(server.records.get('it_1')?.quantity).toBe(2);
    });

    test('an older local edit yields to the server', async () => {
        const device = await createOfflineDevice(clockSkewMs);
        device.editItem('it_1', { quantity: 2 });
        await advanceTime();
        otherDevice.editItem('it_1', { quantity: 1 });
        await advanceTime();
        await device.reconnect();
        expect(device.getRecord('it_1')).toMatchObject({ quantity: 1, syncState: 'synced' });
    });
});

test('on a tie the client adopts the record in the response', async () => {
    const device = await createSyncedDevice(server);
    otherDevice.editItem('it_1', { quantity: 1 });
    device.editItem('it_1', { quantity: 2 });
    await advanceTime();
    expect(device.getRecord('it_1')).toMatchObject({ quantity: 1, syncState: 'synced' });
});

test('a stale device cannot restore a removed item', async () => {
    otherDevice.editItem('it_1', { quantity: 1 });
    const device = await createOfflineDevice();
    device.editItem('it_1', { quantity: 2 });
    await advanceTime();
    otherDevice.editItem('it_1', { status: 'none' });
    await device.reconnect();
    expect(device.getRecord('it_1')?.status).toBe('none');
});

describe('a new device', () => {
    test('restores every page of the collection', async () => {
        for (let index = 0; index < 10; index += 1)
            otherDevice.editItem(`it_${index}`, { quantity: 1 });
        await advanceTime();
        const device = await createSyncedDevice(server);
        expect(device.getState().records).toEqual(otherDevice.getState().records);
    });

    test.each([
        ['owned', 3, { status: 'owned', quantity: 3 }],
        ['wanted', 3, { status: 'owned', quantity: 3 }],
        ['wanted', 1, { status: 'wanted', quantity: 0 }],
        ['owned', 0, { status: 'owned', quantity: 1 }],
    ] as const)(
        'keeps the note and spares when marked %s before it has pulled quantity %i',
        async (status, quantity, expected) => {
            otherDevice.editItem('it_1', { quantity, note: 'signed' });
            await advanceTime();
            const device = createDevice(server, { clockSkewMs: -HOUR_MS });
            device.editItem('it_1', { status });
            await advanceTime();
            expect(server.records.get('it_1')).toMatchObject({ ...expected, note: 'signed' });
        }
    );

    test('sends its edits once a failing first pull succeeds', async () => {
        const device = createDevice(server);
        device.network.requestError = SERVER_ERROR;
        device.editItem('it_1', { quantity: 1 });
        await advanceTime();
        device.network.requestError = null;
        await advanceTime(2000);
        expect(server.records.get('it_1')?.quantity).toBe(1);
    });
});

describe('after the server is restored from a backup', () => {
    beforeEach(async () => {
        otherDevice.editItem('it_1', { quantity: 1 });
        await advanceTime();
        const backup = new Map(server.records);
        otherDevice.editItem('it_1', { quantity: 2 });
        otherDevice.editItem('it_2', { quantity: 3 });
        await advanceTime();
        server.restoreBackup(backup);
    });

    test('a device sends again what it had synced since the backup', async () => {
        otherDevice.client.pullIfIdle();
        await advanceTime();
        expect(Array.from(server.records.values(), ({ quantity }) => quantity)).toEqual([2, 3]);
    });

    test('an edit made since the restore wins over the lost one', async () => {
        const device = await createSyncedDevice(server);
        device.editItem('it_1', { quantity: 5 });
        await advanceTime();
        await otherDevice.synchronize();
        expect(otherDevice.getRecord('it_1')).toMatchObject({ quantity: 5, syncState: 'synced' });
    });
});
