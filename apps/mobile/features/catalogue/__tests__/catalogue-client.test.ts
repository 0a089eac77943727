import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ApiError } from '@/lib/api-error';
import {
    createCatalogue,
    createChanges,
    createItem,
    createLineUp,
    createSeriesFixture,
} from '@/test/catalogue-fixtures';
import { createMemoryStorage, getStoredLength } from '@/test/memory-storage';
import { createCatalogueClient } from '../data/catalogue-client';
import { isListCached } from '../data/catalogue-lists';
import { listSeriesItems } from '../rules/listings';
import { createFakeTransport } from './fake-catalogue-server';

const SERIES_ITEMS = { entity: 'item', parentId: 'se_1' } as const;
const SHARD_KEY = 'boxling:cache/catalogue/shard/it_1';

function createImageUrl() {
    return `https://api.example.com/media/${randomUUID()}/large.webp`;
}

const FIXTURES = [
    createSeriesFixture(1, createLineUp(2, 1)),
    createSeriesFixture(2, [
        {
            imageUrls: [createImageUrl(), 'https://cdn.example.com/a/large.webp'],
            hasTransparentImage: true,
        },
        { isArchived: true, embeddingId: 'other' },
    ]),
];

function createScenario(changeLog = createChanges(FIXTURES), pageSize?: number) {
    const storage = createMemoryStorage();
    const transport = createFakeTransport(changeLog, pageSize);
    const client = createCatalogueClient(storage, transport);
    async function restartApp() {
        const restartedClient = createCatalogueClient(storage, transport);
        await restartedClient.loadCache();
        return restartedClient;
    }
    const getCatalogue = () => client.store.getState().catalogue;
    const listItemIds = (seriesId: string) =>
        listSeriesItems(getCatalogue(), seriesId).map(({ id }) => id);
    return { changeLog, storage, transport, client, restartApp, getCatalogue, listItemIds };
}

describe('the background download', () => {
    test('survives a restart with every field intact', async () => {
        const { client, restartApp } = createScenario();
        await client.downloadChanges();
        expect((await restartApp()).store.getState()).toMatchObject({
            catalogue: createCatalogue(FIXTURES),
            isComplete: true,
        });
    });

    test('resumes after an interruption', async () => {
        const { client, transport, restartApp } = createScenario();
        const firstPage = await transport.fetchChanges(null);
        transport.fetchChanges
            .mockResolvedValueOnce(firstPage)
            .mockRejectedValueOnce(new ApiError('timeout', 'timeout'));
        await expect(client.downloadChanges()).rejects.toThrow('timeout');
        transport.fetchChanges.mockClear();
        await (await restartApp()).downloadChanges();
        expect(transport.fetchChanges).toHaveBeenNthCalledWith(1, firstPage.nextCursor);
    });

    test('applies moves and removals', async () => {
        const { client, changeLog, listItemIds } = createScenario();
        await client.downloadChanges();
        changeLog.push(
            { type: 'item', item: createItem({ id: 'it_101', seriesId: 'se_2', position: -1 }) },
            { type: 'removal', entity: 'item', id: 'it_102' }
        );
        await client.downloadChanges();
        expect(['se_1', 'se_2'].map(listItemIds)).toEqual([['it_103'], ['it_101', 'it_201']]);
    });

    test('drops the stored catalogue when the server starts over', async () => {
        const { client, transport, restartApp } = createScenario();
        await client.downloadChanges();
        const fixtures = [createSeriesFixture(3, [{}])];
        transport.fetchChanges.mockResolvedValueOnce({
            data: createChanges(fixtures),
            syncCursor: '3',
            nextCursor: null,
            isReset: true,
        });
        await client.downloadChanges();
        const { catalogue } = (await restartApp()).store.getState();
        expect(catalogue).toEqual(createCatalogue(fixtures));
    });
});

