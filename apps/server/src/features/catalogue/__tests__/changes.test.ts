import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSeries, createUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';
import { installation } from '../../../database/schema';
import { editCatalogue } from '../edit-catalogue';
import { CHANGE_PAGE_SIZE, listCatalogueChanges } from '../list-changes';

const server = await createTestServer();
const moderator = await createUser(server, { role: 'moderator' });
const series = await createSeries(server, { itemCount: 1200 });
await editCatalogue(server.database, async (edit) => {
    for (const item of series.items) edit.markItem(item);
});

async function downloadChanges(cursor = '') {
    const page = (await server.request('GET', `/catalogue/changes?cursor=${cursor}`)).json();
    if (!page.nextCursor) return page;
    const rest = await downloadChanges(page.nextCursor);
    return { ...rest, isReset: page.isReset, data: [...page.data, ...rest.data] };
}

test('the first download pages through every entry once', async () => {
    const { data } = await downloadChanges();

    expect(data.flatMap(({ item }) => item?.id ?? [])).toEqual(series.items.map(({ id }) => id));
});

test('a download with nothing new keeps the cursor', async () => {
    const { syncCursor } = await downloadChanges();

    expect(await downloadChanges(syncCursor)).toEqual({
        data: [],
        nextCursor: null,
        syncCursor,
        isReset: false,
    });
});

test('a merged item arrives as a removal, with the new count of its series', async () => {
    const { syncCursor } = await downloadChanges();
    await server.request('POST', `/items/${series.items[0].id}/merge`, {
        as: moderator,
        body: { targetItemId: series.items[1].id },
    });

    expect((await downloadChanges(syncCursor)).data).toMatchObject([
        { type: 'series', series: { itemCount: 1199 } },
        { type: 'removal', entity: 'item', id: series.items[0].id },
    ]);
});

test('a deleted item arrives archived', async () => {
    const { syncCursor } = await downloadChanges();
    const { id } = series.items[2];
    await server.request('DELETE', `/items/${id}`, { as: moderator });

    expect((await downloadChanges(syncCursor)).data.at(-1).item).toMatchObject({
        id,
        isArchived: true,
    });
});

test('a phone that downloads during concurrent edits misses none', async () => {
    let { syncCursor } = await downloadChanges();
    const names = Array.from({ length: 40 }, (_, index) => `Brand ${index}`);
    const receivedNames = [];
    let pendingCount = names.length;
    for (const name of names) {
        server.request('POST', '/brands', { as: moderator, body: { name } }).then(() => {
            pendingCount -= 1;
        });
    }

    for (let isLastDownload = false; !isLastDownload;) {
        isLastDownload = pendingCount === 0;
        const page = await downloadChanges(syncCursor);
        receivedNames.push(...page.data.map(({ brand }) => brand.name));
        syncCursor = page.syncCursor;
    }

    expect(receivedNames.sort()).toEqual(names.sort());
});

test('a cursor from another public URL starts over', async () => {
    const { syncCursor } = await downloadChanges();
    const settings = { ...server.settings, publicUrl: 'https://moved.test' };

    const page = await listCatalogueChanges({ ...server, settings }, syncCursor);

    expect([page.isReset, page.data.length]).toEqual([true, CHANGE_PAGE_SIZE]);
});

test('a cursor from another database starts over', async () => {
    const { syncCursor, data } = await downloadChanges();
    await server.database.update(installation).set({ id: randomUUID() });

    expect(await downloadChanges(syncCursor)).toMatchObject({ isReset: true, data });
});

test('the download is compressed', async () => {
    const response = await server.request('GET', '/catalogue/changes', {
        headers: { 'accept-encoding': 'br, gzip' },
    });

    expect(response.headers['content-encoding']).toBe('gzip');
});
