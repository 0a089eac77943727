import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createJpeg } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';
import { brands, media } from '../../../database/schema';
import {
    defineBrandQuery,
    defineItemQuery,
    defineSeriesQuery,
} from '../../catalogue/entry-queries';
import { importCatalogue } from '../import-catalogue';

const HEADER = 'brand,series,item,release_year,is_secret,rarity,images,brand_logo,series_cover';
const ROWS = [
    'Glubbo,Deep Sea,Moon Jelly,2026,false,1/12,red.jpg|blue.jpg,red.jpg,blue.jpg',
    'Glubbo,Deep Sea,Octo Cap,2026,,1/12',
    'Glubbo,Deep Sea,Abyss Glow,2026,yes,1/144',
];

const findBrands = defineBrandQuery('all_brands', undefined);
const findSeries = defineSeriesQuery('all_series', undefined);
const findItems = defineItemQuery('all_items', undefined);

const server = await createTestServer();
const directory = server.mediaDirectory;
await writeFile(join(directory, 'red.jpg'), await createJpeg('red'));
await writeFile(join(directory, 'blue.jpg'), await createJpeg('blue'));
await writeFile(join(directory, 'broken.jpg'), 'not an image');

beforeEach(async () => {
    await server.database.execute(sql`truncate brands, media, catalogue_changes cascade`);
});

async function importRows(rows, header = HEADER) {
    const path = join(directory, 'catalogue.csv');
    await writeFile(path, [header, ...rows].join('\n'));
    return importCatalogue(server, path);
}

async function listItemNames() {
    return (await findItems(server)).map(({ name }) => name);
}

async function listStoredFiles() {
    return (await readdir(directory, { recursive: true })).filter((path) => path.endsWith('.webp'));
}

test('imports every column', async () => {
    await importRows(ROWS);

    const imageUrl = expect.stringMatching(/large\.webp$/);
    expect(await findBrands(server)).toMatchObject([
        { name: 'Glubbo', logoUrl: imageUrl, seriesCount: 1 },
    ]);
    expect(await findSeries(server)).toMatchObject([
        {
            name: 'Deep Sea',
            releaseYear: 2026,
            coverUrl: imageUrl,
            tintColor: expect.stringMatching(/^#0.0.F.$/),
            itemCount: 2,
            secretCount: 1,
        },
    ]);
    expect(await findItems(server)).toMatchObject([
        {
            name: 'Moon Jelly',
            isSecret: false,
            rarityText: '1/12',
            imageUrls: [imageUrl, imageUrl],
        },
        { name: 'Octo Cap', isSecret: false, imageUrls: [] },
        { name: 'Abyss Glow', isSecret: true, rarityText: '1/144' },
    ]);
});

test('importing a file again changes nothing', async () => {
    await importRows(ROWS);
    const { syncCursor } = (await server.request('GET', '/catalogue/changes')).json();

    await importRows(ROWS);

    expect(
        (await server.request('GET', `/catalogue/changes?cursor=${syncCursor}`)).json().data
    ).toEqual([]);
    expect(await server.database.$count(media)).toBe(2);
});

test('a filled cell updates an item, and a blank cell leaves it', async () => {
    await importRows(ROWS);
    const [item] = await findItems(server);

    await importRows(['GLUBBO,deep  sea,Moon Jelly,,,1/6']);

    expect((await findItems(server))[0]).toEqual({ ...item, rarityText: '1/6' });
});

test('a line break in a name becomes a space', async () => {
    await importRows(['Glubbo,Deep Sea,"Crab \nClaws"']);

    expect(await listItemNames()).toEqual(['Crab Claws']);
});

test('row order is item order', async () => {
    await importRows(ROWS);

    await importRows(['Glubbo,Deep Sea,Crab Claws', ...ROWS.toReversed()]);

    expect(await listItemNames()).toEqual(['Crab Claws', 'Abyss Glow', 'Octo Cap', 'Moon Jelly']);
});

test('a file with only a new item appends it', async () => {
    await importRows(ROWS);

    await importRows(['Glubbo,Deep Sea,Crab Claws']);

    expect(await listItemNames()).toEqual(['Moon Jelly', 'Octo Cap', 'Abyss Glow', 'Crab Claws']);
});

test('repeated rows are one item, and the report lists their lines', async () => {
    const report = await importRows([...ROWS, 'Glubbo,Deep Sea,Octo  Cap']);

    expect(report).toMatchObject({
        itemCount: 3,
        repeatedItems: [{ name: 'Octo Cap', lineNumbers: [3, 5] }],
    });
});

test('item names that differ in case are different items, also in a second import', async () => {
    const rows = ['Glubbo,Deep Sea,Octo Cap', 'Glubbo,Deep Sea,OCTO CAP'];
    await importRows(rows);

    await importRows(rows);

    expect(await listItemNames()).toEqual(['Octo Cap', 'OCTO CAP']);
});

test('the report lists the columns that were not understood', async () => {
    const report = await importRows(['Glubbo,Deep Sea,Octo Cap,9'], 'brand,series,item,price');

    expect(report.ignoredHeaders).toEqual(['price']);
});

test.each([
    ['Glubbo,,Crab', 'line 5: series must not be blank'],
    ['Glubbo,Deep Sea,Crab,soon', 'line 5: release_year "soon" must be a year from 1900 to 2100'],
    ['Glubbo,Deep Sea,Crab,,maybe', 'line 5: is_secret "maybe" must be true or false'],
    ['Glubbo,Deep Sea,Crab,,,,,,,extra', 'line 5: the row has more cells than the header'],
    ['Glubbo,Deep Sea,Crab,,,,absent.jpg', /line 5: .*absent.jpg: the file cannot be read/],
    ['Glubbo,Deep Sea,Crab,,,,broken.jpg', /line 5: .*broken.jpg: the file is not a readable/],
])('reports the line of "%s"', async (row, message) => {
    await expect(importRows([...ROWS, row])).rejects.toThrow(message);
});

test('names the required columns that the header lacks', async () => {
    await expect(importRows(['Octo Cap'], 'item')).rejects.toThrow(
        'line 1: the header lacks required columns: brand, series'
    );
});

test('a failed import leaves no row or file', async () => {
    const filesBefore = await listStoredFiles();

    await expect(importRows([...ROWS, 'Glubbo,,Crab'])).rejects.toThrow('Nothing was imported.');

    expect([await server.database.$count(brands), await server.database.$count(media)]).toEqual([
        0, 0,
    ]);
    expect(await listStoredFiles()).toEqual(filesBefore);
});
