import { type Page, type Profile, uuidSchema } from '@boxling/contract';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { blocks, follows, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { isNotBlocked } from '../blocks/repository';
import { getProfileColumns, PROFILE_PAGE_SIZE, serializeProfile } from './repository';

/** `ownerColumn` holds the user whose list it is, and `memberColumn` the listed user. */
type Relation = {
    table: typeof follows | typeof blocks;
    ownerColumn: PgColumn;
    memberColumn: PgColumn;
};

const RELATIONS = {
    followers: {
        table: follows,
        ownerColumn: follows.followeeId,
        memberColumn: follows.followerId,
    },
    following: {
        table: follows,
        ownerColumn: follows.followerId,
        memberColumn: follows.followeeId,
    },
    blocked: { table: blocks, ownerColumn: blocks.blockerId, memberColumn: blocks.blockedId },
} satisfies Record<string, Relation>;

type ListOptions = { ownerId: string; viewerId: string | undefined; cursor: string | undefined };

/** A cursor is `<createdAt in epoch milliseconds>_<user id>`. */
const cursorSchema = z.tuple([z.string().regex(/^\d{1,13}$/), uuidSchema]);

function isAfterCursor({ table, memberColumn }: Relation, cursor: string): SQL {
    const result = cursorSchema.safeParse(cursor.split('_'));
    if (!result.success) throw new ApiError('invalid_cursor', 'cursor is not from this list');
    const [milliseconds, memberId] = result.data;
    const createdAt = new Date(Number(milliseconds));
    return sql`(${table.createdAt}, ${memberColumn}) < (${createdAt}, ${memberId})`;
}

/** Lists the followers, followed users or blocked users of `ownerId`, latest first. */
export async function listRelatedProfiles(
    { database, mediaStorage }: StorageDependencies,
    relationName: keyof typeof RELATIONS,
    { ownerId, viewerId, cursor }: ListOptions
): Promise<Page<Profile>> {
    const relation: Relation = RELATIONS[relationName];
    const { table, ownerColumn, memberColumn } = relation;
    const rows = await database
        .select({ ...getProfileColumns(viewerId), createdAt: table.createdAt })
        .from(table)
        .innerJoin(users, eq(users.id, memberColumn))
        .where(
            and(
                eq(ownerColumn, ownerId),
                relationName === 'blocked' ? undefined : isNotBlocked(viewerId, memberColumn),
                cursor ? isAfterCursor(relation, cursor) : undefined
            )
        )
        .orderBy(desc(table.createdAt), desc(memberColumn))
        .limit(PROFILE_PAGE_SIZE);
    const lastRow = rows[PROFILE_PAGE_SIZE - 1];
    return {
        data: rows.map((row) => serializeProfile(row, mediaStorage)),
        nextCursor: lastRow ? `${lastRow.createdAt.getTime()}_${lastRow.user.id}` : null,
    };
}
