import type { Ownership, OwnershipResult, OwnershipWrite } from '@boxling/contract';
import { ownershipWriteSchema } from '@boxling/contract';
import { afterEach, beforeEach, vi } from 'vitest';
import { ApiError } from '@/lib/api-error';
import { createMemoryStorage } from '@/test/memory-storage';
import { createOwnershipClient } from '../data/ownership-client';
import type { OwnershipTransport } from '../data/transport';
import type { OwnershipChange } from '../rules/ownership';

/** The time that a request takes to reach the server, and a response to return. */
export const LATENCY_MS = 10;
export const HOUR_MS = 3_600_000;
export const SERVER_ERROR = new ApiError('internal_error', 'internal error', 500);

const PAGE_SIZE = 3;

export function installFakeTimers() {
    beforeEach(() => {
        vi.useFakeTimers({ now: Date.parse('2027-01-01T00:00:00Z') });
    });
    afterEach(() => {
        vi.useRealTimers();
    });
}

/** Runs the requests in flight to their end; shorter than the first retry delay. */
export async function advanceTime(durationMs = 1000) {
    await vi.advanceTimersByTimeAsync(durationMs);
}

function waitForLatency() {
    return new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
}

/** A model of the server's ownership rules for one account. */
export function createServer() {
    const records = new Map<string, Ownership & { version: number }>();
    const mergeTargets = new Map<string, string>();
    const deletedItemIds = new Set<string>();
    let version = 0;
    let epoch = 0;

    function writeRecord(requestedId: string, write: OwnershipWrite): OwnershipResult {
        if (deletedItemIds.has(requestedId)) {
            return { itemId: requestedId, error: { code: 'not_found', message: 'no such item' } };
        }
        const itemId = mergeTargets.get(requestedId) ?? requestedId;
        const time = Math.min(Date.parse(write.updatedAt), Date.now());
        let ownership = records.get(itemId);
        if (!ownership || time > Date.parse(ownership.updatedAt)) {
            version += 1;
            const updatedAt = new Date(time).toISOString();
            ownership = { ...write, userId: 'user', itemId, updatedAt, version };
            records.set(itemId, ownership);
        }
        return { itemId: requestedId, ownership };
    }

    function readPage(cursor: string | null) {
        const [cursorEpoch, cursorVersion] = cursor?.split('.').map(Number) ?? [epoch, 0];
        const isReset = cursorEpoch !== epoch;
        const startVersion = isReset ? 0 : cursorVersion;
        const data = Array.from(records.values())
            .filter((record) => record.version > startVersion)
            .sort((left, right) => left.version - right.version)
            .slice(0, PAGE_SIZE);
        const syncCursor = `${epoch}.${data.at(-1)?.version ?? startVersion}`;
        const nextCursor = data.length === PAGE_SIZE ? syncCursor : null;
        return { data, syncCursor, nextCursor, isReset, serverTime: new Date().toISOString() };
    }

    function restoreBackup(backup: typeof records) {
        epoch += 1;
        records.clear();
        for (const [itemId, record] of backup) records.set(itemId, record);
    }

    return { records, mergeTargets, deletedItemIds, writeRecord, readPage, restoreBackup };
}

type Server = ReturnType<typeof createServer>;

function createNetwork() {
    return {
        isOnline: true,
        /** Fails each request before it reaches the server. */
        requestError: null as ApiError | null,
        /** Fails each request after the server has handled it. */
        dropsResponses: false,
        requests: [] as { method: 'pull' | 'put' | 'batch'; time: number }[],
    };
}

function validateWrites(writes: OwnershipWrite[]) {
    if (writes.every((write) => ownershipWriteSchema.safeParse(write).success)) return;
    throw new ApiError('invalid_request', 'invalid write', 400);
}

function createTransport(
    server: Server,
    network: ReturnType<typeof createNetwork>
): OwnershipTransport {
    async function sendRequest<Body>(method: 'pull' | 'put' | 'batch', handleRequest: () => Body) {
        if (!network.isOnline) throw new ApiError('offline', 'no connection');
        network.requests.push({ method, time: Date.now() });
        await waitForLatency();
        if (network.requestError) throw network.requestError;
        const body = handleRequest();
        await waitForLatency();
        if (network.dropsResponses || !network.isOnline) throw new ApiError('timeout', 'timeout');
        return body;
    }
    return {
        fetchPage: (cursor) => sendRequest('pull', () => server.readPage(cursor)),
        putOwnership: (itemId, write) =>
            sendRequest('put', () => {
                validateWrites([write]);
                const result = server.writeRecord(itemId, write);
                if ('error' in result) throw new ApiError('not_found', result.error.message, 404);
                return result.ownership;
            }),
        postBatch: (changes) =>
            sendRequest('batch', () => {
                validateWrites(changes);
                return changes.map((change) => server.writeRecord(change.itemId, change));
            }),
    };
}

/** A phone with its own storage, network and clock, running the real client. */
export function createDevice(server: Server, { clockSkewMs = 0 } = {}) {
    const storage = createMemoryStorage();
    const network = createNetwork();
    const clock = { skewMs: clockSkewMs };
    const createClient = (userId: string) =>
        createOwnershipClient({
            userId,
            storage,
            transport: createTransport(server, network),
            getTime: () => Date.now() + clock.skewMs,
            isOnline: () => network.isOnline,
        });
    const device = {
        storage,
        network,
        clock,
        client: createClient('user'),
        getState: () => device.client.store.getState(),
        getRecord: (itemId: string) => device.getState().records.get(itemId),
        editItem(itemId: string, change: OwnershipChange) {
            device.client.applyEdits([{ itemId, ...change }]);
        },
        async synchronize() {
            device.client.synchronize().catch(() => undefined);
            await advanceTime();
        },
        async reconnect() {
            Object.assign(network, { isOnline: true, requestError: null, dropsResponses: false });
            await device.synchronize();
        },
        /** Returns before the new client has read its storage. */
        restartApp(userId = 'user') {
            device.client.close();
            device.client = createClient(userId);
        },
    };
    return device;
}

/** Creates a device that has completed its first pull. */
export async function createSyncedDevice(server: Server, options?: { clockSkewMs: number }) {
    const device = createDevice(server, options);
    await device.synchronize();
    device.network.requests.length = 0;
    return device;
}
