export const POSTER_LAYOUTS = ['single', 'grid', 'shelf'] as const;
export type PosterLayoutName = (typeof POSTER_LAYOUTS)[number];

export const POSTER_SIZES = ['post', 'story', 'square'] as const;
export type PosterSizeName = (typeof POSTER_SIZES)[number];

export const POSTER_BACKGROUNDS = [
    'pink',
    'cream',
    'lemon',
    'mint',
    'sky',
    'lilac',
    'midnight',
    'black',
] as const;
export type PosterBackground = (typeof POSTER_BACKGROUNDS)[number];

/** Where the builder gets its pieces. */
export type PosterSource =
    | { kind: 'items' | 'wanted' | 'owned' | 'missing'; itemIds: string[] }
    | { kind: 'series'; seriesId: string }
    | { kind: 'trade' }
    | { kind: 'saved'; posterId: string };

export type PosterKind = Exclude<PosterSource['kind'], 'saved'>;

/** Every choice made in the builder. */
export type PosterDraft = {
    kind: PosterKind;
    itemIds: string[];
    layout: PosterLayoutName;
    size: PosterSizeName;
    background: PosterBackground;
    title: string;
    showHandle: boolean;
    showProgress: boolean;
};

export type SavedPoster = PosterDraft & {
    id: string;
    /** Relative to the document directory; see `Files`. */
    filePath: string;
    /** Epoch milliseconds. */
    generatedAt: number;
};

/** The single layout holds exactly one piece; any other count falls back to the grid. */
export function resolveLayoutName(layout: PosterLayoutName, pieceCount: number): PosterLayoutName {
    return layout === 'single' && pieceCount !== 1 ? 'grid' : layout;
}
