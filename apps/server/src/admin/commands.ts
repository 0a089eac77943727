import { resolve } from 'node:path';
import { emailSchema } from '@boxling/contract';
import type { StorageDependencies } from '../dependencies';
import { grantModeratorRole } from '../features/auth/repository';
import { type ImportReport, importCatalogue } from '../features/catalogue-import/import-catalogue';

export async function runGrantModerator(
    { database }: StorageDependencies,
    address: string
): Promise<void> {
    const email = emailSchema.safeParse(address).data;
    if (!email) throw new Error(`${address} is not an e-mail address.`);
    if (!(await grantModeratorRole(database, email))) {
        throw new Error(`No account has the address ${email}. Sign in with it once, then retry.`);
    }
    console.log(`${email} is a moderator.`);
}

function printImportReport(report: ImportReport): void {
    for (const header of report.ignoredHeaders) console.log(`Ignored the column "${header}".`);
    for (const { name, lineNumbers } of report.repeatedItems) {
        console.log(`Lines ${lineNumbers.join(', ')} repeat "${name}" and are one item.`);
    }
    const { brandCount, seriesCount, itemCount, changedItemCount } = report;
    console.log(
        `Imported brands: ${brandCount}, series: ${seriesCount}, items: ${itemCount} (${changedItemCount} new or changed).`
    );
}

export async function runImportCatalogue(
    dependencies: StorageDependencies,
    csvPath: string
): Promise<void> {
    // npm runs scripts in the package's directory, and passes the caller's in INIT_CWD.
    const absolutePath = resolve(process.env.INIT_CWD ?? '', csvPath);
    printImportReport(await importCatalogue(dependencies, absolutePath));
}
