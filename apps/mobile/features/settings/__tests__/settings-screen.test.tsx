import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/features/auth';
import { startOwnershipSync, toggleOwned } from '@/features/ownership';
import { setIsOnline } from '@/lib/connectivity';
import { updatePreferences } from '@/lib/preferences';
import {
    createFakeServices,
    fakeApi,
    pressButton,
    renderScreen,
    replyWithError,
    TEST_USER,
} from '@/test';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { startSettings } from '../start-settings';

test('a visitor gets sign-in, language, appearance and the guidelines only', async () => {
    await renderScreen(SettingsScreen, { user: null });

    const expectedRows = [/Sign in/, /Language/, /Appearance/, /Community guidelines/];
    const rows = screen.getAllByRole('button', { name: /^(?!Back)/ });
    expect(rows).toHaveLength(expectedRows.length);
    for (const [index, name] of expectedRows.entries()) expect(rows[index]).toHaveTextContent(name);
});

test('a collector has no moderator console', async () => {
    await renderScreen(SettingsScreen);

    expect(screen.queryByText('Moderator console')).toBeNull();
});

test('system UI follows the chosen appearance', () => {
    const services = createFakeServices();
    const stopSettings = startSettings(services);

    updatePreferences({ appearance: 'dark' });
    stopSettings();

    expect(services.systemAppearance.setColorScheme).toHaveBeenCalledWith('dark');
});

describe('the trade list switch', () => {
    test('moves before the server answers', async () => {
        let sendResponse = () => {};
        fakeApi.onPatch('/me').reply(
            () =>
                new Promise((resolve) => {
                    sendResponse = () => resolve([200, { ...TEST_USER, showsTradeList: true }]);
                })
        );
        await renderScreen(SettingsScreen);

        fireEvent.press(screen.getByRole('switch'));

        await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
        await act(async () => sendResponse());
    });

    test('moves back when the request fails', async () => {
        fakeApi.onPatch('/me').reply(replyWithError('internal_error'));
        await renderScreen(SettingsScreen);

        fireEvent.press(screen.getByRole('switch'));

        await screen.findByText(/went wrong on our side/);
        await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
    });
});

describe('sign-out with a queued change', () => {
    let stopSync: () => void;

    /** Renders Settings with one change whose first request has failed. */
    async function renderWithQueuedChange() {
        fakeApi.onGet('/me/ownership').reply(200, {
            data: [],
            nextCursor: null,
            syncCursor: '0',
            serverTime: new Date().toISOString(),
        });
        fakeApi.onPut('/ownership/it_1').reply(replyWithError('internal_error'));
        const rendered = await renderScreen(SettingsScreen);
        await act(async () => {
            stopSync = startOwnershipSync();
        });
        await act(async () => toggleOwned('it_1', true));
        await waitFor(() => expect(fakeApi.history.put).toHaveLength(1));
        return rendered;
    }

    afterEach(() => act(() => stopSync()));

    test('sends the change before it asks', async () => {
        await renderWithQueuedChange();
        fakeApi
            .onPut('/ownership/it_1')
            .reply(({ data }) => [200, { ...JSON.parse(data), itemId: 'it_1' }]);

        await pressButton(/Sign out/);

        expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
        expect(fakeApi.history.put).toHaveLength(2);
        await pressButton('Cancel');
    });

    test('keeps the session when the user stays', async () => {
        await renderWithQueuedChange();

        await pressButton(/Sign out/);
        await pressButton('Stay signed in');

        expect(useSessionStore.getState().user).toEqual(TEST_USER);
    });

    test('deletes the token and opens Home when the user discards the change', async () => {
        const { navigation, services } = await renderWithQueuedChange();

        await pressButton(/Sign out/);
        await pressButton('Discard and sign out');

        await screen.findByText('You’re signed out');
        expect(await services.tokenStorage.readToken()).toBeNull();
        expect(navigation.getRootState().routes).toMatchObject([{ name: 'Home' }]);
    });
});

describe('account deletion', () => {
    test('sends nothing when the user keeps the account', async () => {
        await renderScreen(DeleteAccountScreen);

        await pressButton('Delete my account');
        await pressButton('Keep my account');

        expect(fakeApi.history.delete).toEqual([]);
    });

    test('keeps the session when the server fails', async () => {
        fakeApi.onDelete('/me').reply(replyWithError('internal_error'));
        await renderScreen(DeleteAccountScreen);

        await pressButton('Delete my account');
        await pressButton('Delete for good');

        await screen.findByText(/went wrong on our side/);
        expect(useSessionStore.getState().user).toEqual(TEST_USER);
    });

    test('is disabled offline', async () => {
        setIsOnline(false);

        await renderScreen(DeleteAccountScreen);

        expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    });
});
