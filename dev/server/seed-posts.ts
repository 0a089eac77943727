import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { type Executor, getOnlyRow } from '../../apps/server/src/database/client';
import { items, posts, type UserRow, users } from '../../apps/server/src/database/schema';
import type { StorageDependencies } from '../../apps/server/src/dependencies';
import { createComment, deleteComment } from '../../apps/server/src/features/comments/service';
import { storeImage } from '../../apps/server/src/features/media/service';
import { createPost } from '../../apps/server/src/features/posts/service';
import { createReport } from '../../apps/server/src/features/reports/service';
import { OLDER_POSTS } from './sample-older-posts';
import { RECENT_POSTS, type SampleCrop, type SamplePost } from './sample-posts';

const HOUR_MS = 60 * 60 * 1000;

/** Returns `dependencies` with a clock that is `ageHours` behind. */
function backdateClock(dependencies: StorageDependencies, ageHours: number): StorageDependencies {
    const time = new Date(dependencies.clock.now().getTime() - ageHours * HOUR_MS);
    return { ...dependencies, clock: { now: () => time } };
}

async function getUserByHandle(executor: Executor, handle: string): Promise<UserRow> {
    return getOnlyRow(await executor.select().from(users).where(eq(users.handle, handle)));
}

async function getItemId(executor: Executor, name: string): Promise<string> {
    return getOnlyRow(await executor.select().from(items).where(eq(items.name, name))).id;
}

function readPhoto({ imagePath, background }: SamplePost, crop?: SampleCrop): Promise<Buffer> {
    const image = sharp(
        fileURLToPath(new URL(`../sample-catalogue/${imagePath}`, import.meta.url))
    );
    if (crop)
        image.extract({ left: crop.left, top: crop.top, width: crop.size, height: crop.size });
    return image.flatten({ background }).jpeg({ quality: 95 }).toBuffer();
}

async function seedPost(dependencies: StorageDependencies, sample: SamplePost): Promise<string> {
    const { database, mediaStorage } = dependencies;
    const { handle, ageHours, text, crops, itemNames } = sample;
    const { id: authorId } = await getUserByHandle(database, handle);
    const sources = await Promise.all(
        crops?.map((crop) => readPhoto(sample, crop)) ?? [readPhoto(sample)]
    );
    const uploads = await Promise.all(
        sources.map((source) => storeImage(dependencies, source, authorId))
    );
    const { resource } = await createPost(backdateClock(dependencies, ageHours), {
        authorId,
        text,
        photoUrls: uploads.map(({ id }) => mediaStorage.getUrl(id)),
        itemIds: await Promise.all(itemNames.map((name) => getItemId(database, name))),
    });
    return resource.id;
}

/** Spreads the comments evenly between the time of the post and now. */
async function seedComments(
    dependencies: StorageDependencies,
    postId: string,
    { ageHours, comments = [] }: SamplePost
): Promise<void> {
    for (const [index, { handle, text, isRemoved, reporterHandles = [] }] of comments.entries()) {
        const commentAgeHours = ageHours * (1 - (index + 1) / (comments.length + 1));
        const author = await getUserByHandle(dependencies.database, handle);
        const { resource } = await createComment(backdateClock(dependencies, commentAgeHours), {
            postId,
            author,
            text,
        });
        for (const reporterHandle of reporterHandles) {
            const reporter = await getUserByHandle(dependencies.database, reporterHandle);
            await createReport(dependencies, {
                reporterId: reporter.id,
                targetType: 'comment',
                targetId: resource.id,
                reason: 'spam',
            });
        }
        if (isRemoved) await deleteComment(dependencies, resource.id, author);
    }
}

export async function seedPosts(dependencies: StorageDependencies): Promise<void> {
    if ((await dependencies.database.$count(posts)) > 0) return;
    for (const sample of [...OLDER_POSTS, ...RECENT_POSTS]) {
        await seedComments(dependencies, await seedPost(dependencies, sample), sample);
    }
}
