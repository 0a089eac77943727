import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, renderHookAsync, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/features/auth';
import {
    getBrandSeries,
    getBrands,
    getCatalogue,
    getSeriesItems,
    onSeriesCompleted,
} from '@/features/catalogue';
import { catalogueClient } from '@/features/catalogue/store';
import { useSortOrder } from '@/features/collection/store';
import { useDraftStore } from '@/features/feed/draft/store';
import { editOwnership, getOwnership, useOwnershipStore } from '@/features/ownership';
import { usePosterStore } from '@/features/poster/store';
import { setIsOnline } from '@/lib/connectivity';
import { usePreferences } from '@/lib/preferences';
import { fakeApi } from '@/test/fake-api';
import { createFakeServices, FAKE_PHOTO } from '@/test/fake-services';
import fixture from '@/test/releases/1.0.0/storage.json';
import { App } from '../app';

// Some stores read their key when they are imported, so storage is filled before any import.
jest.mock('@react-native-async-storage/async-storage', () => {
    const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
    storage.multiSet(Object.entries(require('@/test/releases/1.0.0/storage.json').entries));
    return storage;
});
jest.mock('@/lib/socket', () => ({
    ...jest.requireActual('@/lib/socket'),
    connectSocket: jest.fn(),
}));
jest.mock('../navigation', () => ({ AppNavigation: () => null }));

function getItemByName(name: string) {
    const item = Array.from(getCatalogue().items.values()).find((entry) => entry.name === name);
    if (!item) throw new Error(`The catalogue has no item named ${name}`);
    return item;
}

beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(fixture.entries));
    const services = createFakeServices();
    await services.tokenStorage.writeToken(fixture.token);
    for (const path of fixture.filePaths) await services.files.storeFile(FAKE_PHOTO.uri, path);
    // The app starts offline, so everything that it holds comes from storage.
    services.connectivity.subscribe.mockImplementation((listener) => {
        listener(false);
        return () => {};
    });

    await renderAsync(<App services={services} apiUrl="https://boxling.test" />);

    await waitFor(() => expect(useOwnershipStore.getState().isLoaded).toBe(true));
    await waitFor(() => expect(catalogueClient.store.getState().isLoaded).toBe(true));
});

test('the account is signed in', () => {
    expect(useSessionStore.getState()).toMatchObject({
        token: fixture.token,
        user: { handle: 'alice', displayName: 'Alice', showsTradeList: true },
    });
});

test('the preferences are kept', () => {
    expect(usePreferences.getState()).toMatchObject({ language: 'ja', appearance: 'dark' });
});

test('the sort order is kept', async () => {
    const { result } = await renderHookAsync(() => useSortOrder('owned'));

    expect(result.current).toBe('closest');
});

test('the catalogue can be browsed from its brands to its items', () => {
    const items = getBrands()
        .flatMap(({ id }) => getBrandSeries(id))
        .flatMap(({ id }) => getSeriesItems(id));

    expect(items).toMatchObject([
        { name: 'Moon Jelly', imageUrls: [expect.stringMatching(/^http.+\/media\/.+\.webp$/)] },
        { name: 'Octo Cap' },
        { name: 'Pearl Diver' },
        { name: 'Crab Claws' },
        { name: 'Ghost Squid', isSecret: true, rarityText: '1/144' },
        { name: 'Rubber Duck' },
    ]);
});

test.each([
    ['Moon Jelly', { status: 'owned', quantity: 3, note: "Mei's gift, 海月 🎁" }],
    ['Octo Cap', { status: 'wanted', syncState: 'synced' }],
    ['Sub Captain', { status: 'owned', quantity: 1 }],
    ['Rubber Duck', { status: 'owned', quantity: 1 }],
    ['Ghost Squid', { status: 'none', note: 'Traded away' }],
    ['Pearl Diver', { status: 'owned', syncState: 'pending' }],
    ['Crab Claws', { status: 'wanted' }],
])('the collection keeps its record of %s', (name, expected) => {
    expect(getOwnership(getItemByName(name).id)).toMatchObject(expected);
});

test('the pending and the failed change are sent on reconnecting', async () => {
    const serverTime = new Date().toISOString();
    const sentChanges: object[] = [];
    fakeApi
        .onGet('/me/ownership')
        .reply(200, { data: [], nextCursor: null, syncCursor: '', serverTime });
    fakeApi.onPost('/ownership/batch').reply(({ data }) => {
        const changes: { itemId: string }[] = JSON.parse(data).changes;
        sentChanges.push(...changes);
        return [
            200,
            { results: changes.map((ownership) => ({ itemId: ownership.itemId, ownership })) },
        ];
    });

    await act(async () => setIsOnline(true));

    await waitFor(() => expect(sentChanges).toHaveLength(2));
    expect(sentChanges).toEqual(
        expect.arrayContaining([
            expect.objectContaining({ itemId: getItemByName('Pearl Diver').id, status: 'owned' }),
            expect.objectContaining({ itemId: getItemByName('Crab Claws').id, status: 'wanted' }),
        ])
    );
});

test('only the series that has not been celebrated is reported as completed', () => {
    const itemIds = Array.from(getCatalogue().items.values(), ({ id }) => id);
    const completedNames: string[] = [];
    const unsubscribe = onSeriesCompleted(({ name }) => completedNames.push(name));

    editOwnership(itemIds.map((itemId) => ({ itemId, status: 'none' })));
    editOwnership(itemIds.map((itemId) => ({ itemId, status: 'owned' })));
    unsubscribe();

    expect(completedNames).toEqual(['Deep Sea']);
});

test('the poster is kept with its file', () => {
    expect(usePosterStore.getState().posters).toMatchObject([
        {
            title: 'Still looking',
            layout: 'shelf',
            itemIds: [getItemByName('Octo Cap').id],
            filePath: fixture.filePaths.find((path) => path.startsWith('posters/')),
        },
    ]);
});

test('the post draft is kept with its photo', () => {
    expect(useDraftStore.getState()).toMatchObject({
        text: 'Three boxes today',
        tags: [{ name: 'Octo Cap' }],
        photos: [{ uri: expect.stringMatching(/^file:\/\/\/documents\//) }],
    });
});
