import { LIMITS } from '@boxling/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/lib/query-client';
import {
    createFakeServices,
    FAKE_PHOTO,
    fakeApi,
    pressButton,
    renderScreen,
    replyWithError,
} from '@/test';
import { CropScreen } from '../screens/crop-screen';

const OPTIONS = {
    params: { photo: FAKE_PHOTO, source: 'camera' },
    routeNames: ['IdentifyMatches'],
};

async function renderCropScreen() {
    const result = await renderScreen(CropScreen, OPTIONS);
    fireEvent(screen.getByTestId('crop-canvas'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 600 } },
    });
    return result;
}

async function openCropScreen() {
    const result = await renderCropScreen();
    fireEvent(screen.getByTestId('crop-photo'), 'load', { nativeEvent: {} });
    await screen.findByLabelText('Frame');
    return result;
}

function adjustFrame(actionName: string) {
    fireEvent(screen.getByLabelText('Frame'), 'accessibilityAction', {
        nativeEvent: { actionName },
    });
}

test('the frame is not computed before the photo is on screen', async () => {
    await renderCropScreen();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.queryByLabelText('Frame')).toBeNull();
});

test('a frame adjusted with a screen reader is the part that is cropped', async () => {
    fakeApi.onPost('/identify').reply(200, { candidates: [] });
    const { services, navigation } = await openCropScreen();
    adjustFrame('decrement');
    adjustFrame('moveLeft');
    await pressButton('Find match');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('IdentifyMatches'));
    expect(services.imageEditor.renderImage).toHaveBeenCalledWith(
        FAKE_PHOTO,
        expect.objectContaining({
            crop: { x: 300, y: 520, width: 2100, height: 2960 },
            maxSide: 512,
            format: 'jpeg',
        })
    );
});

test('a crop over the byte limit is compressed further before the upload', async () => {
    fakeApi.onPost('/identify').reply(200, { candidates: [] });
    const { services, navigation } = await openCropScreen();
    services.imageEditor.renderImage.mockImplementation(async (_, { quality }) => ({
        uri: `file:///quality-${quality}.jpg`,
        width: 512,
        height: 512,
    }));
    services.files.readBytes.mockResolvedValueOnce(new Uint8Array(LIMITS.cropBytes + 1));
    await pressButton('Find match');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('IdentifyMatches'));
    expect(services.files.createUploadBody.mock.calls).toEqual([
        ['file:///quality-0.7.jpg', 'image/jpeg'],
    ]);
});

test('a failed request shows a toast and keeps the adjusted frame', async () => {
    fakeApi.onPost('/identify').reply(replyWithError('identify_busy'));
    await openCropScreen();
    adjustFrame('moveLeft');
    await pressButton('Find match');

    expect(await screen.findByText(/Identify is busy/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Frame')).toHaveAccessibilityValue({ text: / 5% from the left/ });
});

test('a photo that cannot be decoded offers a retake', async () => {
    const services = createFakeServices();
    services.imageEditor.readPixels.mockRejectedValue(new Error('Failed to load an image'));
    await renderScreen(CropScreen, { ...OPTIONS, services });

    expect(await screen.findByText('That photo won’t open')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retake' })).toBeEnabled();
});
