import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setIsOnline } from '@/lib/connectivity';
import { queryClient } from '@/lib/query-client';
import {
    fakeApi,
    holdResponse,
    pressButton,
    renderScreen,
    replyWithError,
    TEST_USER,
} from '@/test';
import { PROFILE_LIST_KEY } from '../cache';
import { BlockedCollectorsScreen } from '../screens/blocked-collectors-screen';
import { EditProfileScreen } from '../screens/edit-profile-screen';
import { MyProfileScreen } from '../screens/my-profile-screen';
import { ProfileScreen } from '../screens/profile-screen';

const PROFILE = {
    ...TEST_USER,
    id: '00000000-0000-4000-8000-000000000002',
    handle: 'crumb_club',
    isFollowedByViewer: false,
    followsViewer: false,
};

function renderProfile(user = TEST_USER) {
    fakeApi.onGet(`/users/${PROFILE.id}`).reply(200, PROFILE);
    fakeApi.onGet(`/users/${PROFILE.id}/posts`).reply(200, { data: [], nextCursor: null });
    return renderScreen(ProfileScreen, { params: { userId: PROFILE.id }, user });
}

describe('the Follow button', () => {
    test('changes before the server answers', async () => {
        holdResponse(fakeApi.onPut());
        await renderProfile();

        await pressButton('Follow crumb_club');

        expect(
            await screen.findByRole('button', { name: 'Unfollow crumb_club' })
        ).toBeOnTheScreen();
    });

    test('reverts with a toast after a server error', async () => {
        fakeApi.onPut().reply(replyWithError('internal_error'));
        await renderProfile();

        await pressButton('Follow crumb_club');

        expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
        expect(await screen.findByRole('button', { name: 'Follow crumb_club' })).toBeOnTheScreen();
    });

    test('leads a visitor to sign-in', async () => {
        const { navigation } = await renderProfile(null);

        await pressButton('Follow crumb_club');

        expect(navigation.getCurrentRoute().name).toBe('SignIn');
    });
});

test('a profile opened from a list shows no follow of the account that signed out', async () => {
    const page = { data: [{ ...PROFILE, isFollowedByViewer: true }], nextCursor: null };
    queryClient.setQueryData([PROFILE_LIST_KEY, '/users'], { pages: [page], pageParams: [null] });
    fakeApi.onGet().networkError();
    await renderScreen(ProfileScreen, { params: { userId: PROFILE.id } });
    await screen.findByText('Unfollow');

    await act(() => queryClient.resetQueries());

    await waitFor(() => expect(screen.queryByText('Unfollow')).not.toBeOnTheScreen());
});

test('Blocked collectors offers sign-in when the session has expired', async () => {
    fakeApi.onGet('/me/blocks').reply(replyWithError('unauthenticated'));

    await renderScreen(BlockedCollectorsScreen);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('Edit profile', () => {
    test('keeps the typed text when saving fails offline', async () => {
        setIsOnline(false);
        await renderScreen(EditProfileScreen);
        await fireEventAsync.changeText(screen.getByLabelText('Bio'), 'Only jellyfish.');

        await pressButton('Save');

        expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Only jellyfish.');
    });

    test('closes itself, not a screen that opened during the save', async () => {
        const sendResponse = holdResponse(fakeApi.onPatch('/me'));
        const { navigation } = await renderScreen(EditProfileScreen, { routeNames: ['Post'] });
        await fireEventAsync.changeText(screen.getByLabelText('Bio'), 'Only jellyfish.');
        await pressButton('Save');
        await act(async () => navigation.navigate('Post'));

        await sendResponse(200, TEST_USER);

        await waitFor(() =>
            expect(navigation.getRootState().routes).toMatchObject([
                { name: 'Home' },
                { name: 'Post' },
            ])
        );
    });

    test('offers the system settings when photo access is denied', async () => {
        const { services } = await renderScreen(EditProfileScreen);
        services.photoPicker.pickCroppedPhoto.mockResolvedValue({ status: 'denied' });

        fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
        await pressButton('Open settings');

        await waitFor(() => expect(services.systemSettings.openSettings).toHaveBeenCalled());
    });
});

test('a visitor reaches Settings from the Profile tab', async () => {
    const { navigation } = await renderScreen(MyProfileScreen, {
        user: null,
        routeNames: ['Settings'],
    });

    await pressButton('Settings');

    expect(navigation.getCurrentRoute().name).toBe('Settings');
});
