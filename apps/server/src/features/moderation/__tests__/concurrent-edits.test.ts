import { LIMITS } from '@boxling/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSeries, createUpload, createUser, type TestUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();
const firstModerator = await createUser(server, { role: 'moderator' });
const secondModerator = await createUser(server, { role: 'moderator' });

async function sendPatch(moderator: TestUser, url: string, body: object) {
    return (await server.request('PATCH', url, { as: moderator, body })).json();
}

describe("a rename keeps another moderator's edit", () => {
    test('of a brand', async () => {
        const url = `/brands/${(await createSeries(server)).brandId}`;
        const fields = { sortName: 'Tinwick', logoUrl: await createUpload(server, firstModerator) };
        await sendPatch(firstModerator, url, fields);

        const brand = await sendPatch(secondModerator, url, { name: 'The Tinwick Works' });

        expect(brand).toMatchObject({ ...fields, name: 'The Tinwick Works' });
    });

    test('of a series', async () => {
        const url = `/series/${(await createSeries(server)).id}`;
        const fields = {
            brandId: (await createSeries(server)).brandId,
            releaseYear: 2026,
            coverUrl: await createUpload(server, firstModerator),
        };
        await sendPatch(firstModerator, url, fields);

        const series = await sendPatch(secondModerator, url, { name: 'Deep Sea' });

        expect(series).toMatchObject({ ...fields, name: 'Deep Sea' });
    });

    test('of an item', async () => {
        const url = `/items/${(await createSeries(server)).items[1].id}`;
        const fields = {
            seriesId: (await createSeries(server, { itemCount: 1 })).id,
            isSecret: true,
            rarityText: '1/144',
            imageUrls: [await createUpload(server, firstModerator)],
        };
        await sendPatch(firstModerator, url, fields);

        const item = await sendPatch(secondModerator, url, { name: 'Moon Jelly' });

        expect(item).toMatchObject({ ...fields, name: 'Moon Jelly' });
    });
});

describe('an edit of an outdated image list', () => {
    let url: string;
    let frontUrl: string;
    let backUrl: string;
    let newUrl: string;

    beforeEach(async () => {
        url = `/items/${(await createSeries(server)).items[0].id}`;
        frontUrl = await createUpload(server, firstModerator);
        backUrl = await createUpload(server, firstModerator);
        newUrl = await createUpload(server, secondModerator);
        await sendPatch(firstModerator, url, { imageUrls: [frontUrl, backUrl] });
    });

    function saveImages(moderator: TestUser, imageUrls: string[]) {
        return sendPatch(moderator, url, { imageUrls, previousImageUrls: [frontUrl, backUrl] });
    }

    test('keeps an image that was added since', async () => {
        await saveImages(secondModerator, [frontUrl, backUrl, newUrl]);

        const item = await saveImages(firstModerator, [frontUrl]);

        expect(item.imageUrls).toEqual([frontUrl, newUrl]);
    });

    test('does not restore an image that was removed since', async () => {
        await saveImages(firstModerator, [frontUrl]);

        const item = await saveImages(secondModerator, [frontUrl, backUrl, newUrl]);

        expect(item.imageUrls).toEqual([frontUrl, newUrl]);
    });

    test('keeps a main image that was chosen since', async () => {
        await saveImages(firstModerator, [backUrl, frontUrl]);

        const item = await saveImages(secondModerator, [frontUrl, backUrl, newUrl]);

        expect(item.imageUrls).toEqual([backUrl, frontUrl, newUrl]);
    });

    test('adds an image once when it is repeated', async () => {
        await saveImages(secondModerator, [newUrl, frontUrl, backUrl]);

        const item = await saveImages(secondModerator, [newUrl, frontUrl, backUrl]);

        expect(item.imageUrls).toEqual([newUrl, frontUrl, backUrl]);
    });

    test('is a conflict when both edits together exceed the limit', async () => {
        const addedUrls = await Promise.all(
            Array.from({ length: LIMITS.itemImageCount - 2 }, () =>
                createUpload(server, firstModerator)
            )
        );
        await saveImages(firstModerator, [frontUrl, backUrl, ...addedUrls]);

        const { code } = await saveImages(secondModerator, [frontUrl, backUrl, newUrl]);

        expect(code).toBe('conflict');
    });
});

test('an edit of an outdated item order is a conflict', async () => {
    const { id, items } = await createSeries(server);
    const previousItemIds = items.map((item) => item.id);
    const [firstId, secondId, thirdId] = previousItemIds;
    const saveOrder = (moderator: TestUser, itemIds: string[]) =>
        server.request('PUT', `/series/${id}/item-order`, {
            as: moderator,
            body: { itemIds, previousItemIds },
        });

    const first = await saveOrder(firstModerator, [secondId, firstId, thirdId]);
    const second = await saveOrder(secondModerator, [thirdId, firstId, secondId]);

    expect([first.statusCode, second.json().code]).toEqual([200, 'conflict']);
});
