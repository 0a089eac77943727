import { fileURLToPath } from 'node:url';
import { users } from '../../apps/server/src/database/schema';
import type { StorageDependencies } from '../../apps/server/src/dependencies';
import { importCatalogue } from '../../apps/server/src/features/catalogue-import/import-catalogue';

const SAMPLE_CATALOGUE_PATH = fileURLToPath(
    new URL('../sample-catalogue/catalogue.csv', import.meta.url)
);

/** Imports only into a database without accounts, so that a restart keeps a moderator's edits. */
export async function seedCatalogue(dependencies: StorageDependencies): Promise<void> {
    const userCount = await dependencies.database.$count(users);
    if (userCount === 0) await importCatalogue(dependencies, SAMPLE_CATALOGUE_PATH);
}
