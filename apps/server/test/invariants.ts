import { sql } from 'drizzle-orm';
import type { Executor } from '../src/database/client';

type CountError = { column: string; id: string; stored: number; actual: number };

/** Lists each stored count that differs from the number of rows that it counts. */
export async function listCountErrors(executor: Executor): Promise<CountError[]> {
    const { rows } = await executor.execute<CountError>(sql`
        select * from (
            select 'follower_count', id, follower_count,
                (select count(*)::int from follows where followee_id = users.id)
            from users
            union all
            select 'following_count', id, following_count,
                (select count(*)::int from follows where follower_id = users.id)
            from users
            union all
            select 'owned_count', id, owned_count,
                (select count(*)::int from ownership where user_id = users.id and status = 'owned')
            from users
            union all
            select 'comment_count', id, comment_count,
                (select count(*)::int from comments where post_id = posts.id and not is_deleted)
            from posts
        ) counts ("column", id, stored, actual)
        where stored <> actual`);
    return rows;
}

/** Lists the tables in which any row holds `text`. */
export async function listTablesContaining(executor: Executor, text: string): Promise<string[]> {
    const { rows } = await executor.execute<{ tablename: string }>(sql`
        with app_tables as materialized (select tablename from pg_tables where schemaname = 'public')
        select tablename from app_tables
        where strpos(table_to_xml(tablename::text::regclass, true, true, '')::text, ${text}) > 0`);
    return rows.map(({ tablename }) => tablename);
}
