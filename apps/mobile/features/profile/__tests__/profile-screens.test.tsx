import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setIsOnline } from '@/lib/connectivity';
import { queryClient } from '@/lib/query-client';
import { fakeApi, pressButton, renderScreen, replyWithError, TEST_USER } from '@/test';
import { PROFILE_LIST_KEY } from '../cache';
import { PushListener } from '../components/push-listener';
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
        fakeApi.onPut().reply(() => new Promise(() => undefined));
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

test('a push message about a comment opens its post', async () => {
    const { navigation, services } = await renderScreen(PushListener, { routeNames: ['Post'] });
    const [emitMessage] = services.push.onMessage.mock.lastCall;

    await act(async () =>
        emitMessage({ type: 'comment', postId: 'post-id', handle: 'crumb_club', text: 'Nice find' })
    );
    await fireEventAsync.press(await screen.findByText('View'));

    expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Post',
        params: { postId: 'post-id' },
    });
});

test('a push message about a comment on the open post shows no toast', async () => {
    const { navigation, services } = await renderScreen(PushListener, { routeNames: ['Post'] });
    const [emitMessage] = services.push.onMessage.mock.lastCall;
    await act(async () => navigation.navigate('Post', { postId: 'open-post' }));

    for (const postId of ['other-post', 'open-post']) {
        await act(async () =>
            emitMessage({ type: 'comment', postId, handle: 'kit', text: postId })
        );
    }

    expect(await screen.findByText(/^kit commented/)).toHaveTextContent(/other-post/);
});
