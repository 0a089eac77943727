import sharp from 'sharp';
import {
    answerSheet,
    chooseFiles,
    createAccount,
    createUniqueName,
    expect,
    getButton,
    getToggle,
    listAll,
    markItems,
    openApp,
    openItem,
    openTab,
    routeApi,
    setOffline,
    startDrag,
    test,
} from './support';
import { choosePhoto, findMatch, INDEXING_TIMEOUT_MS } from './support/identify-pages';
import { createModerator, createSeries, openConsole, openEntry } from './support/moderation-pages';

/** Draws a cut-out that resembles no sample figure, so that it cannot disturb other tests' matches. */
async function drawFigure(index, background = 'none') {
    const cornerCount = 2 * (3 + (index % 6));
    const points = Array.from({ length: cornerCount }, (_, corner) => {
        const angle = (2 * Math.PI * corner) / cornerCount;
        const radius = corner % 2 ? 75 : 150;
        return `${200 + radius * Math.sin(angle)},${200 - radius * Math.cos(angle)}`;
    });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
        <rect width="400" height="400" fill="${background}"/>
        <polygon points="${points.join(' ')}" fill="hsl(${index * 30}, 80%, 50%)"/>
        <circle cx="175" cy="190" r="12"/><circle cx="225" cy="190" r="12"/>
    </svg>`;
    return {
        name: `figure-${index}.png`,
        mimeType: 'image/png',
        buffer: await sharp(Buffer.from(svg)).png().toBuffer(),
    };
}

function getNameField(page) {
    return page.getByRole('textbox', { name: 'Name', exact: true });
}

async function createEntry(page, buttonName, name) {
    await getButton(page, buttonName).click();
    await getNameField(page).fill(name);
    await getButton(page, 'Save').click();
}

async function openNewSeries(page, itemNames = ['Apple', 'Berry', 'Cherry']) {
    const moderator = await createModerator();
    const created = await createSeries(moderator, itemNames);
    await openConsole(page, moderator, 'Catalogue');
    await openEntry(page, created.series.name);
    const listItems = () => listAll(moderator.api, `/series/${created.series.id}/items`);
    return { ...created, moderator, listItems };
}

async function countUnindexedImages({ api }) {
    const { data } = await api.get('/identify/status');
    return data.totalImageCount - data.indexedImageCount;
}

test('a collector browses, marks and identifies a series made from twelve images', async ({
    page,
    secondPage,
}) => {
    test.setTimeout(INDEXING_TIMEOUT_MS);
    const [brandName, seriesName] = [createUniqueName('Zz'), createUniqueName('Stars')];
    const names = Array.from({ length: 12 }, () => createUniqueName('Star'));
    await openConsole(page, await createModerator(), 'Catalogue');
    await createEntry(page, 'New brand', brandName);
    await createEntry(page, 'New series', seriesName);
    await chooseFiles(
        getButton(page, 'From photos'),
        await Promise.all(names.map((_, index) => drawFigure(index)))
    );
    await page.getByRole('textbox', { name: 'Name of figure 1', exact: true }).focus();
    for (const name of names) {
        await expect(page.locator('input:focus')).toHaveValue('');
        await page.keyboard.insertText(name);
        await page.keyboard.press('Enter');
    }
    await getButton(page, 'Save').click();
    await getButton(page, `1. ${names[0]}`).waitFor({ timeout: 60_000 });

    const collector = await createAccount();
    await openApp(secondPage, collector);
    await openItem(secondPage, brandName);
    await secondPage.getByRole('button', { name: seriesName }).click();
    await getToggle(secondPage, 'Owned', names[0]).click();
    await expect(secondPage.getByText('1 / 12').filter({ visible: true }).first()).toBeVisible();

    await expect
        .poll(() => countUnindexedImages(collector), { timeout: INDEXING_TIMEOUT_MS })
        .toBe(0);
    await openTab(secondPage, 'Identify');
    await choosePhoto(secondPage, 'Gallery', await drawFigure(8, '#d8cfc0'));
    await findMatch(secondPage);
    await expect(secondPage.getByRole('button', { name: names[8] })).toBeVisible();
});

test('an item takes a cropped picture and a transparent one', async ({ page }) => {
    const { listItems } = await openNewSeries(page);
    await getButton(page, '1. Apple').click();
    for (const source of ['Choose and crop', 'Choose without cropping']) {
        await getButton(page, 'Add picture').click();
        await chooseFiles(getButton(page, source), await drawFigure(1));
    }
    await getButton(page, 'Picture 2').click();
    await answerSheet(page, 'Make it the main picture');

    await getButton(page, 'Save').click();

    await expect
        .poll(async () => (await listItems())[0])
        .toMatchObject({
            hasTransparentImage: true,
            imageUrls: [expect.any(String), expect.any(String)],
        });
});

test('a merge moves a collector to the right figure', async ({ page, secondPage }) => {
    const { items } = await openNewSeries(page, ['Aple', 'Apple']);
    const collector = await createAccount();
    await markItems(collector, [items[0]], 'owned');
    await openApp(secondPage, collector);
    await openTab(secondPage, 'Collection');
    await expect(secondPage.getByRole('button', { name: 'Aple' })).toBeVisible();

    await getButton(page, '1. Aple').click();
    await getButton(page, 'Merge into another figure').click();
    await page.getByRole('radio', { name: 'Apple' }).click();
    await answerSheet(page, 'Merge');
    await getButton(page, '1. Apple').waitFor();

    await setOffline(secondPage, true);
    await setOffline(secondPage, false);
    await expect(secondPage.getByRole('button', { name: 'Apple' })).toBeVisible();
    await expect(secondPage.getByRole('button', { name: 'Aple' })).toBeHidden();
});

test('a merged figure counts once on the profile of its owner', async ({ page }) => {
    const [moderator, collector] = [await createModerator(), await createAccount()];
    const { items } = await createSeries(moderator, ['Aple', 'Apple']);
    await markItems(collector, items, 'owned');
    await openApp(page, collector);
    await openTab(page, 'Profile');
    await page.getByText('2 owned').waitFor();

    await setOffline(page, true);
    await moderator.api.post(`/items/${items[0].id}/merge`, { targetItemId: items[1].id });
    await setOffline(page, false);

    await expect(page.getByText('1 owned')).toBeVisible();
});

test("a deleted series stays in its owner's collection", async ({ page, secondPage }) => {
    const { items } = await openNewSeries(page);
    const collector = await createAccount();
    await markItems(collector, [items[1]], 'owned');

    await getButton(page, 'Edit series').click();
    await getButton(page, 'Delete series').click();
    await answerSheet(page, 'Delete');
    await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();

    await openApp(secondPage, collector);
    await openTab(secondPage, 'Collection');
    await expect(secondPage.getByRole('button', { name: 'Berry' })).toBeVisible();
});

test('items are reordered by dragging', async ({ page }) => {
    const { listItems } = await openNewSeries(page);
    await getButton(page, 'Reorder').click();

    const start = await startDrag(getButton(page, /Cherry/));
    await page.mouse.move(start.width / 2, start.y + start.height / 2, { steps: 20 });
    await expect
        .poll(async () => (await getButton(page, '1. Apple').boundingBox()).x)
        .toBeGreaterThan(start.width);
    await page.mouse.up();
    await getButton(page, '1. Cherry').waitFor();
    await getButton(page, 'Save').click();

    await expect
        .poll(listItems)
        .toMatchObject([{ name: 'Cherry' }, { name: 'Apple' }, { name: 'Berry' }]);
});

test("a reorder keeps another moderator's move", async ({ page }) => {
    const { series, items, moderator, listItems } = await openNewSeries(page);
    const [apple, berry, cherry] = items;
    await getButton(page, 'Reorder').click();
    await getButton(page, '3. Cherry').click();
    await answerSheet(page, 'Move to the start');
    const orderPath = `/series/${series.id}/item-order`;
    await routeApi(
        page,
        orderPath,
        async (route) => {
            await moderator.api.put(orderPath, { itemIds: [berry.id, apple.id, cherry.id] });
            await route.continue();
        },
        { times: 1 }
    );

    await getButton(page, 'Save').click();
    await page.getByText('Another moderator changed this series').waitFor();
    await getButton(page, '3. Apple').waitFor();
    await getButton(page, 'Save').click();

    await expect
        .poll(listItems)
        .toMatchObject([{ name: 'Cherry' }, { name: 'Berry' }, { name: 'Apple' }]);
});

test('an edit that fails offline is kept and saved after reconnecting', async ({ page }) => {
    await openNewSeries(page);
    await getButton(page, '1. Apple').click();
    await getNameField(page).fill('Apricot');
    await setOffline(page, true);
    await getButton(page, 'Save').click();
    await expect(page.getByText('Offline. Try again')).toBeVisible();

    await setOffline(page, false);
    await getButton(page, 'Save').click();

    await expect(getButton(page, '1. Apricot')).toBeVisible();
});
