import type { Item } from '@boxling/contract';
import { i18n } from '@/lib/i18n';
import { createBrand, createItem, createSeries } from '@/test/catalogue-fixtures';
import { type ContentOptions, createPosterContent } from '../rules/content';
import type { PosterPiece } from '../rules/pieces';

export const t = i18n.getFixedT('en', 'poster');

export function createPiece(
    item: Partial<Item> = {},
    fields: Partial<PosterPiece> = {}
): PosterPiece {
    return {
        item: createItem(item),
        series: createSeries(),
        brand: createBrand(),
        isOwned: false,
        isWanted: false,
        spareCount: 0,
        ...fields,
    };
}

/** Creates pieces `it_0`, `it_1`, … whose images are `/0/large.webp`, `/1/large.webp`, … */
export function createPieces(count: number) {
    return Array.from({ length: count }, (_, index) =>
        createPiece({ id: `it_${index}`, imageUrls: [`/${index}/large.webp`] })
    );
}

export function createContent(options: Partial<ContentOptions>) {
    return createPosterContent(
        {
            kind: 'items',
            layout: 'grid',
            size: 'post',
            background: 'pink',
            pieces: [],
            handle: null,
            progress: null,
            ...options,
        },
        t
    );
}
