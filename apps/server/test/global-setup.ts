import type { TestProject } from 'vitest/node';
import { createDatabase } from '../src/database/client';
import { migrateDatabase } from '../src/database/migrate';
import {
    createTemporaryDatabase,
    dropDatabase,
    getDatabaseUrl,
    runAdminStatement,
} from './databases';

declare module 'vitest' {
    interface ProvidedContext {
        templateDatabaseName: string;
    }
}

async function dropTemplateAndClones(templateName: string): Promise<void> {
    const { rows } = await runAdminStatement(
        `select datname from pg_database where starts_with(datname, '${templateName}')`
    );
    await Promise.all(rows.map(({ datname }) => dropDatabase(datname)));
}

/** Creates the migrated database that each test file clones, and returns the teardown. */
export default async function createTemplateDatabase(
    project: TestProject
): Promise<() => Promise<void>> {
    const templateName = await createTemporaryDatabase('boxling_test');
    const database = createDatabase(getDatabaseUrl(templateName));
    await migrateDatabase(database);
    await database.$client.end();
    project.provide('templateDatabaseName', templateName);
    return () => dropTemplateAndClones(templateName);
}
