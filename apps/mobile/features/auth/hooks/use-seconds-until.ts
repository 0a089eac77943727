import { useEffect, useState } from 'react';

const TICK_MS = 250;

function computeSecondsUntil(deadlineMs: number): number {
    return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Counts down by the wall clock, because timers pause while the user is in their mail app. */
export function useSecondsUntil(deadlineMs: number): number {
    const [seconds, setSeconds] = useState(() => computeSecondsUntil(deadlineMs));
    useEffect(() => {
        setSeconds(computeSecondsUntil(deadlineMs));
        const timer = setInterval(() => setSeconds(computeSecondsUntil(deadlineMs)), TICK_MS);
        return () => clearInterval(timer);
    }, [deadlineMs]);
    return seconds;
}
