import { act } from '@testing-library/react-native';
import { signOut } from '@/features/auth';
import { createFakeServices, pressButton, renderScreen } from '@/test';
import { createDraft } from '../rules/draft';
import { SavedPosterScreen } from '../screens/saved-poster-screen';
import { savePoster, startPosterCleanup, usePosterStore } from '../store';
import { createPieces, t } from './fixtures';

beforeEach(() => {
    jest.useFakeTimers();
    usePosterStore.setState({ posters: [] });
});

afterEach(() => jest.useRealTimers());

describe('a saved poster', () => {
    const draft = createDraft('items', createPieces(12), t);

    async function renderSavedPoster() {
        const services = createFakeServices();
        await savePoster(services.files, 'poster-1', draft, 'file:///cache/capture.png');
        const filePath = usePosterStore.getState().posters[0]?.filePath ?? '';
        const { navigation } = await renderScreen(SavedPosterScreen, {
            params: { posterId: 'poster-1' },
            services,
            routeNames: ['ComposePost'],
        });
        return { services, navigation, findFile: () => services.files.findStoredFile(filePath) };
    }

    test('is shared as a PNG file', async () => {
        const { services, findFile } = await renderSavedPoster();
        await pressButton('Share');
        expect(services.shareSheet.shareFile).toHaveBeenCalledWith(await findFile(), 'image/png');
    });

    test('opens the composer with its image and as many tags as a post allows', async () => {
        const { navigation, findFile } = await renderSavedPoster();
        await pressButton('Post to feed');
        expect(navigation.getCurrentRoute()?.params).toEqual({
            itemIds: draft.itemIds.slice(0, 10),
            photo: { uri: await findFile(), width: 2160, height: 2700 },
        });
    });

    test('loses its file when it is deleted', async () => {
        const { findFile } = await renderSavedPoster();
        for (const name of ['More options', 'Delete', 'Delete poster']) await pressButton(name);
        expect(usePosterStore.getState().posters).toEqual([]);
        expect(await findFile()).toBeNull();
    });

    test('loses its previous file when it is generated again', async () => {
        const { services, findFile } = await renderSavedPoster();
        jest.setSystemTime(Date.now() + 1000);
        await act(() => savePoster(services.files, 'poster-1', draft, 'file:///cache/capture.png'));
        expect(usePosterStore.getState().posters).toHaveLength(1);
        expect(await findFile()).toBeNull();
    });

    test('does not close the screen above it when it is erased', async () => {
        const { navigation } = await renderSavedPoster();
        await pressButton('Post to feed');
        await act(async () => usePosterStore.setState({ posters: [] }));
        expect(navigation.getCurrentRoute()?.name).toBe('ComposePost');
    });

    test('is erased on sign-out', async () => {
        const { services, findFile } = await renderSavedPoster();
        const stopCleanup = startPosterCleanup(services);
        await act(signOut);
        stopCleanup();
        expect(usePosterStore.getState().posters).toEqual([]);
        expect(await findFile()).toBeNull();
    });
});
