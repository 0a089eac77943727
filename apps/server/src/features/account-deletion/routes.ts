import { accountDeletionQuerySchema, userSchema } from '@boxling/contract';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { serializeUser } from '../auth/serialize-user';
import { deleteAccount } from './service';

export function registerAccountDeletionRoutes(app: App, dependencies: Dependencies): void {
    app.delete(
        '/me',
        {
            config: { access: 'signedIn' },
            schema: {
                summary: 'Delete the account',
                querystring: accountDeletionQuerySchema,
                response: { 200: userSchema },
            },
        },
        async (request) => {
            const user = getSignedInUser(request);
            await deleteAccount(dependencies, user, request.query);
            app.realtime.disconnectUser(user.id);
            return serializeUser(user, dependencies.mediaStorage);
        }
    );
}
