import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from './errors';
import type { App } from './types';

export function registerHealthRoute(app: App, { database }: Dependencies): void {
    app.get(
        '/health',
        {
            config: { access: 'anonymous' },
            logLevel: 'warn',
            schema: {
                summary: 'Check that the database is reachable',
                response: { 200: z.object({ status: z.string() }) },
            },
        },
        async () => {
            await database.execute(sql`select 1`).catch((cause: unknown) => {
                throw new ApiError('service_unavailable', 'the database is unreachable', { cause });
            });
            return { status: 'ok' };
        }
    );
}
