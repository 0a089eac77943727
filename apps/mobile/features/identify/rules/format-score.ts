/** Rounds down, so that a score below the confidence threshold never reads as reaching it. */
export function formatScore(score: number): string {
    // 0.57 * 100 is 56.99999999999999 in floating point.
    const percent = Math.floor(score * 100 + 1e-9);
    return percent < 1 ? '<1%' : `${Math.min(percent, 99)}%`;
}
