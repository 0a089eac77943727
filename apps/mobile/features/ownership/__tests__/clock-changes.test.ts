import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
    advanceTime,
    type createDevice,
    createServer,
    createSyncedDevice,
    HOUR_MS,
    installFakeTimers,
} from './simulation';

installFakeTimers();

const YEAR_MS = 365 * 24 * HOUR_MS;

let server: ReturnType<typeof createServer>;
let device: ReturnType<typeof createDevice>;
let otherDevice: ReturnType<typeof createDevice>;

beforeEach(async () => {
    server = createServer();
    otherDevice = await createSyncedDevice(server);
    device = await createSyncedDevice(server);
    device.network.isOnline = false;
});

/** Advances the wall clocks but not `performance.now`, as a sleeping phone does. */
function simulateSleep(durationMs: number) {
    vi.setSystemTime(Date.now() + durationMs);
}

async function restartApp() {
    device.restartApp();
    await advanceTime();
}

async function writeNote(author: typeof device, note: string, itemId = 'it_1') {
    author.editItem(itemId, { note });
    await advanceTime();
}

async function getNoteAfterSync() {
    await device.reconnect();
    return server.records.get('it_1')?.note;
}

describe('a later edit wins although the clock was set back', () => {
    test('while the app was running', async () => {
        await writeNote(otherDevice, 'earlier');
        device.clock.skewMs = -HOUR_MS;
        await writeNote(device, 'later');
        device.clock.skewMs = 0;

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('while the app was closed, with another restart before the sync', async () => {
        simulateSleep(HOUR_MS);
        await writeNote(otherDevice, 'earlier');
        device.clock.skewMs = -YEAR_MS;
        await restartApp();
        await writeNote(device, 'later');
        await restartApp();

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('to before an edit of another item, and corrected again before the sync', async () => {
        simulateSleep(HOUR_MS);
        await writeNote(otherDevice, 'earlier');
        await writeNote(device, 'other item', 'it_2');
        device.clock.skewMs = -YEAR_MS;
        await restartApp();
        await writeNote(device, 'later');
        device.clock.skewMs = 0;

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('by less than the phone slept, if it stays awake until the sync', async () => {
        simulateSleep(5 * HOUR_MS);
        await writeNote(otherDevice, 'earlier');
        device.clock.skewMs = -HOUR_MS;
        await writeNote(device, 'later');

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('and the edit is sent with no foreground or reconnect event', async () => {
        simulateSleep(HOUR_MS);
        await writeNote(otherDevice, 'earlier');
        device.clock.skewMs = -YEAR_MS;
        device.network.isOnline = true;
        await writeNote(device, 'later');

        expect(server.records.get('it_1')?.note).toBe('later');
    });

    test("after the same device's previous edit", async () => {
        await writeNote(otherDevice, 'earlier');
        otherDevice.clock.skewMs = -HOUR_MS;
        await writeNote(otherDevice, 'later');

        expect(server.records.get('it_1')?.note).toBe('later');
    });
});

describe('an earlier edit loses although the clock was', () => {
    test('set back before it', async () => {
        device.clock.skewMs = -HOUR_MS;
        await writeNote(device, 'earlier');
        await writeNote(otherDevice, 'later');

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('set back after it', async () => {
        await writeNote(device, 'earlier');
        await writeNote(otherDevice, 'later');
        simulateSleep(5 * HOUR_MS);
        device.clock.skewMs = -HOUR_MS;

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('set forward before it', async () => {
        device.clock.skewMs = HOUR_MS;
        await writeNote(device, 'earlier');
        await writeNote(otherDevice, 'later');

        expect(await getNoteAfterSync()).toBe('later');
    });

    test('set forward for an edit of another item and then corrected', async () => {
        device.clock.skewMs = YEAR_MS;
        await writeNote(device, 'other item', 'it_2');
        device.clock.skewMs = 0;
        await writeNote(device, 'earlier');
        await writeNote(otherDevice, 'later');
        await restartApp();

        expect(await getNoteAfterSync()).toBe('later');
    });
});

test('after a restart an edit is not dated before the last pull', async () => {
    const { pulledAt } = device.getState();
    device.clock.skewMs = -YEAR_MS;
    device.restartApp();
    await writeNote(device, 'written while storage loads');

    expect(device.getRecord('it_1')?.updatedAt).toBeGreaterThan(pulledAt);
});
