import { errorBodySchema } from '@boxling/contract';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import packageJson from '../../package.json';
import type { Dependencies } from '../dependencies';
import type { AccessLevel } from './access';
import type { App } from './types';

function getSecurity(access: AccessLevel | undefined): Record<string, string[]>[] {
    if (access === 'anonymous') return [];
    return access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }];
}

/** Adds the route's access level and the error body to its operation. */
const describeRoute: SwaggerTransform = (document) => {
    const access = document.route.config?.access;
    const schema = {
        ...document.schema,
        security: getSecurity(access),
        'x-access': access,
        response: Object.assign({ default: errorBodySchema }, document.schema?.response),
    };
    return jsonSchemaTransform({ ...document, schema });
};

/** Serves the OpenAPI document of the routes that are registered after this call. */
export async function registerOpenApi(app: App, { settings }: Dependencies): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Boxling API', version: packageJson.version },
            servers: [{ url: settings.publicUrl }],
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        },
        transform: describeRoute,
    });

    app.get(
        '/openapi.json',
        { config: { access: 'anonymous' }, schema: { summary: 'Get this document' } },
        async () => app.swagger()
    );
}
