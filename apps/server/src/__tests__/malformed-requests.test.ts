import { errorBodySchema } from '@boxling/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeries, createUpload, createUser } from '../../test/factories';
import { listOperations } from '../../test/operations';
import { publishPost } from '../../test/post-factories';
import { createTestServer } from '../../test/test-server';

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
        '9'.repeat(30),
        'x'.repeat(5000),
        '㍿'.repeat(200),
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:59:59-23:59'
    ),
    fc.string({ unit: 'binary' })
);
const malformedValue = fc.oneof(
    malformedText,
    fc.array(malformedText, { maxLength: 2 }),
    fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 1e308),
    fc.jsonValue({ maxDepth: 2 })
);

/** Creates existing ids and a valid value for each field, so that requests get past validation. */
async function createValidInputs(user) {
    const series = await createSeries(server);
    const post = await publishPost(server, user);
    const itemIds = series.items.map(({ id }) => id);
    const ownership = { status: 'owned', quantity: 1, note: '', updatedAt: post.createdAt };
    const ids = {
        brands: series.brandId,
        series: series.id,
        items: itemIds[0],
        ownership: itemIds[0],
        posts: post.id,
    };
    const fields = {
        ...ownership,
        email: user.email,
        code: '123456',
        name: 'Name',
        text: 'Text',
        reason: 'spam',
        targetType: 'post',
        targetId: post.id,
        brandId: series.brandId,
        seriesId: series.id,
        itemIds,
        photoUrls: [await createUpload(server, user)],
    };
    return { ids, fields };
}

/** Generates requests in which one path parameter, query parameter or field is malformed. */
function createRequestArbitrary({ path, queryNames, bodyNames }, id, fields) {
    const createUrl = (value) => path.replace(/{\w+}/g, encodeURIComponent(value.toWellFormed()));
    const url = createUrl(id);
    const body =
        bodyNames.length > 0
            ? Object.fromEntries(bodyNames.map((name) => [name, fields[name]]))
            : undefined;
    return fc.oneof(
        malformedText.map((text) => ({ url: createUrl(text), body })),
        ...queryNames.map((name) =>
            malformedText.map((text) => ({
                url: `${url}?${new URLSearchParams({ [name]: text })}`,
                body,
            }))
        ),
        ...bodyNames.map((name) =>
            malformedValue.map((value) => ({ url, body: { ...body, [name]: value } }))
        )
    );
}

function expectNoServerError(response) {
    expect(response.statusCode).toBeLessThan(500);
    if (response.statusCode >= 400) errorBodySchema.strict().parse(response.json());
}

test.each(operations)('$method $path survives malformed values', async (operation) => {
    const user = await createUser(server, { role: 'moderator' });
    const { ids, fields } = await createValidInputs(user);
    const id = ids[operation.path.split('/')[1]] ?? user.id;

    await fc.assert(
        fc.asyncProperty(createRequestArbitrary(operation, id, fields), async ({ url, body }) => {
            expectNoServerError(await server.request(operation.method, url, { as: user, body }));
        }),
        { seed: 7, numRuns: 30 * (1 + operation.queryNames.length + operation.bodyNames.length) }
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
