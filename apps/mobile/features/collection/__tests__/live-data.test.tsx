import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { signOut, useSessionStore } from '@/features/auth';
import { beginSession } from '@/features/auth/session';
import { onSeriesCompleted, ProgressSummary, refreshCatalogue } from '@/features/catalogue';
import { ItemTile } from '@/features/catalogue/components/series/item-tile';
import { startCompletionTracking } from '@/features/catalogue/data/completion';
import {
    flushOwnership,
    getOwnership,
    markItemsOwned,
    refreshOwnership,
    setQuantity,
    startOwnershipSync,
    toggleOwned,
} from '@/features/ownership';
import { setIsOnline } from '@/lib/connectivity';
import { combineSubscriptions } from '@/lib/subscriptions';
import { fakeApi, renderScreen, replyWithError, TEST_USER } from '@/test';
import { createChanges, createLineUp, createSeriesFixture } from '@/test/catalogue-fixtures';

const firstSeries = createSeriesFixture(1, createLineUp(3));
const secondSeries = createSeriesFixture(2, [{ name: 'Other' }]);
const FIXTURES = [firstSeries, secondSeries];
const FIRST_SERIES_IDS = firstSeries.items.map(({ id }) => id);
const LAST_PAGE = { nextCursor: null, syncCursor: '1' };

const onRender = jest.fn();
const onCompleted = jest.fn();
let stopFeatures = () => {};

function ProfiledGrid() {
    return FIXTURES.flatMap(({ series, items }) => [
        <Profiler key={series.id} id={series.id} onRender={onRender}>
            <ProgressSummary series={series} />
        </Profiler>,
        ...items.map((item) => (
            <Profiler key={item.id} id={item.id} onRender={onRender}>
                <ItemTile item={item} mutesUnowned isSelected={undefined} onSelect={() => {}} />
            </Profiler>
        )),
    ]);
}

function replyWithOwnedItems(itemIds: string[]) {
    const updatedAt = new Date().toISOString();
    const data = itemIds.map((itemId) => ({
        itemId,
        status: 'owned',
        quantity: 1,
        note: '',
        updatedAt,
    }));
    fakeApi.onGet('/me/ownership').reply(200, { ...LAST_PAGE, data, serverTime: updatedAt });
}

function acceptWrites() {
    fakeApi
        .onPut('/ownership/it_101')
        .reply(({ data }) => [200, { itemId: 'it_101', ...JSON.parse(data) }]);
}

function pressOwnedToggle() {
    return act(async () => fireEvent.press(screen.getByLabelText('Owned: Figure 1')));
}

beforeEach(async () => {
    useSessionStore.setState({ token: null, user: null });
    fakeApi.onGet('/catalogue/changes').reply(200, { ...LAST_PAGE, data: createChanges(FIXTURES) });
    replyWithOwnedItems([]);
    stopFeatures = combineSubscriptions([
        startOwnershipSync(),
        startCompletionTracking(),
        onSeriesCompleted(onCompleted),
    ]);
    await refreshCatalogue();
    await renderScreen(ProfiledGrid);
    await act(refreshOwnership);
    await act(async () => setIsOnline(false));
    onRender.mockClear();
    onCompleted.mockClear();
});

afterEach(async () => {
    await act(signOut);
    stopFeatures();
});

test('a toggle re-renders only its tile and the counter of its series, once each', async () => {
    await pressOwnedToggle();

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
    expect(onRender.mock.calls.map(([id]) => id).sort()).toEqual(['it_101', 'se_1']);
});

test('a toggle that discards copies offers Undo', async () => {
    await act(async () => setQuantity('it_101', 3));
    await pressOwnedToggle();

    const undoButton = await screen.findByLabelText('Undo');
    await act(async () => fireEvent.press(undoButton));

    expect(getOwnership('it_101').quantity).toBe(3);
});

test('a series is celebrated only the first time it is completed', async () => {
    await act(async () => markItemsOwned(FIRST_SERIES_IDS));
    await pressOwnedToggle();
    await pressOwnedToggle();

    expect(onCompleted.mock.calls).toEqual([[firstSeries.series]]);
});

test('a series completed by a pull is not celebrated', async () => {
    replyWithOwnedItems(FIRST_SERIES_IDS);
    await act(async () => setIsOnline(true));

    await screen.findByText('3 / 3');
    expect(onCompleted).not.toHaveBeenCalled();
});

test('the queue of an expired session is sent after the next sign-in', async () => {
    fakeApi.onPut('/ownership/it_101').reply(replyWithError('unauthenticated'));
    await act(async () => toggleOwned('it_101'));
    await act(async () => setIsOnline(true));
    await waitFor(() => expect(useSessionStore.getState().user).toBeNull());

    acceptWrites();
    await act(() => beginSession({ token: 'new-token', user: TEST_USER }));

    await waitFor(() =>
        expect(getOwnership('it_101')).toMatchObject({ status: 'owned', syncState: 'synced' })
    );
});

test('an offline flush reports the unsynced changes', async () => {
    await pressOwnedToggle();

    expect(await flushOwnership()).toBe(1);
});

test('signing out erases the stored collection', async () => {
    await pressOwnedToggle();
    await act(signOut);

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('ownership'))).toEqual(
        []
    );
});
