import type { CatalogueChange, CatalogueChangePage } from '@boxling/contract';
import { gt } from 'drizzle-orm';
import { isAnyOf } from '../../database/conditions';
import { brands, catalogueChanges, items, series } from '../../database/schema';
import { createSyncCursors, resolveSyncCursor } from '../../database/sync-cursor';
import type { Dependencies } from '../../dependencies';
import { type CatalogueSource, findBrands, findItems, findSeries } from './repository';

const PAGE_SIZE = 1000;

async function findCurrentStates(
    source: CatalogueSource,
    ids: string[]
): Promise<Map<string, CatalogueChange>> {
    const states = new Map<string, CatalogueChange>();
    if (ids.length === 0) return states;
    const [foundBrands, foundSeries, foundItems] = await Promise.all([
        findBrands(source, isAnyOf(brands.id, ids)),
        findSeries(source, isAnyOf(series.id, ids)),
        findItems(source, isAnyOf(items.id, ids)),
    ]);
    for (const brand of foundBrands) states.set(brand.id, { type: 'brand', brand });
    for (const entry of foundSeries) states.set(entry.id, { type: 'series', series: entry });
    for (const item of foundItems) states.set(item.id, { type: 'item', item });
    return states;
}

/**
 * Lists the current state of each entry that changed after `cursor`. The cursor is scoped to the
 * public URL, because the image URLs that a phone has cached depend on it.
 */
export async function listCatalogueChanges(
    dependencies: Dependencies,
    cursor: string | undefined
): Promise<CatalogueChangePage> {
    const { database, settings } = dependencies;
    const start = await resolveSyncCursor(database, settings.publicUrl, cursor);
    const rows = await database
        .select()
        .from(catalogueChanges)
        .where(gt(catalogueChanges.version, start.version))
        .orderBy(catalogueChanges.version)
        .limit(PAGE_SIZE);
    const states = await findCurrentStates(
        dependencies,
        rows.map(({ entityId }) => entityId)
    );
    return {
        data: rows.map(
            ({ entity, entityId }) =>
                states.get(entityId) ?? { type: 'removal', entity, id: entityId }
        ),
        ...createSyncCursors(start, rows, PAGE_SIZE),
        isReset: start.isReset,
    };
}
