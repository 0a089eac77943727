/** Keeps a multi-row insert below PostgreSQL's limit of 65,535 parameters. */
const BATCH_ROW_COUNT = 1000;

/** Splits `rows` into batches for multi-row inserts. No rows give no batches. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
    return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
        rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT)
    );
}
