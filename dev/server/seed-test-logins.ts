import { eq, inArray } from 'drizzle-orm';
import { items, series, users } from '../../apps/server/src/database/schema';
import type { StorageDependencies } from '../../apps/server/src/dependencies';
import { writeOwnership } from '../../apps/server/src/features/ownership/service';
import { SAMPLE_COLLECTION } from './sample-collection';
import { TEST_LOGINS } from './test-logins';

async function seedCollection(dependencies: StorageDependencies, userId: string): Promise<void> {
    const rows = await dependencies.database
        .select({ itemId: items.id, itemName: items.name, seriesName: series.name })
        .from(items)
        .innerJoin(series, eq(series.id, items.seriesId))
        .where(inArray(series.name, Object.keys(SAMPLE_COLLECTION)));
    const updatedAt = dependencies.clock.now().toISOString();
    const changes = rows.map(({ itemId, itemName, seriesName }) => ({
        itemId,
        status: 'owned' as const,
        quantity: 1,
        note: '',
        updatedAt,
        ...SAMPLE_COLLECTION[seriesName]?.[itemName],
    }));
    await writeOwnership(
        dependencies,
        userId,
        changes.filter(({ status }) => status !== 'none')
    );
}

/** The new collector has no account, so that its first sign-in asks for a handle. */
export async function seedTestLogins(dependencies: StorageDependencies): Promise<void> {
    const { collector, moderator } = TEST_LOGINS;
    const createdUsers = await dependencies.database
        .insert(users)
        .values([
            { email: collector.email, handle: collector.handle, displayName: 'Jelly' },
            {
                email: moderator.email,
                handle: moderator.handle,
                displayName: 'Box Keeper',
                role: 'moderator',
            },
        ])
        .onConflictDoNothing()
        .returning();
    const createdCollector = createdUsers.find(({ email }) => email === collector.email);
    if (createdCollector) await seedCollection(dependencies, createdCollector.id);
}
