import type { Executor } from './client';

/** The value of each `sql.placeholder` of a query, by name. */
export type PlaceholderValues = Record<string, unknown>;

type PreparedQuery<Result> = { execute(values: PlaceholderValues): Promise<Result> };

/** The name of a query that PostgreSQL must plan anew for the values of each execution. */
export const UNNAMED_STATEMENT = '';

/**
 * Defines a frequent query, which Drizzle then builds once and PostgreSQL parses once for each
 * connection. Both take longer than running it. `name` must be unique.
 */
export function definePreparedQuery<Result>(
    name: string,
    buildQuery: (executor: Executor) => { prepare(name: string): PreparedQuery<Result> }
): (executor: Executor, values?: PlaceholderValues) => Promise<Result> {
    const queries = new WeakMap<Executor, PreparedQuery<Result>>();
    return function runQuery(executor: Executor, values: PlaceholderValues = {}): Promise<Result> {
        const query = queries.get(executor) ?? buildQuery(executor).prepare(name);
        queries.set(executor, query);
        return query.execute(values);
    };
}
