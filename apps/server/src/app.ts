import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import {
    serializerCompiler,
    validatorCompiler,
    type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { registerMediaRoutes } from './features/media/routes';
import { registerAccessControl } from './http/access';
import { handleError, handleUnknownRoute } from './http/errors';
import { registerHealthRoute } from './http/health';
import { createLoggerOptions } from './http/logger';
import { registerRateLimits } from './http/rate-limit';
import type { App } from './http/types';

const REQUEST_TIMEOUT_MS = 120_000;

export async function buildApp(dependencies: Dependencies): Promise<App> {
    const app = Fastify({
        logger: createLoggerOptions(dependencies),
        trustProxy: dependencies.settings.trustedProxies ?? false,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: handleError,
        return503OnClosing: false,
    }).withTypeProvider<ZodTypeProvider>();

    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(handleUnknownRoute);
    await app.register(helmet);
    await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
    await app.register(multipart);
    registerAccessControl(app, dependencies);
    registerRateLimits(app, dependencies);

    registerHealthRoute(app, dependencies);
    registerMediaRoutes(app, dependencies);

    return app;
}
