import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createJpeg, createSeries, createUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';
import { computeTintColor } from '../tint-color';

const server = await createTestServer();
const moderator = await createUser(server, { role: 'moderator' });

test('series are listed in natural order', async () => {
    const brand = (
        await server.request('POST', '/brands', { as: moderator, body: { name: 'Pomlet' } })
    ).json();
    for (const name of ['Series 10', 'series 2', 'Animals']) {
        await server.request('POST', '/series', {
            as: moderator,
            body: { brandId: brand.id, name },
        });
    }

    const { data } = (await server.request('GET', `/brands/${brand.id}/series`)).json();

    expect(data.map(({ name }) => name)).toEqual(['Animals', 'series 2', 'Series 10']);
});

test('a visitor lists the items of a series in their order', async () => {
    const series = await createSeries(server, { itemCount: 12, secretCount: 1 });

    const { data } = (await server.request('GET', `/series/${series.id}/items`)).json();

    expect(data.map(({ id }) => id)).toEqual(series.items.map(({ id }) => id));
});

test.each([
    '/brands/br_0',
    '/brands/br_0/series',
    '/series/se_0',
    '/series/se_0/items',
    '/items/it_0',
])('GET %s answers 404', async (url) => {
    expect((await server.request('GET', url)).statusCode).toBe(404);
});

async function computeCoverTint(figureColor, background) {
    const margins = { top: 40, bottom: 40, left: 40, right: 40 };
    const cover = await sharp(await createJpeg(figureColor, 80, 80))
        .extend({ ...margins, background })
        .png()
        .toBuffer();
    return computeTintColor(cover);
}

test('the tint of a cover is its backdrop', async () => {
    expect(await computeCoverTint('#d04050', '#3080d0')).toMatch(/^#3.(7|8).(C|D).$/);
});

test('the tint of a cover with a white backdrop is its figure', async () => {
    expect(await computeCoverTint('#d84858', 'white')).toMatch(/^#D.4.5.$/);
});

test('a white cover has a white tint', async () => {
    expect(await computeCoverTint('white', 'white')).toBe('#FFFFFF');
});
