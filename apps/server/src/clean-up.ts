import { lt } from 'drizzle-orm';
import { rateLimits, sessions, signInCodes } from './database/schema';
import type { StorageDependencies } from './dependencies';
import { deleteExpiredUploads } from './features/media/service';

/** Deletes expired codes, sessions, rate limit counters and uploads that were never used. */
export async function deleteExpiredData(dependencies: StorageDependencies): Promise<void> {
    const { database, clock } = dependencies;
    const now = clock.now();
    await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await database.delete(sessions).where(lt(sessions.expiresAt, now));
    await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    await deleteExpiredUploads(dependencies);
}
