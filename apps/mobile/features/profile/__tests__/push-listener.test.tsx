import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderScreen } from '@/test';
import { PushListener } from '../components/push-listener';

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
