import { parseEnvironment, storageEnvironmentSchema } from '../config';
import { exitWithError, openStorage } from '../process';
import { runGrantModerator, runImportCatalogue } from './commands';

const USAGE = `Usage: npm run admin -- <command>

  grant-moderator <email>       Give an existing account the moderator role
  import-catalogue <file.csv>   Add or update brands, series and items

Set DATABASE_URL and MEDIA_DIRECTORY as for the server.`;

const COMMANDS = new Map([
    ['grant-moderator', runGrantModerator],
    ['import-catalogue', runImportCatalogue],
]);

async function runCommand([name = '', argument, ...extraArguments]: string[]): Promise<void> {
    if (name === '--help') return console.log(USAGE);
    const command = COMMANDS.get(name);
    if (!command || !argument || extraArguments.length > 0) throw new Error(USAGE);

    const dependencies = await openStorage(parseEnvironment(storageEnvironmentSchema, process.env));
    await command(dependencies, argument);
    await dependencies.database.$client.end();
}

runCommand(process.argv.slice(2)).catch(exitWithError);
