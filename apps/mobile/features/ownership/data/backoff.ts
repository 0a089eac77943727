import type { OwnershipRecord } from '../rules/ownership';
import { RETRY_DELAYS_MS } from '../rules/retry';

type Backoff = {
    /** Delays each of `records` according to its number of attempts. */
    delayRecords(records: readonly OwnershipRecord[]): void;
    /** Compares by identity: a new edit replaces the record, so it is not delayed. */
    isDelayed(record: OwnershipRecord): boolean;
    cancelDelays(): void;
};

export function createBackoff(onDelayElapsed: () => void): Backoff {
    const delayedRecords = new Set<OwnershipRecord>();
    const timers = new Set<ReturnType<typeof setTimeout>>();

    function startTimer(records: readonly OwnershipRecord[], delayMs: number): void {
        for (const record of records) delayedRecords.add(record);
        const timer = setTimeout(() => {
            timers.delete(timer);
            for (const record of records) delayedRecords.delete(record);
            onDelayElapsed();
        }, delayMs);
        timers.add(timer);
    }

    return {
        delayRecords(records) {
            RETRY_DELAYS_MS.forEach((delayMs, retryIndex) => {
                const group = records.filter((record) => record.attempts === retryIndex + 1);
                if (group.length > 0) startTimer(group, delayMs);
            });
        },
        isDelayed: (record) => delayedRecords.has(record),
        cancelDelays() {
            for (const timer of timers) clearTimeout(timer);
            timers.clear();
            delayedRecords.clear();
        },
    };
}
