import { LIMITS } from '@boxling/contract';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '@/lib/api-error';
import type { AppliedEdit, OwnershipEdit, OwnershipRecord } from '../rules/ownership';
import { resetAttempts } from '../rules/retry';
import { createBackoff } from './backoff';
import { createLocalOwnership, type LocalOwnershipOptions } from './local-ownership';
import type { OwnershipState } from './ownership-state';
import { pullRecords } from './pull';
import { computePushUpdates, getHttpStatus, type PushOutcome, sendRecords } from './push';
import type { OwnershipTransport } from './transport';

type OwnershipClientOptions = LocalOwnershipOptions & {
    transport: OwnershipTransport;
    isOnline(): boolean;
};

/** One account's collection on one device: local records, the queue and their sync. */
export type OwnershipClient = {
    store: StoreApi<OwnershipState>;
    /** Applies `edits` synchronously, then saves and sends them in the background. */
    applyEdits(edits: readonly OwnershipEdit[]): AppliedEdit[];
    /** Pulls in the background, unless a request is already in flight. */
    pullIfIdle(): void;
    /** Pulls, then sends every queued change, failed ones too. Rejects if the pull fails. */
    synchronize(): Promise<void>;
    /** Sends the pending changes without their backoff; never rejects. */
    flushQueue(): Promise<void>;
    /** Makes the failed change of `itemId`, or every failed change, pending again. */
    requeueFailed(itemId?: string): void;
    /** Drops the queued change of `itemId` and pulls the server's record again. */
    discardChange(itemId: string): void;
    /** Stops all requests and writes. The stored queue remains for the account's next client. */
    close(): void;
    /** Erases the account's stored data. Call `close` first. */
    erase(): Promise<void>;
};

function isSessionError(error: unknown): boolean {
    return hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'handle_required');
}

export function createOwnershipClient(options: OwnershipClientOptions): OwnershipClient {
    const { transport, getTime } = options;
    const local = createLocalOwnership(options);
    const { store } = local;
    const backoff = createBackoff(() => void schedulePush());
    // Requests never overlap, so a response is never older than the last one applied.
    const runInOrder = pLimit(1);
    let isClosed = false;

    function canSend(): boolean {
        return !isClosed && options.isOnline();
    }

    function getNextBatch(): OwnershipRecord[] {
        return Array.from(store.getState().queue.values())
            .filter((record) => record.syncState === 'pending' && !backoff.isDelayed(record))
            .slice(0, LIMITS.ownershipBatchSize);
    }

    /** A pull corrects the edits made before the first pull or with a clock that was set back. */
    function needsPullFirst(batch: readonly OwnershipRecord[]): boolean {
        return (
            !store.getState().hasPulled || batch.some(({ deviceTime }) => deviceTime !== undefined)
        );
    }

    function commitOutcomes(outcomes: readonly PushOutcome[]): void {
        const updates = computePushUpdates(store.getState().records, outcomes);
        backoff.delayRecords(
            updates.flatMap(([, record]) => (record?.syncState === 'pending' ? [record] : []))
        );
        local.commitUpdates(updates);
    }

    async function pullChanges(): Promise<void> {
        store.setState({ hasPullError: false });
        try {
            await pullRecords(local, transport, getTime);
        } catch (error) {
            store.setState({ hasPullError: true });
            throw error;
        }
    }

    async function pushChanges(): Promise<void> {
        await local.loaded;
        while (canSend()) {
            const batch = getNextBatch();
            if (batch.length === 0) return;
            try {
                if (needsPullFirst(batch)) await pullChanges();
                else commitOutcomes(await sendRecords(transport, batch));
            } catch (error) {
                if (!canSend() || isSessionError(error)) return;
                commitOutcomes(batch.map((sent) => ({ sent, httpStatus: getHttpStatus(error) })));
            }
        }
    }

    function schedulePush(): Promise<void> {
        return runInOrder(pushChanges);
    }

    function schedulePull(): Promise<void> {
        return runInOrder(async () => {
            await local.loaded;
            if (!isClosed) await pullChanges();
        });
    }

    /** A failure is recorded in the store as `hasPullError`. */
    function pullInBackground(): void {
        schedulePull().then(schedulePush, () => undefined);
    }

    function flushQueue(): Promise<void> {
        backoff.cancelDelays();
        return schedulePush();
    }

    function requeueFailed(itemId?: string): void {
        const failedRecords = Array.from(store.getState().queue.values())
            .filter((record) => record.syncState === 'failed')
            .filter((record) => itemId === undefined || record.itemId === itemId);
        local.commitUpdates(failedRecords.map((record) => [record.itemId, resetAttempts(record)]));
    }

    return {
        store,
        flushQueue,
        requeueFailed,
        erase: local.erase,
        applyEdits(edits) {
            const appliedEdits = local.applyEdits(edits);
            void schedulePush();
            return appliedEdits;
        },
        pullIfIdle() {
            if (runInOrder.activeCount === 0) pullInBackground();
        },
        async synchronize() {
            await local.loaded;
            requeueFailed();
            await schedulePull().finally(flushQueue);
        },
        discardChange(itemId) {
            if (!store.getState().queue.has(itemId)) return;
            // Runs after any pull in flight, which would otherwise store its cursor again.
            void runInOrder(() => local.commitUpdates([[itemId, null]], { cursor: null }));
            pullInBackground();
        },
        close() {
            isClosed = true;
            backoff.cancelDelays();
            local.close();
        },
    };
}
