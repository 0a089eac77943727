import { fileURLToPath } from 'node:url';
import type { OwnershipBatch } from '@boxling/contract';
import { eq, inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { getOnlyRow } from '../../apps/server/src/database/client';
import { items, series, users } from '../../apps/server/src/database/schema';
import type { StorageDependencies } from '../../apps/server/src/dependencies';
import { followUser } from '../../apps/server/src/features/follows/service';
import { storeImage } from '../../apps/server/src/features/media/service';
import { writeOwnership } from '../../apps/server/src/features/ownership/service';
import {
    SAMPLE_COLLECTORS,
    type SampleCollection,
    type SampleCollector,
} from './sample-collectors';

const ITEM_IMAGES_URL = new URL('../sample-catalogue/items/', import.meta.url);
/** The square around a sample figure's head, in fractions of the image's side. */
const HEAD_SQUARE = { top: 0.08, side: 0.68 };

function getSampleEmail({ handle }: SampleCollector): string {
    return `${handle}@boxling.test`;
}

async function renderAvatar({ image, background }: SampleCollector['avatar']): Promise<Buffer> {
    const figure = sharp(fileURLToPath(new URL(image, ITEM_IMAGES_URL)));
    const { width } = await figure.metadata();
    const side = Math.round(width * HEAD_SQUARE.side);
    const left = Math.round((width - side) / 2);
    const top = Math.round(width * HEAD_SQUARE.top);
    return figure
        .extract({ left, top, width: side, height: side })
        .flatten({ background })
        .png()
        .toBuffer();
}

async function seedCollection(
    dependencies: StorageDependencies,
    userId: string,
    collection: SampleCollection
): Promise<void> {
    const rows = await dependencies.database
        .select({ item: items, seriesName: series.name })
        .from(items)
        .innerJoin(series, eq(series.id, items.seriesId));
    const updatedAt = dependencies.clock.now().toISOString();
    const changes = rows.flatMap(({ item, seriesName }): OwnershipBatch['changes'] => {
        const change = { itemId: item.id, note: '', updatedAt };
        if (collection.wantedNames.includes(item.name)) {
            return [{ ...change, status: 'wanted', quantity: 0 }];
        }
        const isOwned = item.position < (collection.ownedCounts[seriesName] ?? 0);
        const quantity = collection.quantities[item.name] ?? (isOwned ? 1 : 0);
        return quantity > 0 ? [{ ...change, status: 'owned', quantity }] : [];
    });
    await writeOwnership(dependencies, userId, changes);
}

/** Creates the collector, or completes the profile of a test login. Returns the user's id. */
async function seedCollector(
    dependencies: StorageDependencies,
    collector: SampleCollector
): Promise<string> {
    const { handle, displayName, bio, showsTradeList, collection } = collector;
    const avatar = await storeImage(dependencies, await renderAvatar(collector.avatar), null);
    const profile = { displayName, bio, showsTradeList, avatarMediaId: avatar.id };
    const { id } = getOnlyRow(
        await dependencies.database
            .insert(users)
            .values({ ...profile, handle, email: getSampleEmail(collector) })
            .onConflictDoUpdate({ target: users.handle, set: profile })
            .returning()
    );
    if (collection) await seedCollection(dependencies, id, collection);
    return id;
}

export async function seedCollectors(dependencies: StorageDependencies): Promise<void> {
    const { database } = dependencies;
    const sampleEmails = SAMPLE_COLLECTORS.map(getSampleEmail);
    if ((await database.$count(users, inArray(users.email, sampleEmails))) > 0) return;

    const collectors: (SampleCollector & { id: string })[] = [];
    for (const collector of SAMPLE_COLLECTORS) {
        collectors.push({ ...collector, id: await seedCollector(dependencies, collector) });
    }
    for (const { id, followedHandles } of collectors) {
        const followees = collectors.filter(({ handle }) => followedHandles.includes(handle));
        for (const followee of followees) await followUser(database, id, followee.id);
    }
}
