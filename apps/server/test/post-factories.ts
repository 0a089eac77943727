import type { Comment, Post, PostWrite } from '@boxling/contract';
import { expect } from 'vitest';
import { createUpload, type TestUser } from './factories';
import type { TestServer } from './test-server';

/** Publishes a post through the API, with one new photo unless `fields` has `photoUrls`. */
export async function publishPost(
    server: TestServer,
    author: TestUser,
    fields: Partial<PostWrite> = {}
): Promise<Post> {
    const photoUrls = fields.photoUrls ?? [await createUpload(server, author)];
    const body = { text: 'New find', itemIds: [], ...fields, photoUrls };
    const response = await server.request('POST', '/posts', { as: author, body });
    expect(response.statusCode).toBe(201);
    return response.json();
}

export async function publishComment(
    server: TestServer,
    author: TestUser,
    post: { id: string },
    text = 'Nice find'
): Promise<Comment> {
    const url = `/posts/${post.id}/comments`;
    const response = await server.request('POST', url, { as: author, body: { text } });
    expect(response.statusCode).toBe(201);
    return response.json();
}
