import { buildApp } from '../../apps/server/src/app';
import {
    createSettings,
    httpEnvironmentSchema,
    parseEnvironment,
} from '../../apps/server/src/config';
import { exitWithError, openStorage, startServer } from '../../apps/server/src/process';
import { allowPreviewOrigin } from './cors';
import { ensureDatabaseExists } from './create-database';
import { createDevMailer, registerSignInCodeRoute } from './dev-mailer';
import { seedDatabase } from './seed';
import { TEST_LOGINS } from './test-logins';

const DEV_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/boxling_dev';

function printTestLogins(): void {
    console.log('Test logins (sign-in codes are printed here, unless SMTP_URL is set):');
    for (const { email, description } of Object.values(TEST_LOGINS)) {
        console.log(`  ${email.padEnd(24)} ${description}`);
    }
}

async function main(): Promise<void> {
    const environment = parseEnvironment(httpEnvironmentSchema, {
        ...process.env,
        DATABASE_URL: process.env.DATABASE_URL || DEV_DATABASE_URL,
        LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    });
    await ensureDatabaseExists(environment.DATABASE_URL);
    const dependencies = {
        ...(await openStorage(environment)),
        mailer: createDevMailer(),
        settings: createSettings(environment),
    };
    await seedDatabase(dependencies);

    const app = await buildApp(dependencies);
    await allowPreviewOrigin(app);
    registerSignInCodeRoute(app, dependencies.mailer);
    await startServer(app, dependencies, environment);
    printTestLogins();
}

main().catch(exitWithError);
