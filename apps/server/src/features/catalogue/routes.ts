import {
    brandSchema,
    catalogueChangePageSchema,
    catalogueIdSchema,
    createPageSchema,
    cursorQuerySchema,
    itemSchema,
    seriesSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { listCatalogueChanges } from './list-changes';
import {
    getBrand,
    getItem,
    getSeries,
    listBrandSeries,
    listBrands,
    listSeriesItems,
} from './repository';

const config = { access: 'anonymous' } as const;
const params = z.object({ id: catalogueIdSchema });

function registerListRoutes(app: App, dependencies: Dependencies): void {
    app.get(
        '/brands',
        {
            config,
            schema: { summary: 'List brands', response: { 200: createPageSchema(brandSchema) } },
        },
        () => listBrands(dependencies)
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
        (request) => listBrandSeries(dependencies, request.params.id)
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
        (request) => listSeriesItems(dependencies, request.params.id)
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
