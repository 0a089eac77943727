import { LIMITS } from '@boxling/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
    createAccount,
    denyPermission,
    expect,
    findSeries,
    getApiUrl,
    getSamplePhotoPath,
    getSystemSettings,
    grantPermissionInSettings,
    markItems,
    setOffline,
    test,
} from './support';
import {
    choosePhoto,
    dragCorner,
    findMatch,
    getCropFrame,
    INDEXING_TIMEOUT_MS,
    openIdentify,
    waitUntilIndexed,
} from './support/identify-pages';

const MOON_JELLY_PHOTO = getSamplePhotoPath('desk-moon-jelly');
const SINGLE_FIGURE_PHOTOS = {
    'unboxing-berry-cream-cake': 'Berry Cream Cake',
    'evening-crescent-moon': 'Crescent Moon',
    'desk-moon-jelly': 'Moon Jelly',
    'books-postie': 'Postie',
    'window-toadstool': 'Toadstool',
};

/** Creates a sideways JPEG with a location. Upright, it is red with a blue top right quarter. */
async function createTaggedPhoto() {
    const buffer = await sharp({
        create: { width: 2000, height: 1500, channels: 3, background: 'blue' },
    })
        .extend({ right: 2000, bottom: 1500, background: 'red' })
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .jpeg()
        .toBuffer();
    return { name: 'tagged.jpg', mimeType: 'image/jpeg', buffer };
}

/** Taps Find match and returns every part of the request that it sends. */
async function interceptUpload(page: Page) {
    const url = getApiUrl('/identify');
    await page.route(url, (route) => route.abort());
    const [request] = await Promise.all([
        page.waitForRequest(url),
        page.getByRole('button', { name: 'Find match' }).click(),
    ]);
    const body = new Uint8Array(request.postDataBuffer() ?? []);
    const form = await new Response(body, { headers: request.headers() }).formData();
    return Promise.all([...form.values()].map((part) => new Response(part).arrayBuffer()));
}

test.describe('with the catalogue indexed', () => {
    test.beforeAll(async () => {
        test.setTimeout(INDEXING_TIMEOUT_MS);
        await waitUntilIndexed();
    });

    test('acceptance 6: a cropped photo lists five candidates, and one opens its item', async ({
        page,
    }) => {
        const account = await createAccount();
        const { items } = await findSeries('Deep Sea');
        await markItems(
            account,
            items.filter(({ name }) => name === 'Moon Jelly'),
            'owned',
            { quantity: 2 }
        );
        await openIdentify(page, account);

        await choosePhoto(page, 'Camera', MOON_JELLY_PHOTO);
        await dragCorner(page, 'bottomRight', 0.72, 0.9);
        await findMatch(page);

        const candidates = page.getByRole('button', { name: /\d%/ });
        await expect(candidates).toHaveCount(5);
        await expect(candidates.first()).toHaveAccessibleName(
            /^Best match.*Moon Jelly, Deep Sea, You own 2/
        );
        await candidates.first().click();
        await expect(page.getByRole('heading', { name: 'Moon Jelly' }).first()).toBeVisible();
        await expect(page.getByRole('button', { name: 'Make poster' })).toBeVisible();
    });

    test('each sample photo ranks its figure first with the suggested frame', async ({ page }) => {
        await openIdentify(page, await createAccount());
        for (const [photoName, itemName] of Object.entries(SINGLE_FIGURE_PHOTOS)) {
            await choosePhoto(page, 'Gallery', getSamplePhotoPath(photoName));
            await findMatch(page);
            await expect(page.getByRole('button', { name: /\d%/ }).first()).toContainText(itemName);
            await page.getByRole('button', { name: 'Back', exact: true }).click();
            await page.getByRole('button', { name: 'Close', exact: true }).click();
        }
    });

    test('a frame without a figure gives no confident match, above the candidates', async ({
        page,
    }) => {
        await openIdentify(page, await createAccount());
        await choosePhoto(page, 'Gallery', MOON_JELLY_PHOTO);
        await dragCorner(page, 'topLeft', 0, 0);
        await dragCorner(page, 'bottomRight', 0.5, 0.3);
        await findMatch(page);

        await expect(page.getByText('No confident match')).toBeVisible();
        await expect(page.getByRole('button', { name: /\d%/ })).toHaveCount(5);
    });

    test('"None of these" returns to the adjusted frame and offers search', async ({ page }) => {
        await openIdentify(page, await createAccount());
        await choosePhoto(page, 'Gallery', MOON_JELLY_PHOTO);
        await dragCorner(page, 'topLeft', 0.05, 0.3);
        await findMatch(page);
        await page.getByRole('button', { name: 'None of these' }).click();

        await expect(getCropFrame(page)).toHaveAttribute(
            'aria-valuetext',
            / 5% from the left, 30% from the top/
        );
        await page.getByRole('button', { name: 'Search by name' }).click();
        await expect(page.getByRole('searchbox')).toBeVisible();
    });

    test('offline, the photo is kept and matches after a reconnect', async ({ page }) => {
        await openIdentify(page, await createAccount());
        await choosePhoto(page, 'Camera', MOON_JELLY_PHOTO);
        await setOffline(page, true);
        await page.getByRole('button', { name: 'Find match' }).click();
        await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();

        await setOffline(page, false);
        await findMatch(page);
        await expect(page.getByRole('button', { name: /Best match.*Moon Jelly/ })).toBeVisible();
    });
});

test('acceptance 7: a denied camera shows an explanation and a link to settings', async ({
    page,
}) => {
    await openIdentify(page, await createAccount());
    await denyPermission(page, 'camera');
    await page.getByRole('button', { name: 'Camera', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();

    await page.getByRole('button', { name: 'Open settings' }).click();
    await expect(getSystemSettings(page)).toBeVisible();
    await grantPermissionInSettings(page, 'camera');
    await expect(page.getByRole('button', { name: 'Camera', exact: true })).toBeVisible();
});

test('the upload holds only the framed pixels, with no metadata', async ({ page }) => {
    await openIdentify(page, await createAccount());
    await choosePhoto(page, 'Gallery', await createTaggedPhoto());
    await dragCorner(page, 'topLeft', 0, 0);
    await dragCorner(page, 'bottomRight', 0.95, 0.45);
    await dragCorner(page, 'topLeft', 0.55, 0.05);

    const parts = await interceptUpload(page);

    expect(parts).toHaveLength(1);
    const { format, width, height, size, exif, xmp, iptc } = await sharp(parts[0]).metadata();
    expect({ format, height, exif, xmp, iptc }).toEqual({
        format: 'jpeg',
        height: LIMITS.cropSidePixels,
    });
    expect(width / height).toBeCloseTo(3 / 4, 1);
    expect(size).toBeLessThanOrEqual(LIMITS.cropBytes);
    const [red, , blue] = (await sharp(parts[0]).stats()).channels;
    expect(red?.max).toBeLessThan(16);
    expect(blue?.min).toBeGreaterThan(240);
});

test('reset restores the suggested frame', async ({ page }) => {
    await openIdentify(page, await createAccount());
    await choosePhoto(page, 'Gallery', MOON_JELLY_PHOTO);
    const suggestedBox = await getCropFrame(page).boundingBox();
    await dragCorner(page, 'topLeft', 0, 0);
    await expect(getCropFrame(page)).toHaveAttribute('aria-valuetext', / 0% from the top/);

    await page.getByRole('button', { name: 'Reset the frame' }).click();
    await expect.poll(() => getCropFrame(page).boundingBox()).toEqual(suggestedBox);
});
