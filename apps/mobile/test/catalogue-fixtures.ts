import type { Brand, CatalogueChange, Item, Series } from '@boxling/contract';
import {
    applyCatalogueChanges,
    type Catalogue,
    EMPTY_CATALOGUE,
} from '@/features/catalogue/rules/catalogue';
import {
    applyOwnershipChange,
    type OwnershipRecord,
    type RecordSnapshot,
    UNTRACKED,
} from '@/features/ownership/rules/ownership';
import { ImmutableMap } from '@/lib/immutable-map';

export type SeriesFixture = { series: Series; items: Item[] };

export function createBrand(fields: Partial<Brand> = {}): Brand {
    const name = fields.name ?? 'Glubbo';
    return {
        id: 'br_1',
        name,
        logoUrl: null,
        sortName: name,
        seriesCount: 1,
        isArchived: false,
        ...fields,
    };
}

export function createSeries(fields: Partial<Series> = {}): Series {
    return {
        id: 'se_1',
        brandId: 'br_1',
        name: 'Deep Sea',
        coverUrl: null,
        tintColor: null,
        releaseYear: null,
        itemCount: 0,
        secretCount: 0,
        isArchived: false,
        ...fields,
    };
}

export function createItem(fields: Partial<Item> = {}): Item {
    const id = fields.id ?? 'it_1';
    return {
        id,
        seriesId: 'se_1',
        name: 'Moon Jelly',
        imageUrls: [],
        hasTransparentImage: false,
        isSecret: false,
        rarityText: null,
        embeddingId: id,
        position: 0,
        isArchived: false,
        ...fields,
    };
}

/** Creates series `se_<seriesNumber>` whose item ids count up from `it_<seriesNumber>01`. */
export function createSeriesFixture(
    seriesNumber: number,
    itemFields: Partial<Item>[],
    seriesFields: Partial<Series> = {}
): SeriesFixture {
    const seriesId = `se_${seriesNumber}`;
    const items = itemFields.map((fields, position) => {
        const id = `it_${seriesNumber * 100 + position + 1}`;
        return createItem({ id, seriesId, name: `Figure ${position + 1}`, position, ...fields });
    });
    const listedItems = items.filter((item) => !item.isArchived);
    const secretCount = listedItems.filter((item) => item.isSecret).length;
    const itemCount = listedItems.length - secretCount;
    return {
        series: createSeries({ id: seriesId, itemCount, secretCount, ...seriesFields }),
        items,
    };
}

/** Returns the item fields of `regularCount` regular items followed by `secretCount` secrets. */
export function createLineUp(regularCount: number, secretCount = 0): Partial<Item>[] {
    return Array.from({ length: regularCount + secretCount }, (_, index) =>
        index < regularCount ? {} : { isSecret: true, rarityText: '1/144' }
    );
}

export function createChanges(
    fixtures: SeriesFixture[],
    brands: Brand[] = [createBrand()]
): CatalogueChange[] {
    return [
        ...brands.map((brand): CatalogueChange => ({ type: 'brand', brand })),
        ...fixtures.map(({ series }): CatalogueChange => ({ type: 'series', series })),
        ...fixtures.flatMap(({ items }) =>
            items.map((item): CatalogueChange => ({ type: 'item', item }))
        ),
    ];
}

export function createCatalogue(fixtures: SeriesFixture[], brands?: Brand[]): Catalogue {
    return applyCatalogueChanges(EMPTY_CATALOGUE, createChanges(fixtures, brands));
}

/** Creates synced records. An item id alone stands for one owned copy. */
export function createRecords(
    entries: (string | (Partial<OwnershipRecord> & { itemId: string }))[]
): RecordSnapshot {
    const records = entries.map((entry): OwnershipRecord => {
        const fields = typeof entry === 'string' ? { itemId: entry } : entry;
        const value = applyOwnershipChange(UNTRACKED, { status: 'owned', ...fields });
        return { updatedAt: 1, syncState: 'synced', attempts: 0, ...fields, ...value };
    });
    return new ImmutableMap<OwnershipRecord>().applyUpdates(
        records.map((record) => [record.itemId, record])
    );
}
