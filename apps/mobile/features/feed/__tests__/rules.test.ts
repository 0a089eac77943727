import { describe, expect, test } from 'vitest';
import { type Draft, findDraftErrors, hasDraftContent, mergeTags } from '../rules/draft';
import { collapsePlaceholders, orderComments } from '../rules/lists';
import { computePhotoFrame } from '../rules/photo-frame';

const EMPTY_DRAFT: Draft = { id: 'draft', text: '', photos: [], tags: [] };

const createPhoto = (id: string) => ({ id, uri: `file:///${id}.jpg` });
const createTag = (itemId: string) => ({ itemId, name: '', seriesName: '', imageUrl: null });
const createComment = (id: string, second: number) => ({
    id,
    createdAt: new Date(second * 1000).toISOString(),
});
const joinIds = (entries: { id: string }[]) => entries.map(({ id }) => id).join('');

describe('a draft', () => {
    test.each([
        [false, 'tags and white space', { text: ' \n', tags: [createTag('a')] }],
        [true, 'text', { text: 'Hello' }],
        [true, 'a photo', { photos: [createPhoto('a')] }],
    ])('hasDraftContent is %s with only %s', (expected, _description, fields) => {
        expect(hasDraftContent({ ...EMPTY_DRAFT, ...fields })).toBe(expected);
    });

    test('needs a photo', () => {
        expect(findDraftErrors(EMPTY_DRAFT)).toEqual(['noPhoto']);
    });

    test.each([
        [1000, []],
        [1001, ['textTooLong']],
    ])('with %i code points has the errors %j', (length, expectedErrors) => {
        const draft = { ...EMPTY_DRAFT, photos: [createPhoto('a')], text: '🎁'.repeat(length) };

        expect(findDraftErrors(draft)).toEqual(expectedErrors);
    });

    test('tags an item once', () => {
        expect(mergeTags([createTag('a')], [createTag('b'), createTag('a')])).toEqual([
            createTag('a'),
            createTag('b'),
        ]);
    });

    test('keeps its first 10 tags', () => {
        const tags = [...'abcdefghij'].map(createTag);

        expect(mergeTags(tags, [createTag('k')])).toEqual(tags);
    });
});

describe('orderComments', () => {
    test('lists once a comment that arrives by both response and socket', () => {
        expect(joinIds(orderComments([createComment('a', 1), createComment('a', 1)]))).toBe('a');
    });

    test('puts a live comment after the older ones of a later page', () => {
        const comments = [createComment('a', 1), createComment('c', 3), createComment('b', 2)];

        expect(joinIds(orderComments(comments))).toBe('abc');
    });
});

test('collapsePlaceholders keeps the first of each run of deleted posts', () => {
    const posts = [...'abcdef'].map((id) => ({ id, deleted: 'abde'.includes(id) }));

    expect(joinIds(collapsePlaceholders(posts))).toBe('acdf');
});

describe('computePhotoFrame', () => {
    const windowSize = { width: 390, height: 844 };

    test.each([
        [1, 1, 390, 'cover'],
        [4, 5, 488, 'cover'],
        [3, 4, 520, 'cover'],
        [9, 16, 520, 'contain'],
        [8, 1, 195, 'contain'],
    ])('shows a %i:%i photo %i high, fitted by %s', (width, height, expectedHeight, contentFit) => {
        expect(computePhotoFrame([{ width, height }], windowSize)).toEqual({
            height: expectedHeight,
            contentFit,
        });
    });

    test('does not crop a landscape photo that follows a portrait one', () => {
        const photoSizes = [
            { width: 3, height: 4 },
            { width: 4, height: 3 },
        ];

        expect(computePhotoFrame(photoSizes, windowSize).contentFit).toBe('contain');
    });
});
