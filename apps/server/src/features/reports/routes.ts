import { reportSchema, reportWriteSchema } from '@boxling/contract';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { createReport } from './service';

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
    app.post(
        '/reports',
        {
            config: { access: 'signedIn', rateLimit: { max: 30, windowSeconds: 3600 } },
            schema: {
                summary: 'Report a post or comment to the moderators',
                body: reportWriteSchema,
                response: { 201: reportSchema },
            },
        },
        async (request, reply) => {
            const reporterId = getSignedInUser(request).id;
            const report = await createReport(dependencies, { ...request.body, reporterId });
            return reply.status(201).send(report);
        }
    );
}
