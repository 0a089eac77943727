import { eq, or } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { media } from '../../database/schema';
import { resolveMediaUrls } from '../media/service';

/** Returns the media ids of `urls`: the moderator's uploads, or images that the entry has now. */
export async function resolveImages(
    executor: Executor,
    moderatorId: string,
    urls: string[],
    currentIds: string[]
): Promise<string[]> {
    const isAllowed = or(eq(media.uploaderId, moderatorId), isAnyOf(media.id, currentIds));
    const rows = await resolveMediaUrls(executor, urls, isAllowed);
    return rows.map(({ id }) => id);
}

export async function resolveImage(
    executor: Executor,
    moderatorId: string,
    url: string | null,
    currentId: string | null | undefined
): Promise<string | null> {
    if (url === null) return null;
    const [mediaId] = await resolveImages(
        executor,
        moderatorId,
        [url],
        currentId ? [currentId] : []
    );
    return mediaId ?? null;
}
