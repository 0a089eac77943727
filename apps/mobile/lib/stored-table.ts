import pLimit from 'p-limit';
import { z } from 'zod';

/** The part of AsyncStorage that a stored table uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiSet(entries: [string, string][]): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

/** Keys with this prefix hold data that can be downloaded again. */
export const CACHE_KEY_PREFIX = 'boxling:cache/';

const SHARDS_PER_READ = 8;

type TableRow = readonly [id: string, ...columns: unknown[]];

type StoredTableOptions<Header, Row extends TableRow> = {
    storage: KeyValueStorage;
    keyPrefix: string;
    formatVersion: number;
    headerSchema: z.ZodType<Header>;
    /** The schema of the rows of one shard. */
    rowsSchema: z.ZodType<Row[]>;
    getHeader(): Header;
    /** Returns the current row of `id`, or undefined if it has been deleted. */
    getRow(id: string): Row | undefined;
};

type RowsListener<Header, Row> = (rows: Row[], header: Header | null) => void;

/** `isIntact` is false if the header or a shard is absent, corrupt or of another version. */
type LoadResult<Header> = { header: Header | null; isIntact: boolean };

export type StoredTable<Header, Row> = {
    /** Reads a few shards at a time, to keep the UI responsive. Rejects if storage fails. */
    load(onRows: RowsListener<Header, Row>): Promise<LoadResult<Header>>;
    /** Writes the shards of `changedIds` and of earlier failed saves, then the header. */
    save(changedIds: Iterable<string>): Promise<void>;
    erase(): Promise<void>;
};

/** Ids end in a serial number, so a shard holds at most 100 rows, however large the table. */
function getShardName(id: string): string {
    return id.slice(0, -2);
}

function parseEntry<Value>(schema: z.ZodType<Value>, json: string | null): Value | null {
    try {
        return schema.parse(JSON.parse(json ?? 'null'));
    } catch {
        return null;
    }
}

async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function eraseKeys(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
    const keys = await listKeys(storage, keyPrefix);
    if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * Persists a large in-memory table as many small entries, so that an edit rewrites one shard and
 * no entry approaches Android's 2 MB limit. Operations run one at a time, in call order.
 */
export function createStoredTable<Header, Row extends TableRow>(
    options: StoredTableOptions<Header, Row>
): StoredTable<Header, Row> {
    const { storage, keyPrefix, formatVersion: version } = options;
    const headerKey = `${keyPrefix}header`;
    const shardKeyPrefix = `${keyPrefix}shard/`;
    const entrySchema = z.object({ version: z.literal(version) });
    const shardSchema = entrySchema.extend({ rows: options.rowsSchema });
    const headerSchema = entrySchema.extend({ shardCount: z.int(), header: options.headerSchema });

    const idsByShard = new Map<string, string[]>();
    const dirtyShards = new Set<string>();
    const runInOrder = pLimit(1);
    let savedHeaderJson: string | null = null;

    function registerId(id: string): string {
        const shardName = getShardName(id);
        const ids = idsByShard.get(shardName) ?? [];
        if (!ids.includes(id)) ids.push(id);
        idsByShard.set(shardName, ids);
        return shardName;
    }

    function serializeShard(shardName: string): [string, string] {
        const ids = idsByShard.get(shardName) ?? [];
        const rows = ids.map(options.getRow).filter((row) => row !== undefined);
        return [shardKeyPrefix + shardName, JSON.stringify({ version, rows })];
    }

    async function readTable(onRows: RowsListener<Header, Row>): Promise<LoadResult<Header>> {
        const [headerEntry] = await storage.multiGet([headerKey]);
        const stored = parseEntry(headerSchema, headerEntry?.[1] ?? null);
        const keys = await listKeys(storage, shardKeyPrefix);
        let validShardCount = 0;
        for (let start = 0; start < keys.length; start += SHARDS_PER_READ) {
            const entries = await storage.multiGet(keys.slice(start, start + SHARDS_PER_READ));
            for (const [key, json] of entries) {
                const shard = parseEntry(shardSchema, json);
                if (!shard) continue;
                validShardCount += 1;
                const ids = shard.rows.map((row) => row[0]);
                idsByShard.set(key.slice(shardKeyPrefix.length), ids);
                onRows(shard.rows, stored?.header ?? null);
            }
        }
        if (!stored) return { header: null, isIntact: false };
        const expectedShardCount = Math.max(stored.shardCount, keys.length);
        return { header: stored.header, isIntact: validShardCount === expectedShardCount };
    }

    async function writeDirtyShards(): Promise<void> {
        const shardNames = Array.from(dirtyShards);
        dirtyShards.clear();
        const shardCount = idsByShard.size;
        const headerJson = JSON.stringify({ version, shardCount, header: options.getHeader() });
        try {
            if (shardNames.length > 0) await storage.multiSet(shardNames.map(serializeShard));
        } catch (error) {
            for (const shardName of shardNames) dirtyShards.add(shardName);
            throw error;
        }
        // Written last: a sync cursor in the header must never be ahead of the stored rows.
        if (headerJson !== savedHeaderJson) await storage.multiSet([[headerKey, headerJson]]);
        savedHeaderJson = headerJson;
    }

    return {
        load: (onRows) => runInOrder(() => readTable(onRows)),
        save(changedIds) {
            for (const id of changedIds) dirtyShards.add(registerId(id));
            return runInOrder(writeDirtyShards);
        },
        erase: () => runInOrder(() => eraseKeys(storage, keyPrefix)),
    };
}
