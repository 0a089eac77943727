import {
    createPageSchema,
    cursorQuerySchema,
    reportCountSchema,
    reportGroupSchema,
    reportTargetSchema,
    userSchema,
    uuidSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { registerItemEditRoutes, registerItemListEditRoutes } from './item-routes';
import { registerBrandEditRoutes, registerSeriesEditRoutes } from './parent-routes';
import { countReportedTargets, dismissReports, listReportGroups } from './report-queue';
import { listSuspendedUsers, setPostingSuspended } from './suspensions';

const config = { access: 'moderator' } as const;

function registerReportQueueRoutes(app: App, dependencies: Dependencies): void {
    app.get(
        '/reports',
        {
            config,
            schema: {
                summary: 'List open reports, grouped by post or comment',
                querystring: cursorQuerySchema,
                response: { 200: createPageSchema(reportGroupSchema) },
            },
        },
        ({ query }) => listReportGroups(dependencies, query.cursor)
    );

    app.get(
        '/reports/count',
        {
            config,
            schema: {
                summary: 'Count the posts and comments with open reports',
                response: { 200: reportCountSchema },
            },
        },
        async () => ({ count: await countReportedTargets(dependencies.database) })
    );

    app.post(
        '/reports/dismiss',
        {
            config,
            schema: {
                summary: 'Resolve the reports of a post or comment, and keep it',
                body: reportTargetSchema,
            },
        },
        async ({ body }, reply) => {
            await dismissReports(dependencies.database, body);
            return reply.status(204).send();
        }
    );
}

function registerSuspensionRoutes(app: App, dependencies: Dependencies): void {
    const params = z.object({ userId: uuidSchema });

    app.get(
        '/suspensions',
        {
            config,
            schema: {
                summary: 'List the users who cannot post',
                response: { 200: createPageSchema(userSchema) },
            },
        },
        () => listSuspendedUsers(dependencies)
    );

    app.put(
        '/suspensions/:userId',
        { config, schema: { summary: 'Stop a user from posting and commenting', params } },
        async (request, reply) => {
            await setPostingSuspended(dependencies.database, request.params.userId, true);
            return reply.status(204).send();
        }
    );

    app.delete(
        '/suspensions/:userId',
        { config, schema: { summary: 'Let a user post and comment again', params } },
        async (request, reply) => {
            await setPostingSuspended(dependencies.database, request.params.userId, false);
            return reply.status(204).send();
        }
    );
}

export function registerModerationRoutes(app: App, dependencies: Dependencies): void {
    registerBrandEditRoutes(app, dependencies);
    registerSeriesEditRoutes(app, dependencies);
    registerItemListEditRoutes(app, dependencies);
    registerItemEditRoutes(app, dependencies);
    registerReportQueueRoutes(app, dependencies);
    registerSuspensionRoutes(app, dependencies);
}
