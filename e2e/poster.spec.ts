import sharp from 'sharp';
import {
    createAccount,
    denyPermission,
    expect,
    findSeries,
    getButton,
    getSystemSettings,
    grantPermissionInSettings,
    listAll,
    markItems,
    openApp,
    readClipboard,
    receiveSavedImage,
    receiveSharedFile,
    restartApp,
    setOffline,
    startDrag,
    test,
} from './support';
import {
    choosePosterOptions,
    createSeriesWithItems,
    exportPoster,
    generatePoster,
    getPreview,
    getTitleField,
    listSampleItems,
    openCollectionMenuItem,
    openSeriesBySearch,
    startWishlistPoster,
} from './support/poster-pages';
import {
    identifyFigures,
    locateFigures,
    locateInExport,
    MAX_IMAGE_DIFFERENCE,
    measureImageDifference,
    PINK_POSTER_COLORS,
    readColors,
} from './support/poster-pixels';

const BOTTOM_RIGHT_CORNER = { left: 2140, top: 2680, width: 20, height: 20 };

test('acceptance 8: a grid poster of the wishlist reaches the share sheet', async ({ page }) => {
    const items = await listSampleItems(4);
    await startWishlistPoster(page, items);
    await choosePosterOptions(page, { layout: 'Grid' });
    await expect(getPreview(page)).toHaveAccessibleName('Preview of My wishlist with 4 pieces');
    await expect(getPreview(page).locator('img')).toHaveCount(4);
    const figures = await locateFigures(page);
    const preview = await getPreview(page).screenshot();

    const poster = await exportPoster(page);

    expect(await sharp(poster).metadata()).toMatchObject({
        format: 'png',
        width: 2160,
        height: 2700,
    });
    expect(await identifyFigures(poster, figures, items)).toEqual(items.map((item) => item.name));
    expect(await readColors(poster, BOTTOM_RIGHT_CORNER)).toEqual([PINK_POSTER_COLORS.background]);
    expect(await measureImageDifference(sharp(poster), sharp(preview))).toBeLessThan(
        MAX_IMAGE_DIFFERENCE
    );
});

test('acceptance 9: 61 pieces disable Generate until one is removed', async ({ page }) => {
    const moderator = await createAccount({ role: 'moderator' });
    const items = Array.from({ length: 61 }, (_, index) => ({ name: `Marble ${index + 1}` }));
    const brand = await createSeriesWithItems(moderator, 'Marble Run', items);
    await openApp(page, await createAccount());
    await openSeriesBySearch(page, brand.name, 'Marble Run');
    await getButton(page, 'Select pieces').click();
    await getButton(page, 'Select all').click();
    await getButton(page, 'Make poster').click();

    await expect(
        page.getByText('A poster holds up to 60 pieces. Remove 1 to continue.')
    ).toBeVisible();
    await expect(getButton(page, 'Generate')).toBeDisabled();

    await getButton(page, 'Remove pieces').click();
    await getButton(page, 'Remove Marble 2').click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Generate')).toBeEnabled();
});

test.describe('at a fractional pixel ratio', () => {
    test.use({ deviceScaleFactor: 2.625 });

    test('a poster is exported offline from cached images, 2160 pixels wide', async ({ page }) => {
        const items = await listSampleItems(4);
        await startWishlistPoster(page, items);
        const figures = await locateFigures(page);
        await setOffline(page, true);

        const poster = await exportPoster(page);

        expect(await sharp(poster).metadata()).toMatchObject({ width: 2160, height: 2700 });
        expect(await identifyFigures(poster, figures, items)).toEqual(
            items.map((item) => item.name)
        );
    });
});

test('an image that cannot be loaded becomes a placeholder', async ({ page }) => {
    const items = await listSampleItems(2);
    await page.route(new URL('*', items[1]?.imageUrls[0]).href, (route) => route.abort());
    await startWishlistPoster(page, items);
    const placeholder = await locateInExport(page.getByTestId('poster-placeholder'));

    const poster = await exportPoster(page);

    expect(await readColors(poster, placeholder)).toContain(PINK_POSTER_COLORS.accent);
    await expect(page.getByText('1 picture didn’t load')).toBeVisible();
});

