import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { itemImages } from '../src/database/schema';
import { parseMediaId } from '../src/features/media/service';
import {
    createFileForm,
    createJpeg,
    createSeries,
    createUpload,
    createUser,
    type TestUser,
} from './factories';
import type { Operation } from './operations';
import { publishComment, publishPost } from './post-factories';
import type { TestServer } from './test-server';

const MULTIPART_PATHS = ['/media', '/identify'];

type Values = Record<string, unknown>;

/** The values of a request's path parameters, query parameters, headers and JSON body. */
export type RequestParts = { params: Values; query: Values; headers: Values; body?: unknown };

export type Fixtures = {
    /** An existing id for each first segment of a path; `users` is the default. */
    ids: Record<string, string | undefined>;
    /** A valid value for each name of a parameter or field. */
    values: Values;
    photo: Buffer;
};

/** Creates what `caller` needs to make a valid request to any route. `author` owns the content. */
export async function createFixtures(
    server: TestServer,
    caller: TestUser,
    author = caller
): Promise<Fixtures> {
    // No indexer runs here, so an earlier test's item image would cause `identify_not_ready`.
    await server.database.delete(itemImages);
    const { id: seriesId, brandId, items } = await createSeries(server);
    const itemIds = items.map(({ id }) => id);
    const otherUser = await createUser(server, { showsTradeList: true });
    const photo = await createJpeg();
    const imageUrl = await createUpload(server, caller, photo);
    const post = await publishPost(server, author);
    const comment = await publishComment(server, author, post);
    await server.request('POST', '/auth/code', { body: { email: caller.email } });

    const name = randomUUID().slice(0, 8);
    const ownership = { status: 'owned', quantity: 2, note: 'Note', updatedAt: post.createdAt };
    const item = { name, isSecret: false, rarityText: '1/12', imageUrls: [imageUrl] };
    const ids = {
        users: otherUser.id,
        brands: brandId,
        series: seriesId,
        items: itemIds[0],
        ownership: itemIds[0],
        posts: post.id,
        comments: comment.id,
        media: parseMediaId(imageUrl),
    };
    const values = {
        ...ownership,
        ...item,
        email: caller.email,
        code: server.sentMails.findLast(({ to }) => to === caller.email)?.text.match(/\d{6}/)?.[0],
        handle: name,
        displayName: name,
        avatarUrl: imageUrl,
        text: 'Text',
        photoUrls: [imageUrl],
        size: 'large',
        targetType: 'post',
        targetId: post.id,
        reason: 'spam',
        brandId,
        seriesId,
        itemIds,
        targetItemId: itemIds[1],
        items: [item],
        changes: [{ ...ownership, itemId: itemIds[0] }],
    };
    return { ids, values, photo };
}

export function createValidParts(
    { path, queryNames, bodyNames }: Operation,
    { ids, values, photo }: Fixtures
): RequestParts {
    const pickValues = (names: string[], fallback?: string): Values =>
        Object.fromEntries(names.map((name) => [name, values[name] ?? fallback]));
    const [, firstSegment = ''] = path.split('/');
    const jsonBody = bodyNames.length > 0 ? pickValues(bodyNames) : undefined;
    return {
        params: pickValues(path.match(/(?<={)\w+/g) ?? [], ids[firstSegment] ?? ids.users),
        query: pickValues(queryNames),
        headers: { 'idempotency-key': randomUUID() },
        body: MULTIPART_PATHS.includes(path) ? createFileForm(photo) : jsonBody,
    };
}

function formatValue(value: unknown): string {
    return typeof value === 'string' ? value : `${JSON.stringify(value)}`;
}

/** The round trip through UTF-8 replaces lone surrogates, which a URL cannot hold. */
function encodeValue(value: unknown): string {
    return encodeURIComponent(Buffer.from(formatValue(value)).toString());
}

/** Converts `parts` to the options of `app.inject`, with the bearer token of `caller`. */
export function buildRequest(
    { method, path }: Operation,
    { params, query, headers, body }: RequestParts,
    caller?: { token: string }
): InjectOptions {
    const pathname = path.replace(/{(\w+)}/g, (_match, name) => encodeValue(params[name]));
    const queryString = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeValue(value)}`)
        .join('&');
    const isJson = body !== undefined && !(body instanceof FormData);
    return {
        method: method as InjectOptions['method'],
        url: `${pathname}?${queryString}`,
        headers: {
            ...(caller && { authorization: `Bearer ${caller.token}` }),
            ...(isJson && { 'content-type': 'application/json' }),
            ...Object.fromEntries(
                Object.entries(headers).map(([name, value]) => [name, formatValue(value)])
            ),
        },
        payload: isJson ? JSON.stringify(body) : body,
    };
}
