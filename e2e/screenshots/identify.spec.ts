import sharp from 'sharp';
import {
    captureScreen,
    captureVariant,
    chooseFiles,
    createAccount,
    denyPermission,
    expect,
    findSeries,
    getSamplePhotoPath,
    markItems,
    routeApi,
    setOffline,
    test,
} from '../support';
import {
    choosePhoto,
    dragCorner,
    findMatch,
    INDEXING_TIMEOUT_MS,
    openIdentify,
    waitUntilIndexed,
} from '../support/identify-pages';

const PHOTO = getSamplePhotoPath('desk-moon-jelly');

test('signed out', async ({ page }) => {
    await openIdentify(page);
    await expect(page.getByText('Sign in to find a figure')).toBeVisible();
    await captureScreen(page, 'identify/signed-out');
});

test('from photo to matches', async ({ page }) => {
    test.setTimeout(2 * INDEXING_TIMEOUT_MS);
    await waitUntilIndexed();
    const account = await createAccount();
    const { items } = await findSeries('Deep Sea');
    await markItems(account, items.slice(0, 4), 'owned');
    await markItems(account, items.slice(4), 'wanted');
    await openIdentify(page, account);
    await expect(page.getByRole('button', { name: 'Camera' })).toBeVisible();
    await captureScreen(page, 'identify/start');

    await choosePhoto(page, 'Camera', PHOTO);
    await captureScreen(page, 'identify/crop');
    await findMatch(page);
    await captureScreen(page, 'identify/matches');

    await page.getByRole('button', { name: 'None of these' }).click();
    await captureScreen(page, 'identify/crop-rejected');
    await dragCorner(page, 'topLeft', 0, 0);
    await dragCorner(page, 'bottomRight', 0.4, 0.42);
    await findMatch(page);
    await captureScreen(page, 'identify/matches-uncertain');
});

test('unavailable states', async ({ page }) => {
    await routeApi(page, '/identify/status', (route) =>
        route.fulfill({ json: { isReady: false, indexedImageCount: 87, totalImageCount: 206 } })
    );
    await openIdentify(page, await createAccount());
    await expect(page.getByText('getting ready: 42%')).toBeVisible();
    await captureScreen(page, 'identify/getting-ready');

    await setOffline(page, true);
    await expect(page.getByText('Offline. Matching a photo')).toBeVisible();
    await captureScreen(page, 'identify/offline');

    await denyPermission(page, 'camera');
    await page.getByRole('button', { name: 'Camera' }).click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'identify/camera-denied');

    await choosePhoto(page, 'Choose from the gallery', PHOTO);
    await captureVariant(page, 'identify/crop-offline');
});

test('a failed match', async ({ page }) => {
    await routeApi(page, '/identify', (route) => route.fulfill({ status: 500 }));
    await openIdentify(page, await createAccount());
    await choosePhoto(page, 'Camera', PHOTO);
    await page.getByRole('button', { name: 'Find match' }).click();
    await page.getByRole('status').waitFor();
    await captureVariant(page, 'identify/crop-failed');
});

test('unusual photos and an empty catalogue', async ({ page }) => {
    await routeApi(page, '/identify', async (route) => {
        await captureVariant(page, 'identify/crop-matching');
        await route.fulfill({ json: { candidates: [] } });
    });
    await openIdentify(page, await createAccount());
    const file = { name: 'photo.jpg', mimeType: 'image/jpeg' };
    await chooseFiles(page.getByRole('button', { name: 'Gallery' }), {
        ...file,
        buffer: Buffer.from('text'),
    });
    await expect(page.getByText('That photo couldn’t be opened')).toBeVisible();
    await captureVariant(page, 'identify/unreadable-photo');
    await expect(page.getByText('That photo couldn’t be opened')).toBeHidden();

    const panorama = sharp(PHOTO)
        .resize({ height: 600 })
        .extend({ left: 1200, right: 1200, extendWith: 'copy' });
    await choosePhoto(page, 'Gallery', { ...file, buffer: await panorama.toBuffer() });
    await captureVariant(page, 'identify/crop-panorama');

    await choosePhoto(page, 'New photo', {
        ...file,
        buffer: await sharp(PHOTO).resize(8).toBuffer(),
    });
    await findMatch(page);
    await captureScreen(page, 'identify/matches-empty');
});
