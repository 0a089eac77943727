import compress, { type FastifyCompressOptions } from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { registerAccountDeletionRoutes } from './features/account-deletion/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerBlockRoutes } from './features/blocks/routes';
import { registerCatalogueRoutes } from './features/catalogue/routes';
import { registerCommentRoutes } from './features/comments/routes';
import { registerCommunityRoutes } from './features/community/routes';
import { registerFollowRoutes } from './features/follows/routes';
import { registerIdentifyRoutes } from './features/identify/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerModerationRoutes } from './features/moderation/routes';
import { registerOwnershipRoutes } from './features/ownership/routes';
import { registerPostListRoutes } from './features/posts/list-routes';
import { registerPostRoutes } from './features/posts/routes';
import { registerProfileRoutes } from './features/profiles/routes';
import { registerRealtime } from './features/realtime/hub';
import { registerReportRoutes } from './features/reports/routes';
import { registerAccessControl } from './http/access';
import { handleError, handleUnknownRoute } from './http/errors';
import { registerHeaderHook } from './http/headers';
import { registerHealthRoute } from './http/health';
import { createLoggerOptions, RequestLogController } from './http/logger';
import { registerOpenApi } from './http/openapi';
import { registerRateLimits } from './http/rate-limit';
import { compileSerializer } from './http/serializer';
import type { App } from './http/types';

const REQUEST_TIMEOUT_MS = 120_000;
/** A stream costs more than compressing a page of posts at once. */
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: 64 * 1024,
    zlibOptions: { level: 3 },
};

export async function buildApp(dependencies: Dependencies): Promise<App> {
    const app = Fastify({
        logger: createLoggerOptions(dependencies),
        logController: new RequestLogController(),
        trustProxy: dependencies.settings.trustedProxies ?? false,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: handleError,
        return503OnClosing: false,
    }).withTypeProvider<ZodTypeProvider>();

    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(compileSerializer);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(handleUnknownRoute);
    registerHeaderHook(app);
    await app.register(compress, COMPRESSION_OPTIONS);
    await app.register(multipart);
    registerAccessControl(app, dependencies);
    registerRateLimits(app, dependencies);
    registerRealtime(app, dependencies);

    await registerOpenApi(app, dependencies);
    registerHealthRoute(app, dependencies);
    registerAuthRoutes(app, dependencies);
    registerCatalogueRoutes(app, dependencies);
    registerOwnershipRoutes(app, dependencies);
    registerMediaRoutes(app, dependencies);
    registerIdentifyRoutes(app, dependencies);
    registerPostRoutes(app, dependencies);
    registerPostListRoutes(app, dependencies);
    registerCommentRoutes(app, dependencies);
    registerReportRoutes(app, dependencies);
    registerModerationRoutes(app, dependencies);
    registerCommunityRoutes(app, dependencies);
    registerProfileRoutes(app, dependencies);
    registerFollowRoutes(app, dependencies);
    registerBlockRoutes(app, dependencies);
    registerAccountDeletionRoutes(app, dependencies);

    return app;
}
