import type { Post } from '@boxling/contract';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { definePreparedQuery } from '../../database/prepared-query';
import { type UserRow, users } from '../../database/schema';
import { ApiError } from '../../http/errors';
import type { MediaStorage } from '../media/storage';

export const AUTHOR_COLUMNS = {
    id: users.id,
    handle: users.handle,
    displayName: users.displayName,
    avatarMediaId: users.avatarMediaId,
};
export type AuthorRow = Pick<UserRow, keyof typeof AUTHOR_COLUMNS>;

export function serializeAuthor(
    row: AuthorRow | null,
    mediaStorage: MediaStorage
): Pick<Post, 'authorId' | 'author'> {
    if (!row) return { authorId: null, author: null };
    const { id, handle, displayName, avatarMediaId } = row;
    const avatarUrl = avatarMediaId && mediaStorage.getUrl(avatarMediaId);
    return { authorId: id, author: { id, handle, displayName, avatarUrl } };
}

const selectAuthorForShare = definePreparedQuery('lock_author', (executor) =>
    executor
        .select({ isPostingSuspended: users.isPostingSuspended })
        .from(users)
        .where(eq(users.id, sql.placeholder('authorId')))
        .for('key share')
);

/** Checks that the account may post, and keeps it from being deleted until the commit. */
export async function lockAuthor(transaction: Executor, authorId: string): Promise<void> {
    const [author] = await selectAuthorForShare(transaction, { authorId });
    if (!author) throw new ApiError('unauthenticated', 'the account has been deleted');
    if (author.isPostingSuspended) {
        throw new ApiError(
            'posting_suspended',
            'a moderator has suspended posting for the account'
        );
    }
}

export function assertCanDelete(user: UserRow, authorId: string | null): void {
    if (user.id !== authorId && user.role !== 'moderator') {
        throw new ApiError('forbidden', 'only the author or a moderator can delete this resource');
    }
}
