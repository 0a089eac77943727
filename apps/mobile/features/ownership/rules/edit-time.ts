import type { OwnershipRecord } from './ownership';

/** A smaller difference between two clocks can be network latency. */
export const MIN_CLOCK_CHANGE_MS = 30_000;

export type ClockReading = {
    deviceTime: number;
    /** The estimate of the server's time. */
    time: number;
    /** True if the device's clock is behind a time that is known to have passed. */
    isSetBack: boolean;
    /** The first `time` since the last pull, launch, device sleep or change of the device's clock. */
    steadySinceTime: number;
};

/** What a pull measured. Times are on the server's clock. */
export type ClockMeasurement = {
    previousServerTime: number;
    serverTime: number;
    previousClockOffsetMs: number;
    clockOffsetMs: number;
    /** The device's clock has not been changed since an edit with this `updatedAt` or a later one. */
    steadySinceTime: number;
};

/** Returns the time fields of an edit, which is always later than the version it replaces. */
export function createEditTime(
    { time, deviceTime, isSetBack }: ClockReading,
    replaced: OwnershipRecord | undefined
): Pick<OwnershipRecord, 'updatedAt' | 'deviceTime'> {
    const updatedAt = Math.max(time, (replaced?.updatedAt ?? 0) + 1);
    return isSetBack ? { updatedAt, deviceTime } : { updatedAt };
}

/** Returns the time of a queued edit, given that the device's clock may have been changed. */
export function correctEditTime(record: OwnershipRecord, measurement: ClockMeasurement): number {
    const { updatedAt, deviceTime } = record;
    const { previousServerTime, serverTime, previousClockOffsetMs, clockOffsetMs } = measurement;
    const wasSetBack = deviceTime !== undefined;
    const isOffsetChanged = Math.abs(clockOffsetMs - previousClockOffsetMs) >= MIN_CLOCK_CHANGE_MS;
    if (!wasSetBack && !isOffsetChanged) return updatedAt;

    // Exact unless the clock was changed between the edit and this pull.
    const measuredTime = (deviceTime ?? updatedAt - previousClockOffsetMs) + clockOffsetMs;
    if (measuredTime < previousServerTime || measuredTime > serverTime) return updatedAt;
    if (updatedAt >= measurement.steadySinceTime || updatedAt > serverTime) return measuredTime;
    return wasSetBack ? Math.max(updatedAt, measuredTime) : updatedAt;
}
