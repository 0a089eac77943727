import { ToastPosition, Toasts } from '@backpackapp-io/react-native-toast';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from '@/features/auth';
import { refreshCatalogue } from '@/features/catalogue';
import {
    editOwnership,
    getOwnership,
    refreshOwnership,
    startOwnershipSync,
} from '@/features/ownership';
import { setIsOnline } from '@/lib/connectivity';
import { fakeApi, renderScreen } from '@/test';
import { createChanges, createSeriesFixture } from '@/test/catalogue-fixtures';
import { CollectionList } from '../components/collection-list';
import { CollectionScreen } from '../screens/collection-screen';

const LAST_PAGE = { nextCursor: null, syncCursor: '1', serverTime: new Date().toISOString() };
const CHANGES = createChanges([
    createSeriesFixture(1, [{}, { name: 'Shark' }], { name: 'Deep Sea' }),
    createSeriesFixture(2, [{}, { name: 'Toast' }, { name: 'Donut' }], { name: 'Bakery' }),
]);

let stopOwnershipSync = () => {};

function pressControl(role: string, name: string | RegExp) {
    return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

/** FlashList recycles its cells, so the order of the rendered elements is not the visible order. */
function listSeriesNames() {
    return screen
        .UNSAFE_getByType(CollectionList)
        .props.trackedSeries.map(({ series }: { series: { name: string } }) => series.name);
}

beforeEach(async () => {
    fakeApi.onGet('/catalogue/changes').reply(200, { ...LAST_PAGE, data: CHANGES });
    fakeApi.onGet('/me/ownership').reply(200, { ...LAST_PAGE, data: [] });
    stopOwnershipSync = startOwnershipSync();
    await refreshCatalogue();
    await renderScreen(CollectionScreen);
    await act(refreshOwnership);
    await act(async () => {
        setIsOnline(false);
        editOwnership(['it_101', 'it_201'].map((itemId) => ({ itemId, status: 'owned' })));
    });
    await pressControl('tab', /Missing/);
    await pressControl('button', 'Mark owned: Toast');
});

afterEach(async () => {
    await act(signOut);
    stopOwnershipSync();
});

test('one tap marks a missing item owned', () => {
    expect(getOwnership('it_202').status).toBe('owned');
});

test('a toast names the item that left the list', () => {
    expect(screen.getByText('Toast marked owned')).toBeOnTheScreen();
});

test('Undo returns the item to the list', async () => {
    await act(async () => fireEvent.press(screen.getByLabelText('Undo')));

    expect(screen.getByLabelText('Mark owned: Toast')).toBeOnTheScreen();
});

test('the tapped series keeps its position', () => {
    expect(listSeriesNames()).toEqual(['Deep Sea', 'Bakery']);
});

test('the series are sorted again on returning to the list', async () => {
    await pressControl('tab', /Owned/);
    await pressControl('tab', /Missing/);

    expect(listSeriesNames()).toEqual(['Bakery', 'Deep Sea']);
});

test.each(['More options', 'Select'])(
    'toasts are at the top only while %s is open',
    async (name) => {
        const getToastPosition = () => screen.UNSAFE_getByType(Toasts).props.defaultPosition;
        await pressControl('button', name);
        expect(getToastPosition()).toBe(ToastPosition.TOP);

        await pressControl('button', 'Cancel');
        expect(getToastPosition()).toBe(ToastPosition.BOTTOM);
    }
);
