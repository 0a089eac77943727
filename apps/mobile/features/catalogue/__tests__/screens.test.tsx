import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ListCell } from '@/components/list-cell';
import { signOut } from '@/features/auth';
import { getOwnership, refreshOwnership, startOwnershipSync } from '@/features/ownership';
import { setIsOnline } from '@/lib/connectivity';
import { fakeApi, pressButton, renderScreen } from '@/test';
import { createChanges, createLineUp, createSeriesFixture } from '@/test/catalogue-fixtures';
import { SCREEN_MARGIN } from '@/theme';
import { ItemScreen } from '../screens/item-screen';
import { SearchScreen } from '../screens/search-screen';
import { SeriesScreen } from '../screens/series-screen';
import { refreshCatalogue } from '../store';

const LAST_PAGE = { nextCursor: null, syncCursor: '1', serverTime: new Date().toISOString() };
const FIXTURE = createSeriesFixture(1, createLineUp(2));
const CHANGES = createChanges([
    FIXTURE,
    ...[2, 3, 4, 5].map((number) => createSeriesFixture(number, [])),
]);

let stopOwnershipSync = () => {};

async function renderItem() {
    await renderScreen(() => <ItemScreen itemId="it_101" />);
    await act(refreshOwnership);
    await act(async () => setIsOnline(false));
}

async function enterText(label: string, text: string) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
    await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

beforeEach(async () => {
    fakeApi.onGet('/catalogue/changes').reply(200, { ...LAST_PAGE, data: CHANGES });
    fakeApi.onGet('/series/se_1/items').reply(200, { ...LAST_PAGE, data: FIXTURE.items });
    fakeApi.onGet('/me/ownership').reply(200, { ...LAST_PAGE, data: [] });
    stopOwnershipSync = startOwnershipSync();
    await refreshCatalogue();
});

afterEach(async () => {
    await act(signOut);
    stopOwnershipSync();
});

test.each([
    ['24', { status: 'owned', quantity: 24 }],
    ['0', { status: 'none', quantity: 0 }],
    ['', { status: 'owned', quantity: 3 }],
    ['-1', { status: 'owned', quantity: 3 }],
])('entering "%s" over quantity 3 gives %o', async (text, expected) => {
    await renderItem();
    await enterText('Quantity', '3');

    await enterText('Quantity', text);

    expect(getOwnership('it_101')).toMatchObject(expected);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(String(expected.quantity));
});

describe('a note over the limit', () => {
    beforeEach(async () => {
        await renderItem();
        await enterText('Private note', 'a'.repeat(301));
    });

    test('stays in its field, with its error', () => {
        expect(screen.getByLabelText('Private note')).toHaveDisplayValue('a'.repeat(301));
        expect(screen.getByText('Only the first 300 characters are saved.')).toBeOnTheScreen();
    });

    test('is saved up to the limit', () => {
        expect(getOwnership('it_101').note).toBe('a'.repeat(300));
    });
});

test('a new query scrolls the results to the top', async () => {
    await renderScreen(SearchScreen);
    await enterText('Search by name', 'fig');
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await enterText('Search by name', 'figure');

    expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
});

test('the last search result can be scrolled above the keyboard', async () => {
    const keyboardStateMock = jest.mocked(useKeyboardState);
    const defaultImplementation = keyboardStateMock.getMockImplementation();
    keyboardStateMock.mockReturnValue(300);
    await renderScreen(SearchScreen);
    await enterText('Search by name', 'figure');

    const { contentContainerStyle } = screen.UNSAFE_getByType(FlashList).props;
    keyboardStateMock.mockImplementation(defaultImplementation);

    expect(contentContainerStyle.paddingBottom).toBe(300 + SCREEN_MARGIN);
});

test('a late layout event of a removed search result is ignored', async () => {
    await renderScreen(SearchScreen);
    await enterText('Search by name', 'figure');
    const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[1].findByType(View).props;

    await enterText('Search by name', 'no match');

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
});

test('a search shows three series until their section is expanded', async () => {
    await renderScreen(SearchScreen);
    await enterText('Search by name', 'deep');
    expect(screen.getAllByText(/0 \/ \d/)).toHaveLength(3);

    await pressButton('Show 2 more');

    expect(screen.getAllByText(/0 \/ \d/)).toHaveLength(5);
});

test('a series shows every item again when the session ends under a filter', async () => {
    await renderScreen(SeriesScreen, { params: { seriesId: 'se_1' } });
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Owned' })));

    await act(signOut);

    expect(screen.getByText('Figure 1')).toBeOnTheScreen();
});
