import type { AccessLevel } from '../src/http/access';
import type { TestServer } from './test-server';

type OpenApiOperation = {
    'x-access': AccessLevel;
    summary?: string;
    parameters?: { in: string; name: string }[];
    requestBody?: { content: { 'application/json'?: { schema: { properties?: object } } } };
};

export type Operation = {
    method: string;
    /** Parameters are written `{name}`. */
    path: string;
    access: AccessLevel;
    summary: string | undefined;
    queryNames: string[];
    bodyNames: string[];
};

/** Lists every route from the server's OpenAPI document. */
export async function listOperations(server: TestServer): Promise<Operation[]> {
    const response = await server.request('GET', '/openapi.json');
    const paths: Record<string, Record<string, OpenApiOperation>> = response.json().paths;
    return Object.entries(paths).flatMap(([path, operations]) =>
        Object.entries(operations).map(
            ([method, { parameters = [], requestBody, ...operation }]) => ({
                method: method.toUpperCase(),
                path,
                access: operation['x-access'],
                summary: operation.summary,
                queryNames: parameters
                    .filter((entry) => entry.in === 'query')
                    .map(({ name }) => name),
                bodyNames: Object.keys(
                    requestBody?.content['application/json']?.schema.properties ?? {}
                ),
            })
        )
    );
}
