import { randomBytes } from 'node:crypto';
import { createItemNameKey } from '@boxling/contract';
import sharp from 'sharp';
import { getOnlyRow } from '../src/database/client';
import {
    brands,
    type ItemRow,
    itemImages,
    items,
    type SeriesRow,
    series,
    type UserRow,
    users,
} from '../src/database/schema';
import type { StorageDependencies } from '../src/dependencies';
import { createSession } from '../src/features/auth/sessions';
import { storeImage } from '../src/features/media/service';

export type TestUser = UserRow & { token: string };
export type TestSeries = SeriesRow & { items: ItemRow[] };

function createUniqueName(prefix: string): string {
    return `${prefix}_${randomBytes(5).toString('hex')}`;
}

/** Creates a signed-in collector with a handle. */
export async function createUser(
    server: StorageDependencies,
    overrides: Partial<UserRow> = {}
): Promise<TestUser> {
    const handle = createUniqueName('user');
    const values = { email: `${handle}@example.com`, handle, displayName: handle, ...overrides };
    const user = getOnlyRow(await server.database.insert(users).values(values).returning());
    return { ...user, token: await createSession(server, user.id) };
}

export function createJpeg(color = '#cc3366', width = 64, height = 48): Promise<Buffer> {
    return sharp({ create: { width, height, channels: 3, background: color } })
        .jpeg()
        .toBuffer();
}

/** Creates a multipart body with `content` in the field `file`. */
export function createFileForm(content: Buffer): FormData {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
    return form;
}

/** Stores an image as an upload of `uploader`, and returns its URL. */
export async function createUpload(
    server: StorageDependencies,
    uploader: { id: string },
    source?: Buffer
): Promise<string> {
    const { id } = await storeImage(server, source ?? (await createJpeg()), uploader.id);
    return server.mediaStorage.getUrl(id);
}

/** Creates a brand with one series. The item at each index of `images` gets that image. */
export async function createSeries(
    server: StorageDependencies,
    {
        itemCount = 3,
        secretCount = 0,
        images = [],
    }: { itemCount?: number; secretCount?: number; images?: Buffer[] } = {}
): Promise<TestSeries> {
    const { database } = server;
    const name = createUniqueName('name');
    const brand = getOnlyRow(
        await database
            .insert(brands)
            .values({ name, nameKey: name, sortName: name, seriesCount: 1 })
            .returning()
    );
    const seriesRow = getOnlyRow(
        await database
            .insert(series)
            .values({ brandId: brand.id, name, nameKey: name, itemCount, secretCount })
            .returning()
    );
    const itemRows = await database
        .insert(items)
        .values(
            Array.from({ length: itemCount + secretCount }, (_, position) => ({
                seriesId: seriesRow.id,
                name: `Figure ${position + 1}`,
                nameKey: createItemNameKey(`Figure ${position + 1}`),
                isSecret: position >= itemCount,
                position,
            }))
        )
        .returning();
    for (const [index, item] of itemRows.entries()) {
        const source = images[index];
        if (!source) continue;
        const { id } = await storeImage(server, source, null);
        await database.insert(itemImages).values({ itemId: item.id, position: 0, mediaId: id });
    }
    return { ...seriesRow, items: itemRows };
}