describe('a list call', () => {
    test('is cached for offline browsing', async () => {
        const { client, restartApp } = createScenario();
        await client.loadList(SERIES_ITEMS);
        const state = (await restartApp()).store.getState();
        expect(isListCached(state, SERIES_ITEMS)).toBe(true);
        expect(listSeriesItems(state.catalogue, 'se_1')).toEqual(FIXTURES[0]?.items);
    });

    test('with no news keeps the snapshot, so that nothing re-renders', async () => {
        const { client, getCatalogue } = createScenario();
        await client.downloadChanges();
        const catalogue = getCatalogue();
        await client.loadList({ entity: 'brand', parentId: '' });
        await client.loadList({ entity: 'series', parentId: 'br_1' });
        await client.loadList(SERIES_ITEMS);
        expect(getCatalogue()).toBe(catalogue);
    });

    test('keeps an item that is no longer listed, as archived', async () => {
        const { client, changeLog, getCatalogue } = createScenario();
        await client.downloadChanges();
        changeLog.push({ type: 'item', item: createItem({ id: 'it_101', isArchived: true }) });
        await client.loadList(SERIES_ITEMS);
        expect(getCatalogue().items.get('it_101')?.isArchived).toBe(true);
    });

    test('corrects the item count of its series', async () => {
        const { client, changeLog, getCatalogue } = createScenario();
        await client.downloadChanges();
        changeLog.push({ type: 'item', item: createItem({ id: 'it_101', isArchived: true }) });
        await client.loadList(SERIES_ITEMS);
        expect(getCatalogue().series.get('se_1')?.itemCount).toBe(1);
    });

    test('that answers late does not undo a newer download', async () => {
        const { client, changeLog, transport, listItemIds } = createScenario();
        await client.downloadChanges();
        const staleItems = await transport.fetchSeriesItems('se_1');
        transport.fetchSeriesItems.mockImplementationOnce(async () => {
            changeLog.push({ type: 'removal', entity: 'item', id: 'it_101' });
            await client.downloadChanges();
            return staleItems;
        });
        await client.loadList(SERIES_ITEMS);
        expect(listItemIds('se_1')).not.toContain('it_101');
    });
});

describe('loadItemDetails', () => {
    test('keeps the order and omits deleted items', async () => {
        const details = await createScenario().client.loadItemDetails([
            'it_202',
            'it_999',
            'it_101',
        ]);
        expect(details).toMatchObject([
            { item: { id: 'it_202' }, series: { id: 'se_2' }, brand: { id: 'br_1' } },
            { item: { id: 'it_101' } },
        ]);
    });

    test('makes no request for a cached item', async () => {
        const { client, transport } = createScenario();
        await client.downloadChanges();
        await client.loadItemDetails(['it_101']);
        expect(transport.fetchItem).not.toHaveBeenCalled();
    });
});

describe('storage', () => {
    test.each([
        ['corrupt', '{"version":1,"ro'],
        ['of another format version', '{"version":2,"rows":[]}'],
        ['of another row format', '{"version":1,"rows":[["it_101","se_1"]]}'],
        ['absent', null],
    ])('a shard that is %s is downloaded again', async (_, json) => {
        const { client, storage, restartApp } = createScenario();
        await client.downloadChanges();
        if (json) storage.entries.set(SHARD_KEY, json);
        else storage.entries.delete(SHARD_KEY);
        const restartedClient = await restartApp();
        await restartedClient.downloadChanges();
        expect(restartedClient.store.getState().catalogue).toEqual(createCatalogue(FIXTURES));
    });

    test.each([{ capacity: 0 }, { isReadable: false }])('browsing works with %o', async (fault) => {
        const { client, storage, getCatalogue } = createScenario();
        Object.assign(storage, fault);
        await client.downloadChanges();
        expect(getCatalogue()).toEqual(createCatalogue(FIXTURES));
    });

    test('25,000 items with two images each take under 4 MB, in entries under 100 kB', {
        timeout: 30_000,
    }, async () => {
        const itemFields = Array.from({ length: 25_000 }, () => ({
            name: 'Strawberry Shortcake Bear',
            rarityText: '1/12',
            imageUrls: [createImageUrl(), createImageUrl()],
        }));
        const { client, storage } = createScenario(
            createChanges([createSeriesFixture(1, itemFields)]),
            5000
        );
        await client.downloadChanges();
        expect(getStoredLength(storage.entries)).toBeLessThan(4_000_000);
        expect(
            Math.max(...Array.from(storage.entries.values(), (json) => json.length))
        ).toBeLessThan(100_000);
    });
});
