import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { OwnershipValue } from '../rules/ownership';
import {
    advanceTime,
    type createDevice,
    createServer,
    createSyncedDevice,
    HOUR_MS,
    installFakeTimers,
    SERVER_ERROR,
} from './simulation';

installFakeTimers();

const SEED = 20270110;
const RUN_COUNT = 300;

const editArbitrary = fc
    .tuple(
        fc.constantFrom('it_101', 'it_102', 'it_201', 'it_301'),
        fc.oneof(
            fc.record({ status: fc.constantFrom('owned', 'wanted', 'none') }),
            fc.record({ quantity: fc.integer({ min: 0, max: 99 }) }),
            fc.record({ note: fc.string({ maxLength: 4 }) })
        )
    )
    .map(([itemId, change]) => ({ itemId, ...change }));

type Device = ReturnType<typeof createDevice>;

function startSync(device: Device) {
    device.client.synchronize().catch(() => undefined);
}

const EVENTS = {
    foreground: startSync,
    disconnect(device: Device) {
        device.network.isOnline = false;
    },
    reconnect(device: Device) {
        Object.assign(device.network, {
            isOnline: true,
            requestError: null,
            dropsResponses: false,
        });
        startSync(device);
    },
    failRequests(device: Device) {
        device.network.requestError = SERVER_ERROR;
    },
    dropResponses(device: Device) {
        device.network.dropsResponses = true;
    },
    restart(device: Device) {
        device.restartApp();
        startSync(device);
    },
};

/** Delays below the 20 ms round trip interleave the next step with requests in flight. */
const stepArbitrary = fc.record({
    deviceIndex: fc.constantFrom(0, 1),
    action: fc.oneof(
        editArbitrary,
        fc.constantFrom(...(Object.keys(EVENTS) as (keyof typeof EVENTS)[]))
    ),
    delayMs: fc.constantFrom(1, 5, 12, 25, 2000, 70_000),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' });
const skewArbitrary = fc.integer({ min: -1000 * HOUR_MS, max: 1000 * HOUR_MS });

function getValues(records: { values(): Iterable<OwnershipValue & { itemId: string }> }) {
    return new Map(
        Array.from(records.values(), ({ itemId, status, quantity, note }) => [
            itemId,
            { status, quantity, note },
        ])
    );
}

type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `steps`, then lets both devices sync. `getSkew` gives a device's clock error at a step. */
async function runScenario(
    steps: Steps,
    getSkew: (deviceIndex: 0 | 1, stepIndex: number) => number
) {
    const server = createServer();
    const devices = [
        await createSyncedDevice(server, { clockSkewMs: getSkew(0, 0) }),
        await createSyncedDevice(server, { clockSkewMs: getSkew(1, 0) }),
    ] as const;
    const latestEdits = new Map<string, OwnershipValue>();

    for (const [stepIndex, { deviceIndex, action, delayMs }] of steps.entries()) {
        const device = devices[deviceIndex];
        device.clock.skewMs = getSkew(deviceIndex, stepIndex);
        if (typeof action === 'string') {
            EVENTS[action](device);
        } else {
            for (const edit of device.client.applyEdits([action]))
                latestEdits.set(edit.itemId, edit.after);
        }
        await advanceTime(delayMs);
    }
    for (const device of [...devices, ...devices]) await device.reconnect();
    for (const device of devices) device.client.close();

    return {
        latestEdits,
        serverValues: getValues(server.records),
        deviceValues: devices.map((device) => getValues(device.getState().records)),
        queueSizes: devices.map((device) => device.getState().queue.size),
    };
}

test('two devices with wrong clocks converge on the latest edit of each item', {
    timeout: 60_000,
}, async () => {
    const property = fc.asyncProperty(
        stepsArbitrary,
        fc.tuple(skewArbitrary, skewArbitrary),
        async (steps, skews) => {
            const { latestEdits, ...result } = await runScenario(
                steps,
                (deviceIndex) => skews[deviceIndex]
            );
            expect(result).toEqual({
                serverValues: latestEdits,
                deviceValues: [latestEdits, latestEdits],
                queueSizes: [0, 0],
            });
        }
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

test('two devices converge on the latest edit when each clock is set back once', {
    timeout: 60_000,
}, async () => {
    const property = fc.asyncProperty(
        stepsArbitrary,
        fc.tuple(fc.nat(30), fc.nat(30)),
        async (steps, changeIndexes) => {
            const { latestEdits, serverValues } = await runScenario(
                steps,
                (deviceIndex, stepIndex) =>
                    stepIndex > changeIndexes[deviceIndex] ? -1000 * HOUR_MS : 0
            );
            expect(serverValues).toEqual(latestEdits);
        }
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

test('two devices converge when their clocks are changed between any two steps', {
    timeout: 60_000,
}, async () => {
    const property = fc.asyncProperty(
        stepsArbitrary,
        fc.func(skewArbitrary),
        async (steps, getSkew) => {
            const { serverValues, deviceValues, queueSizes } = await runScenario(steps, getSkew);
            expect(deviceValues).toEqual([serverValues, serverValues]);
            expect(queueSizes).toEqual([0, 0]);
        }
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
