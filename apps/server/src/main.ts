import { buildApp } from './app';
import { createSettings, parseEnvironment, serverEnvironmentSchema } from './config';
import { createSmtpMailer } from './features/auth/mailer';
import { exitWithError, openStorage, startServer } from './process';

async function main(): Promise<void> {
    const environment = parseEnvironment(serverEnvironmentSchema, process.env);
    const dependencies = {
        ...(await openStorage(environment)),
        mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
        settings: createSettings(environment),
    };
    await startServer(await buildApp(dependencies), dependencies, environment);
}

main().catch(exitWithError);
