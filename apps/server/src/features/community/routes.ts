import { type Community, communitySchema } from '@boxling/contract';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';

export function registerCommunityRoutes(app: App, { settings }: Dependencies): void {
    app.get(
        '/community',
        {
            config: { access: 'anonymous' },
            schema: {
                summary: "Get the operator's contact address",
                response: { 200: communitySchema },
            },
        },
        async (): Promise<Community> => ({ contactEmail: settings.contactEmail ?? null })
    );
}
