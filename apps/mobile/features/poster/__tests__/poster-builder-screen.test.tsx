import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';
import { useSessionStore } from '@/features/auth';
import { startOwnershipSync } from '@/features/ownership';
import { setIsOnline } from '@/lib/connectivity';
import { fakeApi, pressButton, renderScreen } from '@/test';
import { PosterCanvas } from '../components/canvas/poster-canvas';
import { IMAGE_TIMEOUT_MS } from '../rules/image-queue';
import { getItemIds } from '../rules/pieces';
import { PosterBuilderScreen } from '../screens/poster-builder-screen';
import { usePosterStore } from '../store';
import { createPieces } from './fixtures';

// The real component is a Reanimated scroll view; the library's mock is a plain one.
jest.mock('react-native-keyboard-controller', () => ({
    ...require('react-native-keyboard-controller/jest'),
    KeyboardAwareScrollView: require('react-native-reanimated').default.ScrollView,
}));

const DRAW_TIME_MS = 100;

beforeEach(() => {
    jest.useFakeTimers();
    usePosterStore.setState({ posters: [] });
});

afterEach(() => jest.useRealTimers());

async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderBuilder(pieceCount: number) {
    const pieces = createPieces(pieceCount);
    for (const { item, series, brand } of pieces) {
        fakeApi.onGet(`/items/${item.id}`).reply(200, item);
        fakeApi.onGet(`/series/${series.id}`).reply(200, series);
        fakeApi.onGet(`/brands/${brand.id}`).reply(200, brand);
    }
    fakeApi
        .onGet('/series/se_1/items')
        .reply(200, { data: pieces.map(({ item }) => item), nextCursor: null });
    const result = await renderScreen(PosterBuilderScreen, {
        params: { source: { kind: 'items', itemIds: getItemIds(pieces) } },
        routeNames: ['GeneratedPoster'],
    });
    await screen.findByRole('button', { name: 'Generate' });
    return result;
}

async function displayExportImage() {
    fireEvent(
        screen.getByTestId('poster-export-image', { includeHiddenElements: true }),
        'display'
    );
    await advanceTime(DRAW_TIME_MS);
}

test('offers Single for exactly one piece', async () => {
    await renderBuilder(2);
    expect(screen.getByRole('tab', { name: 'Single' })).toBeDisabled();
});

test('disables Generate when the last piece is removed', async () => {
    await renderBuilder(1);
    await pressButton('Edit 1 piece');
    fireEvent.press(screen.getByRole('button', { name: 'Remove Moon Jelly' }));
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test.each([
    ['stays in place with the keyboard open', 1, 150],
    ['scrolls away with the keyboard closed', 0, 0],
])('has a preview that %s', async (_, keyboardProgress, translateY) => {
    jest.mocked(useReanimatedKeyboardAnimation).mockReturnValue({
        progress: makeMutable(keyboardProgress),
        height: makeMutable(0),
    });
    await renderBuilder(1);
    const preview = screen.getByTestId('poster-preview-area');
    fireEvent.scroll(preview, { nativeEvent: { contentOffset: { y: 150 } } });
    await advanceTime(DRAW_TIME_MS);
    expect(preview).toHaveAnimatedStyle({ transform: [{ translateY }] });
});

test('lays the export out 2160 pixels wide', async () => {
    await renderBuilder(1);
    await pressButton('Generate');
    const widths = screen
        .UNSAFE_getAllByType(PosterCanvas)
        .map(({ props }) => props.width * PixelRatio.get());
    expect(widths).toContain(2160);
});

test('captures only after the image is displayed', async () => {
    const { services } = await renderBuilder(1);
    await pressButton('Generate');
    await advanceTime(DRAW_TIME_MS);
    expect(services.viewCapture.captureView).not.toHaveBeenCalled();

    await displayExportImage();
    expect(services.viewCapture.captureView).toHaveBeenCalledTimes(1);
});

test('captures with a placeholder when an image never loads', async () => {
    const { navigation } = await renderBuilder(1);
    await pressButton('Generate');
    await advanceTime(IMAGE_TIMEOUT_MS);
    await waitFor(() =>
        expect(navigation.getCurrentRoute()).toMatchObject({
            name: 'GeneratedPoster',
            params: { imageProblems: { failedCount: 1 } },
        })
    );
});

test('keeps every choice when the capture fails', async () => {
    const { services } = await renderBuilder(1);
    services.viewCapture.captureView.mockRejectedValue(new Error('out of memory'));
    fireEvent.changeText(screen.getByLabelText('Title'), 'Finally');
    await userEvent.press(screen.getByRole('radio', { name: 'Mint' }));
    await pressButton('Generate');
    await displayExportImage();

    expect(await screen.findByText(/We couldn’t make the poster/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Finally');
    expect(screen.getByRole('radio', { name: 'Mint' })).toBeChecked();
});

test('keeps the typed title when the session expires', async () => {
    await renderBuilder(1);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Finally');
    act(() => useSessionStore.setState({ user: null, token: null }));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Finally');
});

test('saves nothing when the export is cancelled', async () => {
    await renderBuilder(1);
    await pressButton('Generate');
    await pressButton('Cancel');
    await advanceTime(IMAGE_TIMEOUT_MS);
    await advanceTime(DRAW_TIME_MS);
    expect(usePosterStore.getState().posters).toEqual([]);
});

test('a trade poster asks for a connection when the collection has never been downloaded', async () => {
    const stopSync = startOwnershipSync();
    await renderScreen(PosterBuilderScreen, { params: { source: { kind: 'trade' } } });
    act(() => setIsOnline(false));

    expect(await screen.findByText(/has to download once/)).toBeOnTheScreen();
    act(stopSync);
});

test('a trade poster asks for sign-in when the session expires', async () => {
    await renderScreen(PosterBuilderScreen, { params: { source: { kind: 'trade' } } });
    act(() => useSessionStore.setState({ user: null, token: null }));

    expect(screen.getByText('Show off your shelf')).toBeOnTheScreen();
});
