import { CONFIDENT_MATCH_SCORE, getSizedImageUrl } from '@boxling/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createFileForm } from '../../test/factories';
import { readFigureImage } from '../../test/identify';
import { listCountErrors } from '../../test/invariants';
import manifest from '../../test/releases/1.0.0/manifest.json';
import { openRelease } from '../../test/releases/open-release';

const { alice, bob, moderator, brandId, seriesId, postId, itemIds } = manifest;
const { app, database } = await openRelease('1.0.0', manifest.capturedAt);

function sendRequest(
    { token }: { token: string },
    method: 'GET' | 'POST' | 'PUT',
    url: string,
    payload?: object
) {
    return app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
}

async function getJson(url: string, caller = alice) {
    return (await sendRequest(caller, 'GET', url)).json();
}

test('a session opens its profile', async () => {
    expect(await getJson('/me')).toMatchObject({
        id: alice.id,
        handle: 'alice',
        displayName: 'Alice',
        bio: 'Collects jellyfish',
        showsTradeList: true,
        followerCount: 1,
        ownedCount: 3,
    });
});

test('a sign-in code opens the account of its address', async () => {
    const response = await app.inject().post('/auth/verify').payload(manifest.pendingSignIn);

    expect(response.json()).toMatchObject({ user: { id: bob.id } });
});

test('series keep their details and counts', async () => {
    expect((await getJson(`/brands/${brandId}/series`)).data).toMatchObject([
        { name: 'Deep Sea', releaseYear: 2026, itemCount: 4, secretCount: 1 },
        { name: 'Pool Party', releaseYear: null, itemCount: 1, secretCount: 0 },
    ]);
});

test('items keep their details and order', async () => {
    expect((await getJson(`/series/${seriesId}/items`)).data).toMatchObject([
        { name: 'Moon Jelly', isSecret: false, rarityText: '1/12' },
        { name: 'Octo Cap' },
        { name: 'Pearl Diver' },
        { name: 'Crab Claws' },
        { name: 'Ghost Squid', isSecret: true, rarityText: '1/144' },
    ]);
});

test('the change list holds the archived item', async () => {
    expect((await getJson('/catalogue/changes')).data).toContainEqual({
        type: 'item',
        item: expect.objectContaining({ name: 'Sub Captain', isArchived: true }),
    });
});

test.each([
    ['Moon Jelly', { status: 'owned', quantity: 3, note: "Mei's gift, 海月 🎁" }],
    ['Octo Cap', { status: 'wanted' }],
    ['Sub Captain', { status: 'owned', quantity: 1 }],
    ['Ghost Squid', { status: 'none', note: 'Traded away' }],
] as const)('the collection keeps its record of %s', async (name, expected) => {
    expect((await getJson('/me/ownership')).data).toContainEqual(
        expect.objectContaining({ itemId: itemIds[name], ...expected })
    );
});

test('a mark of a merged item goes to the item that was kept', async () => {
    const write = { status: 'wanted', quantity: 0, note: '', updatedAt: manifest.capturedAt };
    const url = `/ownership/${itemIds['Octo Cap (duplicate)']}`;

    const response = await sendRequest(bob, 'PUT', url, write);

    expect(response.json()).toMatchObject({ itemId: itemIds['Octo Cap'], status: 'wanted' });
});

test("a follower's feed keeps the post and the placeholder", async () => {
    expect((await getJson('/feed?tab=following', bob)).data).toMatchObject([
        { authorId: alice.id, text: 'First box', tags: [{ name: 'Moon Jelly' }], commentCount: 3 },
        { deleted: true, text: '', photoUrls: [] },
    ]);
});

test('comments keep their order and authors', async () => {
    expect((await getJson(`/posts/${postId}/comments`, bob)).data).toMatchObject([
        { text: 'Lucky pull', author: { handle: 'bob' } },
        { text: 'Mine too', author: null },
        { text: 'Cheap boxes here', author: { handle: 'carol' } },
    ]);
});

test('the block is kept', async () => {
    expect((await getJson('/me/blocks')).data).toMatchObject([{ handle: 'carol' }]);
});

test('the open report is kept', async () => {
    expect((await getJson('/reports', moderator)).data).toMatchObject([
        { comment: { text: 'Cheap boxes here' }, reasons: [{ reason: 'spam', count: 1 }] },
    ]);
});

test('the suspension is kept', async () => {
    expect((await getJson('/suspensions', moderator)).data).toMatchObject([{ handle: 'carol' }]);
});

test.each([
    ['avatarUrl', '/me'],
    ['logoUrl', `/brands/${brandId}`],
    ['coverUrl', `/series/${seriesId}`],
    ['imageUrls', `/items/${itemIds['Moon Jelly']}`],
    ['photoUrls', `/posts/${postId}`],
])('the image of %s is served in both sizes', async (field, resourceUrl) => {
    const [imageUrl] = [(await getJson(resourceUrl))[field]].flat();

    for (const url of [imageUrl, getSizedImageUrl(imageUrl, 'thumbnail')]) {
        const { rawPayload } = await app.inject(url);
        expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'webp' });
    }
});

test('the item image is identified with confidence', async () => {
    await expect.poll(() => getJson('/identify/status')).toMatchObject({ isReady: true });
    const figure = sharp(await readFigureImage('moon-jelly'));
    const photo = await figure.resize(512).flatten({ background: 'grey' }).jpeg().toBuffer();

    const response = await sendRequest(alice, 'POST', '/identify', createFileForm(photo));

    expect(response.json().candidates).toEqual([
        {
            itemId: itemIds['Moon Jelly'],
            score: expect.toSatisfy((score) => score >= CONFIDENT_MATCH_SCORE),
        },
    ]);
});

test('a new post comes before the stored ones in the feed', async () => {
    const { logoUrl } = await getJson(`/brands/${brandId}`);

    await sendRequest(moderator, 'POST', '/posts', { text: 'Upgraded', photoUrls: [logoUrl] });

    expect((await getJson('/feed')).data).toMatchObject([{ text: 'Upgraded' }, { id: postId }]);
});

test('stored counts agree with their rows', async () => {
    expect(await listCountErrors(database)).toEqual([]);
});
