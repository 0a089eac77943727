import type { Executor } from './client';

/** Builds a frequent query once per database, since Drizzle takes longer to build than to run it. */
export function definePreparedQuery<Query>(
    prepareQuery: (executor: Executor) => Query
): (executor: Executor) => Query {
    const queries = new WeakMap<Executor, Query>();
    return function getPreparedQuery(executor: Executor): Query {
        const query = queries.get(executor) ?? prepareQuery(executor);
        queries.set(executor, query);
        return query;
    };
}
