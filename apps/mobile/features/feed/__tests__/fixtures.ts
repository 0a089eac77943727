import type { Author, Comment, Post } from '@boxling/contract';

export const AUTHOR: Author = {
    id: '00000000-0000-4000-8000-000000000002',
    handle: 'tide_pool',
    displayName: 'Tide Pool',
    avatarUrl: null,
};

export const POST: Post = {
    id: '00000000-0000-4000-8000-000000000010',
    authorId: AUTHOR.id,
    author: AUTHOR,
    text: 'Three boxes, no doubles.',
    photoUrls: ['http://boxling.test/media/1/large.webp'],
    photoSizes: [{ width: 1200, height: 1600 }],
    itemIds: [],
    tags: [],
    commentCount: 0,
    createdAt: '2026-01-10T12:00:00.000Z',
    deleted: false,
};

export const COMMENT: Comment = {
    id: '00000000-0000-4000-8000-000000000020',
    postId: POST.id,
    authorId: AUTHOR.id,
    author: AUTHOR,
    text: 'Nice find',
    createdAt: '2026-01-10T13:00:00.000Z',
    deleted: false,
};
