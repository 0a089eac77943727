import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
    type Account,
    createAccount,
    createUniqueName,
    findSeries,
    getButton,
    markItems,
    openApp,
    openItem,
    openSeries,
    SCREENSHOTS_DIRECTORY,
    test,
    uploadImage,
} from '../support';
import {
    choosePosterOptions,
    createSeriesWithItems,
    exportPoster,
    listSampleItems,
    openCollectionMenuItem,
    openSeriesBySearch,
    type PosterChoices,
    startWishlistPoster,
} from '../support/poster-pages';

const OUTPUT_DIRECTORY = path.join(SCREENSHOTS_DIRECTORY, 'posters');

const WISHLIST_POSTERS: [pieceCount: number, posters: Record<string, PosterChoices>][] = [
    [
        2,
        {
            '02-grid-post': { background: 'Lemon' },
            '02-shelf-square': {
                layout: 'Shelf',
                size: 'Square',
                background: 'Sky blue',
                title: 'Best friends 🫧',
            },
        },
    ],
    [
        4,
        {
            '04-grid-post': {},
            '04-grid-story-japanese-title': {
                size: 'Story',
                background: 'Lilac',
                title: 'ずっと探しているフィギュアたち、交換してください！',
            },
        },
    ],
    [
        7,
        {
            '07-grid-square-long-title': {
                size: 'Square',
                background: 'Black',
                title: 'Every figure that I am still looking for',
            },
            '07-shelf-story': {
                layout: 'Shelf',
                size: 'Story',
                background: 'Midnight',
                title: 'Deep sea dreams',
            },
        },
    ],
    [
        13,
        {
            '13-grid-post-chinese-title': {
                background: 'Sky blue',
                title: '我的深海系列盲盒心愿单：十二个常规款加一个隐藏款，有多余的朋友欢迎随时来找我交换',
            },
        },
    ],
    [
        30,
        {
            '30-shelf-post': { layout: 'Shelf', background: 'Mint' },
            '30-grid-story': { layout: 'Grid', size: 'Story', background: 'Lemon' },
        },
    ],
    [
        60,
        {
            '60-grid-post': { background: 'Midnight' },
            '60-shelf-story': { layout: 'Shelf', size: 'Story', background: 'Cream' },
        },
    ],
];

/** Exports each of `posters` from the open builder. Choices carry over from one to the next. */
async function writePosters(page: Page, posters: Record<string, PosterChoices>) {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    for (const [name, choices] of Object.entries(posters)) {
        await choosePosterOptions(page, choices);
        await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), await exportPoster(page));
        await getButton(page, 'Back').click();
    }
}

/** Uploads the cut-out at `url` as an opaque photo on `background`; returns the new URL. */
async function uploadProductPhoto(
    { api }: Account,
    url: string,
    background: string,
    height: number
) {
    const { data: cutOut } = await api.get<Buffer>(url, { responseType: 'arraybuffer' });
    const photoPath = test.info().outputPath(`${createUniqueName('photo')}.jpg`);
    await sharp(cutOut)
        .flatten({ background })
        .resize(800, height, { fit: 'contain', background })
        .toFile(photoPath);
    return uploadImage(api, photoPath);
}

test('one piece', async ({ page }) => {
    await openApp(page, await createAccount({ name: 'jelly' }));
    await openItem(page, 'Moonlight Empress');
    await getButton(page, 'Make poster').click();
    await writePosters(page, {
        '01-single-post': { title: 'Finally found her' },
        '01-single-story': { size: 'Story', background: 'Pink' },
        '01-single-square': { size: 'Square', background: 'Black' },
    });
});

for (const [pieceCount, posters] of WISHLIST_POSTERS) {
    test(`${pieceCount} pieces`, async ({ page }) => {
        await startWishlistPoster(page, await listSampleItems(pieceCount));
        await writePosters(page, posters);
    });
}

test('a whole series', async ({ page }) => {
    const account = await createAccount({ name: 'jelly' });
    const { items } = await findSeries('Little Bakery');
    await markItems(
        account,
        items.filter((_, index) => index % 5 !== 1),
        'owned'
    );
    await openApp(page, account);
    await openSeries(page, 'Pomlet', 'Little Bakery');
    await getButton(page, 'Poster of whole series').click();
    await writePosters(page, {
        '13-shelf-post-progress': {},
        '13-grid-story-progress': { layout: 'Grid', size: 'Story' },
    });
});

test('a complete series', async ({ page }) => {
    const account = await createAccount({ name: 'jelly' });
    await markItems(account, (await findSeries('Fruit Market')).items, 'owned');
    await openApp(page, account);
    await openSeries(page, 'Pomlet', 'Fruit Market');
    await getButton(page, 'Poster of whole series').click();
    await writePosters(page, { '12-shelf-post-complete': {} });
});

test('a trade poster', async ({ page }) => {
    const account = await createAccount({ name: 'jelly' });
    const items = (await listSampleItems(64)).filter((_, index) => index % 12 === 3);
    await markItems(account, items.slice(0, 3), 'wanted');
    await markItems(account, items.slice(3, 5), 'owned', { quantity: 2 });
    await markItems(account, items.slice(5), 'owned', { quantity: 3 });
    await openApp(page, account);
    await openCollectionMenuItem(page, 'Trade poster');
    await writePosters(page, {
        'trade-grid-post': {},
        'trade-shelf-story': { layout: 'Shelf', size: 'Story' },
    });
});

test('opaque photos and a placeholder', async ({ page }) => {
    const moderator = await createAccount({ name: 'jelly', role: 'moderator' });
    const backdrops = ['#FFFFFF', '#F4C9C0', '#DCE3EA', '#2B2D42', '#FFFFFF'];
    const { items } = await findSeries('Velvet Circus');
    const photoItems = await Promise.all(
        backdrops.map(async (backdrop, index) => ({
            name: `Studio Shot ${index + 1}`,
            imageUrls: [
                await uploadProductPhoto(
                    moderator,
                    items[index]?.imageUrls[0] ?? '',
                    backdrop,
                    index % 2 === 0 ? 800 : 1000
                ),
            ],
        }))
    );
    const brand = await createSeriesWithItems(moderator, 'Press Photos', [
        ...photoItems,
        { name: 'Coming Soon' },
    ]);
    await openApp(page, moderator);
    await openSeriesBySearch(page, brand.name, 'Press Photos');
    await getButton(page, 'Poster of whole series').click();
    await writePosters(page, {
        'opaque-placeholder-shelf': {},
        'opaque-placeholder-grid': { layout: 'Grid', background: 'Sky blue' },
    });

    await getButton(page, 'Close').click();
    await page.getByRole('button', { name: 'Studio Shot 2' }).click();
    await getButton(page, 'Make poster').click();
    await writePosters(page, { 'opaque-single': {} });
    await moderator.api.delete(`/brands/${brand.id}`);
});
