import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/features/auth';
import { takeDeferredAction } from '@/features/auth/deferred-action';
import { setIsOnline } from '@/lib/connectivity';
import {
    createFakeServices,
    FAKE_PHOTO,
    fakeApi,
    pressButton,
    renderScreen,
    replyWithError,
} from '@/test';
import { clearDraft } from '../draft/lifecycle';
import { addDraftPhoto } from '../draft/photos';
import { publishDraft } from '../draft/publish';
import { useDraftStore, usePublicationStore } from '../draft/store';
import { ComposeScreen } from '../screens/compose-screen';
import { startFeed } from '../start';
import { POST } from './fixtures';

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
    services = createFakeServices();
    clearDraft(services.files);
    useDraftStore.setState({ text: 'First version' });
    await addDraftPhoto(services, FAKE_PHOTO, useDraftStore.getState().id);
    await addDraftPhoto(services, FAKE_PHOTO, useDraftStore.getState().id);
    fakeApi.onPost('/media').reply(() => [201, { url: `upload-${fakeApi.history.length}` }]);
    fakeApi.onPost('/posts').reply(201, POST);
});

const listRequests = () => fakeApi.history.map(({ method, url }) => `${method} ${url}`);
const listPostRequests = () => fakeApi.history.post.filter(({ url }) => url === '/posts');
const renderComposer = (params = {}) => renderScreen(ComposeScreen, { params, services });

describe('the composer', () => {
    test('re-encodes the photo that it is opened with as a JPEG of at most 1,600 pixels', async () => {
        const poster = { uri: 'file:///poster.png', width: 2160, height: 2700 };
        clearDraft(services.files);

        await renderComposer({ photo: poster });

        expect(await screen.findByRole('radio', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
        expect(services.imageEditor.renderImage).toHaveBeenLastCalledWith(
            poster,
            expect.objectContaining({ maxSide: 1600, format: 'jpeg' })
        );
    });

    test.each([
        ['Add to this draft', 3],
        ['Start a new post', 1],
    ])('"%s" leaves %i photos when a draft exists', async (choice, photoCount) => {
        await renderComposer({ photo: FAKE_PHOTO });

        await pressButton(choice);

        await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(photoCount));
    });

    test('moves the selected photo', async () => {
        const [first, second] = useDraftStore.getState().photos;
        await renderComposer();

        await pressButton('Move photo later');

        expect(useDraftStore.getState().photos).toEqual([second, first]);
    });

    test('removes the selected photo with its file', async () => {
        const [first, second] = useDraftStore.getState().photos;
        await renderComposer();

        await pressButton('Remove photo');

        expect(useDraftStore.getState().photos).toEqual([second]);
        expect(await services.files.findStoredFile(`post-draft/${first?.id}.jpg`)).toBeNull();
    });

    test('asks for a photo before publishing', async () => {
        clearDraft(services.files);
        await renderComposer();

        await pressButton('Publish');

        expect(screen.getByRole('alert')).toHaveTextContent('Add at least one photo.');
    });

    test('shows Offline and keeps the text when publishing offline', async () => {
        setIsOnline(false);
        await renderComposer();

        await pressButton('Publish');

        expect(await screen.findByText(/^Offline\. Try again/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Caption')).toHaveDisplayValue('First version');
    });

    test('publishes nothing when another account signs in after the session expired', async () => {
        await renderScreen(ComposeScreen, { params: {}, services, user: null });
        await pressButton('Publish');
        await act(async () => clearDraft(services.files));

        await act(async () => takeDeferredAction()());

        expect(listRequests()).toEqual([]);
    });

    test('keeps the draft when the session expires during publishing', async () => {
        fakeApi.onPost('/posts').reply(replyWithError('unauthenticated'));
        await renderComposer();

        await act(() => publishDraft(services));

        expect(useDraftStore.getState()).toMatchObject({ text: 'First version', photos: [{}, {}] });
    });

    test('keeps nothing of the draft after a sign-out', async () => {
        const stopFeed = startFeed(services);
        await renderComposer();

        await act(signOut);
        stopFeed();

        expect(await AsyncStorage.getItem('boxling:post-draft')).toContain('"text":"","photos":[]');
    });
});

describe('publishDraft', () => {
    test('sends one post for two simultaneous calls', async () => {
        await Promise.all([publishDraft(services), publishDraft(services)]);

        expect(listRequests()).toEqual(['post /media', 'post /media', 'post /posts']);
    });

    test('reuses the uploads and the Idempotency-Key in a retry', async () => {
        fakeApi.onPost('/posts').networkError();
        await publishDraft(services);

        await publishDraft(services);

        const [first, second] = listPostRequests();
        expect(second?.data).toBe(first?.data);
        expect(second?.headers?.['Idempotency-Key']).toBe(useDraftStore.getState().id);
    });

    test('uploads the photos again when the server has deleted them', async () => {
        fakeApi
            .onPost('/posts')
            .reply(() =>
                listPostRequests().length === 1 ? replyWithError('unknown_media')() : [201, POST]
            );

        await publishDraft(services);

        expect(JSON.parse(listPostRequests()[1]?.data).photoUrls).toEqual(['upload-4', 'upload-5']);
    });

    test('replaces the post of a lost response when the draft was edited since', async () => {
        fakeApi.onPost('/posts').reply(() => [listPostRequests().length === 1 ? 200 : 201, POST]);
        fakeApi.onDelete().reply(204);

        await publishDraft(services);

        const [first, second] = listPostRequests();
        expect(listRequests().slice(3)).toEqual([
            `delete /posts/${POST.id}`,
            'post /media',
            'post /media',
            'post /posts',
        ]);
        expect(second?.headers?.['Idempotency-Key']).not.toBe(first?.headers?.['Idempotency-Key']);
    });

    test('stops when a sign-out clears the draft during an upload', async () => {
        fakeApi.onPost('/media').reply(() => {
            clearDraft(services.files);
            return [201, { url: 'upload' }];
        });

        await publishDraft(services);

        expect(listRequests()).toEqual(['post /media']);
        expect(usePublicationStore.getState().status).toBe('idle');
    });
});
