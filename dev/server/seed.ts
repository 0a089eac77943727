import type { Dependencies } from '../../apps/server/src/dependencies';
import { seedCatalogue } from './seed-catalogue';
import { seedCollectors } from './seed-collectors';
import { seedPosts } from './seed-posts';
import { seedTestLogins } from './seed-test-logins';

/** Runs at every start, so each step leaves data that it finds as it is. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
    await seedCatalogue(dependencies);
    await seedTestLogins(dependencies);
    await seedCollectors(dependencies);
    await seedPosts(dependencies);
}
