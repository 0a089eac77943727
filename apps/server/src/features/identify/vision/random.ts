import seedrandom from 'seedrandom';

export type Random = {
    drawNumber(min: number, max: number): number;
    /** Both bounds are inclusive. */
    drawInteger(min: number, max: number): number;
    drawBoolean(probability: number): boolean;
};

export function createRandom(seed: string): Random {
    const drawFraction = seedrandom(seed);
    const drawNumber = (min: number, max: number): number => min + (max - min) * drawFraction();
    return {
        drawNumber,
        drawInteger: (min: number, max: number): number => Math.floor(drawNumber(min, max + 1)),
        drawBoolean: (probability: number): boolean => drawFraction() < probability,
    };
}
