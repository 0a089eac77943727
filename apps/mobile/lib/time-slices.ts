import type { Unsubscribe } from '@/services/types';

/** Leaves half of a 60 Hz frame for rendering and touches. */
const SLICE_MS = 8;

/** A task with fewer steps always finishes in its first slice, however slow the device. */
const STEPS_PER_CLOCK_CHECK = 20;

/** A long computation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result>;

/** Runs the first slice of `task` synchronously and the others in timers, until it is cancelled. */
export function runInSlices<Result>(
    task: Task<Result>,
    onResult?: (result: Result) => void
): Unsubscribe {
    let timerId: ReturnType<typeof setTimeout> | undefined;
    function runSlice(): void {
        const deadline = performance.now() + SLICE_MS;
        do {
            for (let stepIndex = 0; stepIndex < STEPS_PER_CLOCK_CHECK; stepIndex += 1) {
                const step = task.next();
                if (!step.done) continue;
                onResult?.(step.value);
                return;
            }
        } while (performance.now() < deadline);
        timerId = setTimeout(runSlice, 0);
    }
    runSlice();
    return () => clearTimeout(timerId);
}

export function runToCompletion<Result>(task: Task<Result>): Result {
    let step = task.next();
    while (!step.done) step = task.next();
    return step.value;
}
