import { is, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as schema from './schema';

/** Like `inArray`, but sends one array parameter, so the length of `values` has no limit. */
export function isAnyOf(column: PgColumn, values: readonly string[] | Placeholder): SQL {
    return sql`${column} = any(${sql.param(values)})`;
}

/** Lists the columns whose foreign key blocks the deletion of a row of `idColumn`'s table. */
function listRestrictingColumns(idColumn: PgColumn): PgColumn[] {
    return Object.values<unknown>(schema)
        .filter((value) => is(value, PgTable))
        .flatMap((table) => getTableConfig(table).foreignKeys)
        .filter(({ onDelete }) => onDelete !== 'cascade' && onDelete !== 'set null')
        .map((foreignKey) => foreignKey.reference())
        .filter(({ foreignColumns }) => foreignColumns.includes(idColumn))
        .flatMap(({ columns }) => columns);
}

/** Matches the rows of `idColumn`'s table that no foreign key keeps from being deleted. */
export function isUnreferenced(idColumn: PgColumn): SQL {
    const conditions = listRestrictingColumns(idColumn).map(
        (column) => sql`not exists (select from ${column.table} where ${column} = ${idColumn})`
    );
    return sql`(${sql.join(conditions, sql` and `)})`;
}
