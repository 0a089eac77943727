import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runInSlices, type Task } from '../time-slices';

let currentTime = 0;

/** Each step takes one millisecond. */
function* countSteps(stepCount: number): Task<number> {
    for (let index = 0; index < stepCount; index += 1) {
        currentTime += 1;
        yield;
    }
    return stepCount;
}

beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    vi.spyOn(performance, 'now').mockImplementation(() => currentTime);
});

afterEach(() => {
    vi.restoreAllMocks();
    vi.useRealTimers();
});

test('a task of few steps finishes synchronously, even past the deadline', () => {
    const onResult = vi.fn();
    runInSlices(countSteps(15), onResult);
    expect(onResult.mock.calls).toEqual([[15]]);
});

test('a long task pauses at the deadline', () => {
    const onResult = vi.fn();
    runInSlices(countSteps(100), onResult);
    expect(onResult).not.toHaveBeenCalled();
});

test('a paused task finishes in later timers', () => {
    const onResult = vi.fn();
    runInSlices(countSteps(100), onResult);
    vi.runAllTimers();
    expect(onResult.mock.calls).toEqual([[100]]);
});

test('a cancelled task reports no result', () => {
    const onResult = vi.fn();
    const cancelTask = runInSlices(countSteps(100), onResult);
    cancelTask();
    vi.runAllTimers();
    expect(onResult).not.toHaveBeenCalled();
});
