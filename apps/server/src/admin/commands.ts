import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { emailSchema } from '@boxling/contract';
import type { StorageDependencies } from '../dependencies';
import { grantModeratorRole } from '../features/auth/repository';
import { type ImportReport, importCatalogue } from '../features/catalogue-import/import-catalogue';
import { indexCatalogue } from '../features/identify/indexer';
import { listPendingImages } from '../features/identify/repository';
import { createIndexingPool } from '../features/identify/worker-pools';

/** Each thread holds a copy of the network and a database connection. */
const MAX_INDEXING_THREAD_COUNT = 4;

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

async function indexPendingImages(dependencies: StorageDependencies): Promise<void> {
    const pendingImages = await listPendingImages(dependencies.database);
    console.log(`Indexing images for Identify: ${pendingImages.length}.`);
    const pool = createIndexingPool(Math.min(availableParallelism(), MAX_INDEXING_THREAD_COUNT));
    const failedMediaIds = new Set<string>();
    await indexCatalogue(dependencies, {
        pool,
        failedMediaIds,
        reportFailure: (mediaId: string, error: unknown): void =>
            console.error(`Image ${mediaId}: ${error}`),
    });
    await pool.close();
    if (failedMediaIds.size > 0) {
        throw new Error(`Images that could not be indexed: ${failedMediaIds.size}.`);
    }
    console.log('The items can be browsed and identified.');
}

export async function runImportCatalogue(
    dependencies: StorageDependencies,
    csvPath: string
): Promise<void> {
    // npm runs scripts in the package's directory, and passes the caller's in INIT_CWD.
    const absolutePath = resolve(process.env.INIT_CWD ?? '', csvPath);
    printImportReport(await importCatalogue(dependencies, absolutePath));
    await indexPendingImages(dependencies);
}
