import { expect, test } from 'vitest';
import { createJpeg, createSeries, createUpload, createUser } from '../../../../test/factories';
import { pullOwnership, putOwnership } from '../../../../test/ownership-requests';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();
const moderator = await createUser(server, { role: 'moderator' });

async function sendRequest(method, url, body) {
    return (await server.request(method, url, { as: moderator, body })).json();
}

test('a brand is created and renamed', async () => {
    const { id } = await sendRequest('POST', '/brands', { name: 'Tinwick' });

    await sendRequest('PUT', `/brands/${id}`, { name: ' The Tinwick Works ', sortName: 'Tinwick' });

    expect(await sendRequest('GET', `/brands/${id}`)).toMatchObject({
        name: 'The Tinwick Works',
        sortName: 'Tinwick',
    });
});

test('a brand that is sorted by its name stays so after a rename', async () => {
    const { id } = await sendRequest('POST', '/brands', { name: 'Pomlet' });

    const brand = await sendRequest('PATCH', `/brands/${id}`, { name: 'Omlet' });

    expect(brand.sortName).toBe('Omlet');
});

test('a null in a patch clears its field', async () => {
    const { id } = await createSeries(server);
    const coverUrl = await createUpload(server, moderator);
    await sendRequest('PATCH', `/series/${id}`, { releaseYear: 2026, coverUrl });

    const series = await sendRequest('PATCH', `/series/${id}`, {
        releaseYear: null,
        coverUrl: null,
    });

    expect(series).toMatchObject({ releaseYear: null, coverUrl: null });
});

test('a name that differs only in case or width is taken', async () => {
    await sendRequest('POST', '/brands', { name: 'Glubbo' });

    expect((await sendRequest('POST', '/brands', { name: 'ＧLUBBO' })).code).toBe('name_taken');
});

test('a new cover changes the tint of its series', async () => {
    const { id, brandId, name } = await createSeries(server);
    const coverUrl = await createUpload(server, moderator, await createJpeg('#2848c8'));

    const series = await sendRequest('PUT', `/series/${id}`, { brandId, name, coverUrl });

    expect(series).toMatchObject({ coverUrl, tintColor: expect.stringMatching(/^#2.4.C.$/) });
});

test('moving a series updates the counts of both brands', async () => {
    const [moved, other] = [await createSeries(server), await createSeries(server)];

    await sendRequest('PUT', `/series/${moved.id}`, { brandId: other.brandId, name: moved.name });

    expect((await sendRequest('GET', `/brands/${moved.brandId}`)).seriesCount).toBe(0);
    expect((await sendRequest('GET', `/brands/${other.brandId}`)).seriesCount).toBe(2);
});

test('new items are appended in order and counted', async () => {
    const { id } = await createSeries(server, { itemCount: 1 });

    const { data } = await sendRequest('POST', `/series/${id}/items`, {
        items: [{ name: 'Zebra' }, { name: 'Ant', isSecret: true }],
    });

    expect(data.map(({ name }) => name)).toEqual(['Figure 1', 'Zebra', 'Ant']);
    expect(await sendRequest('GET', `/series/${id}`)).toMatchObject({
        itemCount: 2,
        secretCount: 1,
    });
});

test('a taken name adds none of the new items', async () => {
    const { id } = await createSeries(server, { itemCount: 1 });

    const { code } = await sendRequest('POST', `/series/${id}/items`, {
        items: [{ name: 'Zebra' }, { name: 'Figure  1' }],
    });

    expect(code).toBe('name_taken');
    expect((await sendRequest('GET', `/series/${id}/items`)).data).toHaveLength(1);
});

test("an edit keeps an item's existing image beside a new upload", async () => {
    const { items } = await createSeries(server, { images: [await createJpeg()] });
    const item = await sendRequest('GET', `/items/${items[0].id}`);
    const imageUrls = [await createUpload(server, moderator), ...item.imageUrls];

    expect(
        (await sendRequest('PUT', `/items/${item.id}`, { ...item, imageUrls })).imageUrls
    ).toEqual(imageUrls);
});

test("a collector's photo cannot become a catalogue image", async () => {
    const logoUrl = await createUpload(server, await createUser(server));

    expect((await sendRequest('POST', '/brands', { name: 'Vesperine', logoUrl })).code).toBe(
        'unknown_media'
    );
});

test('a moved item goes to the end of its new series', async () => {
    const [source, target] = [await createSeries(server), await createSeries(server)];

    await sendRequest('PUT', `/items/${source.items[0].id}`, {
        seriesId: target.id,
        name: 'Moved',
    });

    expect((await sendRequest('GET', `/series/${target.id}/items`)).data.at(-1).name).toBe('Moved');
    expect((await sendRequest('GET', `/series/${source.id}`)).itemCount).toBe(2);
});

test('renaming and moving an item keeps its ownership', async () => {
    const [source, target] = [await createSeries(server), await createSeries(server)];
    const collector = await createUser(server);
    const record = await putOwnership(server, collector, source.items[0]);

    await sendRequest('PUT', `/items/${record.itemId}`, { seriesId: target.id, name: 'Moved' });

    expect((await pullOwnership(server, collector)).data).toEqual([record]);
});

test('items are reordered', async () => {
    const { id, items } = await createSeries(server);
    const itemIds = items.map((item) => item.id).reverse();

    const { data } = await sendRequest('PUT', `/series/${id}/item-order`, { itemIds });

    expect(data.map((item) => item.id)).toEqual(itemIds);
});

test('an order that leaves out an item is a conflict', async () => {
    const { id, items } = await createSeries(server);
    const itemIds = [items[1].id, items[0].id, items[0].id];

    expect((await sendRequest('PUT', `/series/${id}/item-order`, { itemIds })).code).toBe(
        'conflict'
    );
});
