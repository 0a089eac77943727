import { type ClockReading, MIN_CLOCK_CHANGE_MS } from '../rules/edit-time';

/** Estimates the server's time between pulls, also when the device's clock is set back. */
export type ServerClock = {
    /** Returns the device's time plus `clockOffsetMs`, or the earliest possible time if later. */
    readTime(clockOffsetMs: number): ClockReading;
    /** Makes `time` the earliest possible time, from which it advances again. */
    resetTime(time: number): void;
};

/**
 * `performance.now` ignores changes of the device's clock, but restarts with the app and can pause
 * while the device sleeps. It therefore gives only a lower bound of the elapsed time.
 */
export function createServerClock(getDeviceTime: () => number): ServerClock {
    let previous = { time: 0, deviceTime: getDeviceTime(), monotonicTime: performance.now() };
    let steadySinceTime = 0;
    return {
        readTime(clockOffsetMs) {
            const deviceTime = getDeviceTime();
            const monotonicTime = performance.now();
            const elapsedMs = Math.floor(monotonicTime - previous.monotonicTime);
            const correctedTime = deviceTime + clockOffsetMs;
            const time = Math.max(correctedTime, previous.time + elapsedMs);
            const jumpMs = deviceTime - previous.deviceTime - elapsedMs;
            if (Math.abs(jumpMs) >= MIN_CLOCK_CHANGE_MS) steadySinceTime = time;
            previous = { time, deviceTime, monotonicTime };
            const isSetBack = time - correctedTime >= MIN_CLOCK_CHANGE_MS;
            return { time, deviceTime, isSetBack, steadySinceTime };
        },
        resetTime(time) {
            previous = { time, deviceTime: getDeviceTime(), monotonicTime: performance.now() };
            steadySinceTime = time;
        },
    };
}
