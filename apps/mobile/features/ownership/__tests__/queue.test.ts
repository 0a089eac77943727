import { beforeEach, describe, expect, test } from 'vitest';
import { ApiError } from '@/lib/api-error';
import { countQueue } from '../data/ownership-state';
import {
    advanceTime,
    createServer,
    createSyncedDevice,
    HOUR_MS,
    installFakeTimers,
    LATENCY_MS,
    SERVER_ERROR,
} from './simulation';

installFakeTimers();

let server: ReturnType<typeof createServer>;
let device: Awaited<ReturnType<typeof createSyncedDevice>>;

beforeEach(async () => {
    server = createServer();
    device = await createSyncedDevice(server);
});

function listMethods() {
    return device.network.requests.map(({ method }) => method);
}

describe('sending', () => {
    test('an edit applies before any request', () => {
        device.editItem('it_1', { status: 'owned' });
        expect(device.getRecord('it_1')).toMatchObject({ quantity: 1, syncState: 'pending' });
    });

    test('one change is sent at once with PUT', async () => {
        device.editItem('it_1', { status: 'owned' });
        await advanceTime(2 * LATENCY_MS);
        expect(listMethods()).toEqual(['put']);
        expect(device.getRecord('it_1')?.syncState).toBe('synced');
    });

    test('5,000 changes are sent in ten batches', async () => {
        device.client.applyEdits(
            Array.from({ length: 5000 }, (_, index) => ({ itemId: `it_${index}`, quantity: 1 }))
        );
        await advanceTime();
        expect(listMethods()).toEqual(Array(10).fill('batch'));
        expect(server.records.size).toBe(5000);
    });

    test('queued changes to one item are coalesced', async () => {
        device.network.isOnline = false;
        for (const quantity of [1, 2, 3]) device.editItem('it_1', { quantity });
        expect(countQueue(device.getState()).pendingCount).toBe(1);
        await device.reconnect();
        expect(server.records.get('it_1')).toMatchObject({ quantity: 3, version: 1 });
    });

    test('an edit that changes nothing is not queued', () => {
        device.editItem('it_1', { quantity: 0 });
        expect(device.getState().queue.size).toBe(0);
    });

    test('an edit made while its request is in flight stays pending', async () => {
        device.editItem('it_1', { quantity: 1 });
        await advanceTime(LATENCY_MS);
        device.editItem('it_1', { quantity: 2 });
        await advanceTime(LATENCY_MS + 1);
        expect(device.getRecord('it_1')).toMatchObject({ quantity: 2, syncState: 'pending' });
        await advanceTime();
        expect(server.records.get('it_1')?.quantity).toBe(2);
    });

    test('a change to a merged item moves to the merge target', async () => {
        server.mergeTargets.set('it_1', 'it_2');
        device.editItem('it_1', { quantity: 2 });
        await advanceTime();
        expect([...device.getState().records.values()]).toMatchObject([
            { itemId: 'it_2', quantity: 2, syncState: 'synced' },
        ]);
    });

    test('a closed client sends nothing', async () => {
        device.editItem('it_1', { status: 'owned' });
        device.client.close();
        await advanceTime(HOUR_MS);
        expect(listMethods()).toEqual([]);
    });
});

describe('while the server fails', () => {
    beforeEach(() => {
        device.network.requestError = SERVER_ERROR;
        device.editItem('it_1', { quantity: 2 });
    });

    test('retries follow after 2, 4, 8, 16 and 32 seconds', async () => {
        await advanceTime(HOUR_MS);
        const times = device.network.requests.map(({ time }) => time);
        const delays = times.slice(1).map((time, index) => time - (times[index] ?? 0) - LATENCY_MS);
        expect(delays).toEqual([2000, 4000, 8000, 16_000, 32_000]);
    });

    test('the change fails with the fifth retry and keeps its value', async () => {
        await advanceTime(62_000);
        expect(device.getRecord('it_1')?.syncState).toBe('pending');
        await advanceTime();
        expect(device.getRecord('it_1')).toMatchObject({ quantity: 2, syncState: 'failed' });
    });

    test('a new edit does not wait for the backoff of the previous one', async () => {
        await advanceTime();
        device.network.requestError = null;
        device.editItem('it_1', { quantity: 3 });
        await advanceTime(2 * LATENCY_MS);
        expect(server.records.get('it_1')?.quantity).toBe(3);
    });

    test('a failed change blocks no other change', async () => {
        await advanceTime(HOUR_MS);
        device.network.requestError = null;
        device.editItem('it_2', { status: 'wanted' });
        await advanceTime();
        expect([...server.records.keys()]).toEqual(['it_2']);
    });

    test('Retry sends only the chosen failed change', async () => {
        device.editItem('it_2', { status: 'wanted' });
        await advanceTime(HOUR_MS);
        device.network.requestError = null;
        device.client.requeueFailed('it_2');
        void device.client.flushQueue();
        await advanceTime();
        expect([...server.records.keys()]).toEqual(['it_2']);
    });

    test('a failed change is sent again after a restart', async () => {
        await advanceTime(HOUR_MS);
        device.network.requestError = null;
        device.restartApp();
        await device.synchronize();
        expect(server.records.get('it_1')?.quantity).toBe(2);
    });

    test('time offline uses no attempts', async () => {
        await advanceTime(1);
        device.network.isOnline = false;
        await advanceTime(HOUR_MS);
        expect(device.getRecord('it_1')).toMatchObject({ attempts: 0, syncState: 'pending' });
    });
});

describe('rejections', () => {
    test('an expired session uses no attempts', async () => {
        device.network.requestError = new ApiError('unauthenticated', 'expired', 401);
        device.editItem('it_1', { status: 'owned' });
        await advanceTime(HOUR_MS);
        expect(device.getRecord('it_1')).toMatchObject({ attempts: 0, syncState: 'pending' });
    });

    test('a rate-limited change stays pending', async () => {
        device.network.requestError = new ApiError('rate_limited', 'slow down', 429);
        device.editItem('it_1', { status: 'owned' });
        await advanceTime();
        expect(device.getRecord('it_1')).toMatchObject({ attempts: 1, syncState: 'pending' });
    });

    test('an invalid change fails at once', async () => {
        device.editItem('it_1', { note: 'x'.repeat(301) });
        await advanceTime();
        expect(device.getRecord('it_1')?.syncState).toBe('failed');
    });

    test('an invalid change does not block the rest of its batch', async () => {
        device.client.applyEdits([
            { itemId: 'it_1', quantity: 1 },
            { itemId: 'it_2', note: 'x'.repeat(301) },
            { itemId: 'it_3', quantity: 1 },
        ]);
        await advanceTime();
        expect([...server.records.keys()]).toEqual(['it_1', 'it_3']);
    });

    test('a deleted item fails only its own change', async () => {
        server.deletedItemIds.add('it_2');
        device.client.applyEdits(['it_1', 'it_2'].map((itemId) => ({ itemId, quantity: 1 })));
        await advanceTime();
        expect(countQueue(device.getState())).toEqual({ pendingCount: 0, failedCount: 1 });
    });

    test('discarding a failed change restores the record of the server', async () => {
        device.editItem('it_1', { quantity: 2 });
        await device.synchronize();
        device.editItem('it_1', { note: 'x'.repeat(301) });
        await advanceTime();
        device.client.discardChange('it_1');
        await advanceTime();
        expect(device.getRecord('it_1')).toMatchObject({
            quantity: 2,
            note: '',
            syncState: 'synced',
        });
    });
});