test('dragging a piece reorders the poster', async ({ page }) => {
    const items = await listSampleItems(2);
    await startWishlistPoster(page, items);
    await getButton(page, 'Edit 2 pieces').click();
    const start = await startDrag(getButton(page, 'Move Moon Jelly'));
    await page.mouse.move(start.x + start.width * 1.7, start.y + start.height / 2, { steps: 12 });
    await expect
        .poll(async () => (await getButton(page, 'Move Lantern Angler').boundingBox())?.x)
        .toBeLessThan(start.right);
    await page.mouse.up();
    await getButton(page, 'Done').click();
    const figures = await locateFigures(page);
    figures.sort((first, second) => first.left - second.left);

    expect(await identifyFigures(await exportPoster(page), figures, items)).toEqual([
        'Lantern Angler',
        'Moon Jelly',
    ]);
});

test('Save to gallery explains a denied permission and works once it is granted', async ({
    page,
}) => {
    await startWishlistPoster(page, await listSampleItems(1));
    await choosePosterOptions(page, { size: 'Story 9:16' });
    await denyPermission(page, 'gallery');
    await generatePoster(page);

    await getButton(page, 'Save to gallery').click();
    await expect(page.getByText('Boxling needs permission to add pictures')).toBeVisible();
    await getButton(page, 'Open settings').click();
    await expect(getSystemSettings(page)).toBeVisible();
    await grantPermissionInSettings(page, 'gallery');

    const { bytes } = await receiveSavedImage(getButton(page, 'Save to gallery'));
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 2160, height: 3840 });
});

test('a trade poster lists wanted items and spares, also as text', async ({ page }) => {
    const account = await createAccount();
    const { items } = await findSeries('Deep Sea');
    await markItems(account, items.slice(0, 1), 'owned', { quantity: 3 });
    await markItems(account, items.slice(1, 2), 'wanted');
    await markItems(account, items.slice(2, 3), 'owned');
    await openApp(page, account);
    await openCollectionMenuItem(page, 'Trade poster');

    await expect(getPreview(page)).toContainText('1 wanted · 2 spare');
    await getButton(page, 'Copy as text').click();
    await expect(page.getByText('Trade list copied')).toBeVisible();
    expect((await readClipboard(page)).split('\n')).toEqual([
        'Looking for',
        '• Lantern Angler (Glubbo · Deep Sea)',
        '',
        'Up for trade',
        '• Moon Jelly ×2 (Glubbo · Deep Sea)',
    ]);
});

test('a trade poster with nothing to trade leads to the catalogue', async ({ page }) => {
    await openApp(page, await createAccount());
    await openCollectionMenuItem(page, 'Trade poster');
    await page.getByText('Nothing to trade yet').waitFor();

    await getButton(page, 'Browse the catalogue').click();

    await expect(page.getByRole('searchbox')).toBeVisible();
});

test('My posters shares the same file after a restart', async ({ page }) => {
    await startWishlistPoster(page, await listSampleItems(2));
    const poster = await exportPoster(page);

    await restartApp(page);
    await openCollectionMenuItem(page, 'My posters');
    await getButton(page, 'My wishlist').click();

    const { bytes } = await receiveSharedFile(getButton(page, 'Share'));
    expect(bytes.equals(poster)).toBe(true);
});

test('editing a saved poster starts from its choices and replaces it', async ({ page }) => {
    await startWishlistPoster(page, await listSampleItems(2));
    await choosePosterOptions(page, { background: 'Mint', title: 'First title' });
    await generatePoster(page);
    await getButton(page, 'Done').click();
    await getButton(page, 'Cancel').click();
    await openCollectionMenuItem(page, 'My posters');

    await getButton(page, 'Options for First title').click();
    await getButton(page, 'Edit').click();
    await expect(getTitleField(page)).toHaveValue('First title');
    await expect(page.getByRole('radio', { name: 'Mint' })).toBeChecked();
    await choosePosterOptions(page, { title: 'Second title' });
    await generatePoster(page);
    await getButton(page, 'Done').click();

    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveAccessibleName(
        'Options for Second title'
    );
});

test('Post to feed publishes the poster with its pieces tagged', async ({ page }) => {
    const items = await listSampleItems(2);
    const { api, user } = await startWishlistPoster(page, items);
    await generatePoster(page);

    await getButton(page, 'Post to feed').click();
    await getButton(page, 'Publish').click();

    await expect
        .poll(() => listAll(api, `/users/${user.id}/posts`))
        .toMatchObject([
            { photoSizes: [{ width: 1280, height: 1600 }], itemIds: items.map((item) => item.id) },
        ]);
});
