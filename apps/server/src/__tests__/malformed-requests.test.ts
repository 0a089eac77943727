import { errorBodySchema } from '@boxling/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createUser } from '../../test/factories';
import { listOperations } from '../../test/operations';
import { createTestServer } from '../../test/test-server';
import { buildRequest, createFixtures, createValidParts } from '../../test/valid-requests';

const RUNS_PER_VALUE = 15;

const server = await createTestServer();
const operations = await listOperations(server);

const malformedText = fc.oneof(
    fc.constantFrom(
        '',
        ' ',
        'a\0b',
        '\uD800',
        '%',
        '_\\',
        "'",
        '-1',
        '1e99',
        '9'.repeat(15),
        '9'.repeat(30),
        'it_0',
        '00000000-0000-0000-0000-000000000000',
        '9999999999999_00000000-0000-0000-0000-000000000000',
        'http://boxling.test/media/00000000-0000-0000-0000-000000000000/large.webp',
        'x'.repeat(5000),
        '㍿'.repeat(200),
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:59:59-23:59'
    ),
    fc.string({ unit: 'binary' })
);
const malformedValue = fc.oneof(
    { arbitrary: malformedText, weight: 4 },
    fc.array(malformedText, { maxLength: 2 }),
    fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 1e308),
    fc.jsonValue({ maxDepth: 2 })
);

/** Lists the key path of every value in `value`, at any depth. */
function listKeyPaths(value) {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
    ]);
}

function replaceValue(value, [key, ...keyPath], replacement) {
    if (key === undefined) return replacement;
    const copy = Array.isArray(value) ? [...value] : { ...value };
    return Object.assign(copy, { [key]: replaceValue(value[key], keyPath, replacement) });
}

function expectNoServerError(response) {
    expect(response.statusCode).toBeLessThan(500);
    if (response.statusCode >= 400) errorBodySchema.strict().parse(response.json());
}

// One value of a valid request is replaced at a time, so that the rest of it passes validation.
test.each(operations)('$method $path survives malformed values', async (operation) => {
    const user = await createUser(server, { role: 'moderator' });
    const parts = createValidParts(operation, await createFixtures(server, user));
    parts.headers.authorization = `Bearer ${user.token}`;
    const keyPaths = listKeyPaths(parts).filter(
        ([part, name]) => name !== undefined || (part === 'body' && parts.body)
    );

    await fc.assert(
        fc.asyncProperty(fc.constantFrom(...keyPaths), malformedValue, async (keyPath, value) => {
            const request = buildRequest(operation, replaceValue(parts, keyPath, value));
            expectNoServerError(await server.app.inject(request));
        }),
        { seed: 7, numRuns: RUNS_PER_VALUE * keyPaths.length }
    );
});

test.each([
    ['application/json', '{"truncated":'],
    ['application/json', 'null'],
    ['application/json', `"${'x'.repeat(3_000_000)}"`],
    ['application/xml', '<a/>'],
    ['text/plain', 'text'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b--'],
    [
        'multipart/form-data; boundary=b',
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
    ],
])('every write survives a malformed %s body (%#)', async (contentType, body) => {
    for (const { method, path } of operations.filter((operation) => operation.method !== 'GET')) {
        const user = await createUser(server, { role: 'moderator' });
        const options = { as: user, body, headers: { 'content-type': contentType } };

        expectNoServerError(await server.request(method, path.replace(/{\w+}/g, user.id), options));
    }
});

test.each(['/unknown', '/items/%E0%A4%A'])('GET %s answers an error body', async (url) => {
    expect(errorBodySchema.safeParse((await server.request('GET', url)).json()).success).toBe(true);
});
