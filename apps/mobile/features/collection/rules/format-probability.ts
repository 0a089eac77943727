/** Formats whole percent, without rounding a possibility to 0% or an uncertainty to 100%. */
export function formatProbability(probability: number): string {
    const percent = Math.round(probability * 100);
    if (percent === 0 && probability > 0) return '<1%';
    if (percent === 100 && probability < 1) return '>99%';
    return `${percent}%`;
}
