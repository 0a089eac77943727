import { sql } from 'drizzle-orm';
import { computeSha256 } from '../hash';
import { type Executor, getOnlyRow } from './client';
import { definePreparedQuery } from './prepared-query';
import { installation } from './schema';

const SYNC_CURSOR = /^([\da-f]{16})\.(\d{1,15})$/;

/** A position in a sequence of versions. Versions are comparable only within one `epoch`. */
export type SyncPosition = { epoch: string; version: number };

const selectInstallation = definePreparedQuery('installation', (executor) =>
    executor.select({ id: installation.id, tableOid: sql<number>`tableoid` }).from(installation)
);

/** A restored dump reuses versions, but its tables get new OIDs, which starts a new epoch. */
async function getEpoch(executor: Executor, scope: string): Promise<string> {
    const { id, tableOid } = getOnlyRow(await selectInstallation(executor));
    return computeSha256(`${id} ${tableOid} ${scope}`).slice(0, 16);
}

/** Reads `cursor`. One from another database or `scope` starts over, with `isReset`. */
export async function resolveSyncCursor(
    executor: Executor,
    scope: string,
    cursor: string | undefined
): Promise<SyncPosition & { isReset: boolean }> {
    const epoch = await getEpoch(executor, scope);
    const [, cursorEpoch, version] = cursor?.match(SYNC_CURSOR) ?? [];
    if (cursorEpoch === epoch) return { epoch, version: Number(version), isReset: false };
    return { epoch, version: 0, isReset: Boolean(cursor) };
}

/** Returns the cursors of a page of at most `pageSize` `rows` that follow `start`. */
export function createSyncCursors(
    start: SyncPosition,
    rows: { version: number }[],
    pageSize: number
): { syncCursor: string; nextCursor: string | null } {
    const syncCursor = `${start.epoch}.${rows.at(-1)?.version ?? start.version}`;
    return { syncCursor, nextCursor: rows.length === pageSize ? syncCursor : null };
}
