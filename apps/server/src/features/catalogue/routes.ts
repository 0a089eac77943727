import {
    brandSchema,
    catalogueChangePageSchema,
    catalogueIdSchema,
    createPageSchema,
    cursorQuerySchema,
    itemSchema,
    seriesSchema,
} from '@boxling/contract';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { brands, items, series } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { listCatalogueChanges } from './list-changes';
import { findBrands, findItems, findSeries, getBrand, getItem, getSeries } from './repository';

const config = { access: 'anonymous' } as const;
const params = z.object({ id: catalogueIdSchema });
const compareNames = new Intl.Collator('en', { numeric: true }).compare;

function registerListRoutes(app: App, dependencies: Dependencies): void {
    app.get(
        '/brands',
        {
            config,
            schema: { summary: 'List brands', response: { 200: createPageSchema(brandSchema) } },
        },
        async () => {
            const data = await findBrands(dependencies, not(brands.isArchived));
            data.sort((left, right) => compareNames(left.sortName, right.sortName));
            return { data, nextCursor: null };
        }
    );

    app.get(
        '/brands/:id/series',
        {
            config,
            schema: {
                summary: 'List the series of a brand',
                params,
                response: { 200: createPageSchema(seriesSchema) },
            },
        },
        async ({ params: { id } }) => {
            const data = await findSeries(
                dependencies,
                and(eq(series.brandId, id), not(series.isArchived))
            );
            // An unknown parent is `not_found`, not an empty list.
            if (data.length === 0) await getBrand(dependencies, id);
            data.sort((left, right) => compareNames(left.name, right.name));
            return { data, nextCursor: null };
        }
    );

    app.get(
        '/series/:id/items',
        {
            config,
            schema: {
                summary: 'List the items of a series',
                params,
                response: { 200: createPageSchema(itemSchema) },
            },
        },
        async ({ params: { id } }) => {
            const data = await findItems(
                dependencies,
                and(eq(items.seriesId, id), not(items.isArchived))
            );
            if (data.length === 0) await getSeries(dependencies, id);
            return { data, nextCursor: null };
        }
    );
}

export function registerCatalogueRoutes(app: App, dependencies: Dependencies): void {
    registerListRoutes(app, dependencies);

    app.get(
        '/brands/:id',
        { config, schema: { summary: 'Get a brand', params, response: { 200: brandSchema } } },
        (request) => getBrand(dependencies, request.params.id)
    );

    app.get(
        '/series/:id',
        { config, schema: { summary: 'Get a series', params, response: { 200: seriesSchema } } },
        (request) => getSeries(dependencies, request.params.id)
    );

    app.get(
        '/items/:id',
        { config, schema: { summary: 'Get an item', params, response: { 200: itemSchema } } },
        (request) => getItem(dependencies, request.params.id)
    );

    app.get(
        '/catalogue/changes',
        {
            config,
            schema: {
                summary: 'List what changed in the catalogue after a cursor',
                querystring: cursorQuerySchema,
                response: { 200: catalogueChangePageSchema },
            },
        },
        ({ query }) => listCatalogueChanges(dependencies, query.cursor)
    );
}
