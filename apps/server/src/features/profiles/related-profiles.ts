import type { Page, Profile } from '@boxling/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../../database/prepared-query';
import { blocks, follows, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { formatTimeCursor, parseTimeCursor } from '../../http/time-cursor';
import { isNotBlocked } from '../blocks/repository';
import { PROFILE_COLUMNS, PROFILE_PAGE_SIZE, serializeProfile } from './repository';

const FIRST_PAGE_POSITION = { time: 'infinity', id: null };

type ListOptions = { ownerId: string; viewerId: string | undefined; cursor: string | undefined };

/** `ownerColumn` holds the user whose list it is, and `memberColumn` the listed user. */
function defineProfileList(
    name: string,
    table: typeof follows | typeof blocks,
    { ownerColumn, memberColumn }: { ownerColumn: PgColumn; memberColumn: PgColumn }
): (dependencies: StorageDependencies, options: ListOptions) => Promise<Page<Profile>> {
    const position = sql`(${sql.placeholder('time')}, ${sql.placeholder('id')})`;
    const selectRows = definePreparedQuery(name, (executor) =>
        executor
            .select({ ...PROFILE_COLUMNS, relatedAt: table.createdAt })
            .from(table)
            .innerJoin(users, eq(users.id, memberColumn))
            .where(
                and(
                    eq(ownerColumn, sql.placeholder('ownerId')),
                    sql`(${table.createdAt}, ${memberColumn}) < ${position}`,
                    table === blocks ? undefined : isNotBlocked(memberColumn)
                )
            )
            .orderBy(desc(table.createdAt), desc(memberColumn))
            .limit(PROFILE_PAGE_SIZE)
    );
    return async ({ database, mediaStorage }, { cursor, ...ids }) => {
        const start = parseTimeCursor(cursor) ?? FIRST_PAGE_POSITION;
        const rows = await selectRows(database, { ...ids, ...start });
        const last = rows[PROFILE_PAGE_SIZE - 1];
        return {
            data: rows.map((row) => serializeProfile(row, mediaStorage)),
            nextCursor: last ? formatTimeCursor({ time: last.relatedAt, id: last.id }) : null,
        };
    };
}

const PROFILE_LISTS = {
    followers: defineProfileList('followers', follows, {
        ownerColumn: follows.followeeId,
        memberColumn: follows.followerId,
    }),
    following: defineProfileList('followees', follows, {
        ownerColumn: follows.followerId,
        memberColumn: follows.followeeId,
    }),
    blocked: defineProfileList('blocked_users', blocks, {
        ownerColumn: blocks.blockerId,
        memberColumn: blocks.blockedId,
    }),
};

/** Lists the followers, followed users or blocked users of `ownerId`, latest first. */
export function listRelatedProfiles(
    dependencies: StorageDependencies,
    listName: keyof typeof PROFILE_LISTS,
    options: ListOptions
): Promise<Page<Profile>> {
    return PROFILE_LISTS[listName](dependencies, options);
}
