import { beforeEach, describe, expect, test } from 'vitest';
import {
    createJpeg,
    createSeries,
    createUser,
    type TestSeries,
    type TestUser,
} from '../../../../test/factories';
import { getOwnedCount, pullOwnership, putOwnership } from '../../../../test/ownership-requests';
import { publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import type { ItemRow } from '../../../database/schema';

const server = await createTestServer();
const moderator = await createUser(server, { role: 'moderator' });
let collector: TestUser;
let series: TestSeries;
let item: ItemRow;
let otherItem: ItemRow;

beforeEach(async () => {
    collector = await createUser(server);
    series = await createSeries(server);
    [item, otherItem] = series.items;
});

async function sendRequest(method, url, body) {
    return (await server.request(method, url, { as: moderator, body })).json();
}

describe('deleting', () => {
    test.each(['item', 'series', 'brand'])(
        'keeps a mark that arrives after the deletion of its %s',
        async (entity) => {
            const urls = {
                item: `/items/${item.id}`,
                series: `/series/${series.id}`,
                brand: `/brands/${series.brandId}`,
            };
            await sendRequest('DELETE', urls[entity]);

            const record = await putOwnership(server, collector, item);

            expect((await pullOwnership(server, collector)).data).toEqual([record]);
        }
    );

    test.each([
        ['none', 0],
        ['owned', 1],
    ])('leaves an item whose only record is %s with %i images', async (status, imageCount) => {
        const [pictured] = (await createSeries(server, { images: [await createJpeg()] })).items;
        await putOwnership(server, collector, pictured, { status });

        await sendRequest('DELETE', `/items/${pictured.id}`);

        expect((await sendRequest('GET', `/items/${pictured.id}`)).imageUrls).toHaveLength(
            imageCount
        );
    });

    test.each([{ status: 'owned' }, { status: 'wanted' }, { status: 'none', note: 'Sold' }])(
        'archives an item with the record %o',
        async (fields) => {
            const record = await putOwnership(server, collector, item, fields);

            await sendRequest('DELETE', `/items/${item.id}`);

            expect((await sendRequest('GET', `/items/${item.id}`)).isArchived).toBe(true);
            expect((await pullOwnership(server, collector)).data).toEqual([record]);
        }
    );

    test('keeps a tagged item in its post', async () => {
        const post = await publishPost(server, collector, { itemIds: [item.id] });

        await sendRequest('DELETE', `/items/${item.id}`);

        expect((await sendRequest('GET', `/posts/${post.id}`)).itemIds).toEqual([item.id]);
    });

    test('takes an archived item out of browsing and the count', async () => {
        await putOwnership(server, collector, item);

        await sendRequest('DELETE', `/items/${item.id}`);

        expect((await sendRequest('GET', `/series/${series.id}/items`)).data).toHaveLength(2);
        expect((await sendRequest('GET', `/series/${series.id}`)).itemCount).toBe(2);
    });

    test('takes the series of a brand out of browsing', async () => {
        await sendRequest('DELETE', `/brands/${series.brandId}`);

        expect((await sendRequest('GET', `/brands/${series.brandId}/series`)).data).toEqual([]);
    });

    test('archives the series and brand of a tracked item', async () => {
        await putOwnership(server, collector, item);

        expect(await sendRequest('DELETE', `/brands/${series.brandId}`)).toEqual({
            archivedItemCount: 1,
        });

        expect((await sendRequest('GET', `/series/${series.id}`)).isArchived).toBe(true);
        expect((await sendRequest('GET', '/brands')).data.map(({ id }) => id)).not.toContain(
            series.brandId
        );
    });

    test('is undone by adding the archived series and item again', async () => {
        await putOwnership(server, collector, item);
        await sendRequest('DELETE', `/series/${series.id}`);

        const { id } = await sendRequest('POST', '/series', {
            brandId: series.brandId,
            name: series.name,
        });
        const { data } = await sendRequest('POST', `/series/${id}/items`, {
            items: [{ name: item.name }],
        });

        expect(data).toMatchObject([{ id: item.id, isArchived: false }]);
    });
});

describe('merging', () => {
    function mergeItem(source = item, target = otherItem) {
        return sendRequest('POST', `/items/${source.id}/merge`, { targetItemId: target.id });
    }

    test("delivers the moved record in the owner's next pull", async () => {
        await putOwnership(server, collector, item, { quantity: 2, note: 'Gift' });
        const { syncCursor } = await pullOwnership(server, collector);

        await mergeItem();

        expect((await pullOwnership(server, collector, syncCursor)).data).toMatchObject([
            { itemId: otherItem.id, status: 'owned', quantity: 2, note: 'Gift' },
        ]);
    });

    test('adds up the copies and notes of a collector who owns both', async () => {
        await putOwnership(server, collector, item, { quantity: 2, note: 'Gift' });
        await putOwnership(server, collector, otherItem, { note: 'Boxed' });

        await mergeItem();

        expect((await pullOwnership(server, collector)).data).toMatchObject([
            { quantity: 3, note: 'Boxed\nGift' },
        ]);
        expect(await getOwnedCount(server, collector)).toBe(1);
    });

    test('keeps an owned item owned when its duplicate is wanted', async () => {
        await putOwnership(server, collector, otherItem);
        await putOwnership(server, collector, item, { status: 'wanted' });

        await mergeItem();

        expect((await pullOwnership(server, collector)).data).toMatchObject([{ status: 'owned' }]);
    });

    test('moves tags', async () => {
        const post = await publishPost(server, collector, { itemIds: [item.id] });

        await mergeItem();

        expect((await sendRequest('GET', `/posts/${post.id}`)).itemIds).toEqual([otherItem.id]);
    });

    test('sends a later write to the end of a chain of merges', async () => {
        await mergeItem();
        await mergeItem(otherItem, series.items[2]);

        expect((await putOwnership(server, collector, item)).itemId).toBe(series.items[2].id);
    });

    test('answers a read of the duplicate with its target', async () => {
        await mergeItem();

        expect((await sendRequest('GET', `/items/${item.id}`)).id).toBe(otherItem.id);
    });

    test('loses no write that arrives meanwhile', async () => {
        const collectors = await Promise.all(Array.from({ length: 30 }, () => createUser(server)));

        await Promise.all([
            mergeItem(),
            ...collectors.map((user) => putOwnership(server, user, item)),
        ]);

        for (const user of collectors) {
            expect((await pullOwnership(server, user)).data).toMatchObject([
                { itemId: otherItem.id },
            ]);
        }
    });

    test('rejects an item as its own target', async () => {
        expect((await mergeItem(item, item)).code).toBe('invalid_request');
    });
});
