import type { OwnershipWrite } from '@boxling/contract';

type Exceptions = Record<string, Partial<OwnershipWrite>>;

const WANTED = { status: 'wanted', quantity: 0 } as const;
const UNOWNED = { status: 'none', quantity: 0 } as const;

/** The collector owns one copy of each item of these series, apart from the listed exceptions. */
export const SAMPLE_COLLECTION: Record<string, Exceptions> = {
    'Deep Sea': {
        'Moon Jelly': { quantity: 3 },
        'Shark Snack': WANTED,
        'Coral Crown': WANTED,
        'Abyss Glow': UNOWNED,
    },
    'Little Bakery': {
        'Butter Toast': { quantity: 2, note: 'Second one is still in its bag' },
        'Sprinkle Donut': WANTED,
        'Caramel Pudding': UNOWNED,
        'Violet Macaron': UNOWNED,
        'Cherry Cupcake': WANTED,
        'Head Baker': UNOWNED,
        'Golden Gateau': UNOWNED,
    },
    'Snow Day': {},
};
