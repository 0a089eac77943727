import {
    brandInputSchema,
    brandSchema,
    brandUpdateSchema,
    catalogueIdSchema,
    deletionResultSchema,
    seriesInputSchema,
    seriesSchema,
    seriesUpdateSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { getBrand, getSeries } from '../catalogue/repository';
import { deleteBrand, deleteSeries } from './delete-entries';
import { createBrand, createSeries, updateBrand, updateSeries } from './edit-parents';

const config = { access: 'moderator' } as const;
const params = z.object({ id: catalogueIdSchema });

export function registerBrandEditRoutes(app: App, dependencies: Dependencies): void {
    app.post(
        '/brands',
        {
            config,
            schema: {
                summary: 'Create a brand',
                body: brandInputSchema,
                response: { 201: brandSchema },
            },
        },
        async (request, reply) => {
            const id = await createBrand(dependencies, getSignedInUser(request).id, request.body);
            return reply.status(201).send(await getBrand(dependencies, id));
        }
    );

    app.put(
        '/brands/:id',
        {
            config,
            schema: {
                summary: 'Replace every field of a brand',
                params,
                body: brandInputSchema,
                response: { 200: brandSchema },
            },
        },
        async (request) => {
            const { id } = request.params;
            await updateBrand(dependencies, getSignedInUser(request).id, id, request.body);
            return getBrand(dependencies, id);
        }
    );

    app.patch(
        '/brands/:id',
        {
            config,
            schema: {
                summary: 'Edit a brand',
                params,
                body: brandUpdateSchema,
                response: { 200: brandSchema },
            },
        },
        async (request) => {
            const { id } = request.params;
            await updateBrand(dependencies, getSignedInUser(request).id, id, request.body);
            return getBrand(dependencies, id);
        }
    );

    app.delete(
        '/brands/:id',
        {
            config,
            schema: {
                summary: 'Archive a brand with its series',
                params,
                response: { 200: deletionResultSchema },
            },
        },
        (request) => deleteBrand(dependencies.database, request.params.id)
    );
}

export function registerSeriesEditRoutes(app: App, dependencies: Dependencies): void {
    app.post(
        '/series',
        {
            config,
            schema: {
                summary: 'Create a series',
                body: seriesInputSchema,
                response: { 201: seriesSchema },
            },
        },
        async (request, reply) => {
            const id = await createSeries(dependencies, getSignedInUser(request).id, request.body);
            return reply.status(201).send(await getSeries(dependencies, id));
        }
    );

    app.put(
        '/series/:id',
        {
            config,
            schema: {
                summary: 'Replace every field of a series',
                params,
                body: seriesInputSchema,
                response: { 200: seriesSchema },
            },
        },
        async (request) => {
            const { id } = request.params;
            await updateSeries(dependencies, getSignedInUser(request).id, id, request.body);
            return getSeries(dependencies, id);
        }
    );

    app.patch(
        '/series/:id',
        {
            config,
            schema: {
                summary: 'Edit or move a series',
                params,
                body: seriesUpdateSchema,
                response: { 200: seriesSchema },
            },
        },
        async (request) => {
            const { id } = request.params;
            await updateSeries(dependencies, getSignedInUser(request).id, id, request.body);
            return getSeries(dependencies, id);
        }
    );

    app.delete(
        '/series/:id',
        {
            config,
            schema: {
                summary: 'Archive a series with its items',
                params,
                response: { 200: deletionResultSchema },
            },
        },
        (request) => deleteSeries(dependencies.database, request.params.id)
    );
}
