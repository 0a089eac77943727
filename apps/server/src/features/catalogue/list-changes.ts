import type { CatalogueChange, CatalogueChangePage } from '@boxling/contract';
import { gt, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/conditions';
import { definePreparedQuery } from '../../database/prepared-query';
import { brands, catalogueChanges, items, series } from '../../database/schema';
import { createSyncCursors, resolveSyncCursor } from '../../database/sync-cursor';
import type { Dependencies } from '../../dependencies';
import {
    type CatalogueSource,
    defineBrandQuery,
    defineItemQuery,
    defineSeriesQuery,
} from './entry-queries';

export const CHANGE_PAGE_SIZE = 500;

const IDS = sql.placeholder('ids');
const selectBrands = defineBrandQuery('brands_by_ids', isAnyOf(brands.id, IDS));
const selectSeries = defineSeriesQuery('series_by_ids', isAnyOf(series.id, IDS));
const selectItems = defineItemQuery('items_by_ids', isAnyOf(items.id, IDS));

const selectChanges = definePreparedQuery('catalogue_changes', (executor) =>
    executor
        .select()
        .from(catalogueChanges)
        .where(gt(catalogueChanges.version, sql.placeholder('version')))
        .orderBy(catalogueChanges.version)
        .limit(CHANGE_PAGE_SIZE)
);

type ChangeRow = typeof catalogueChanges.$inferSelect;

async function findCurrentStates(
    source: CatalogueSource,
    rows: ChangeRow[]
): Promise<Map<string, CatalogueChange>> {
    const states = new Map<string, CatalogueChange>();
    if (rows.length === 0) return states;
    const listIds = (entity: ChangeRow['entity']): string[] =>
        rows.filter((row) => row.entity === entity).map(({ entityId }) => entityId);
    const [foundBrands, foundSeries, foundItems] = await Promise.all([
        selectBrands(source, { ids: listIds('brand') }),
        selectSeries(source, { ids: listIds('series') }),
        selectItems(source, { ids: listIds('item') }),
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
    const rows = await selectChanges(database, { version: start.version });
    const states = await findCurrentStates(dependencies, rows);
    return {
        data: rows.map(
            ({ entity, entityId }) =>
                states.get(entityId) ?? { type: 'removal', entity, id: entityId }
        ),
        ...createSyncCursors(start, rows, CHANGE_PAGE_SIZE),
        isReset: start.isReset,
    };
}
