import { eq } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/client';
import { isUniqueViolation } from '../../database/errors';
import { type UserRow, users } from '../../database/schema';
import { ApiError } from '../../http/errors';

export async function findOrCreateUser(executor: Executor, email: string): Promise<UserRow> {
    return getOnlyRow(
        await executor
            .insert(users)
            .values({ email })
            .onConflictDoUpdate({ target: users.email, set: { email } })
            .returning()
    );
}

/** Sets the handle, and the display name too unless the user has chosen one. */
export async function setHandle(
    executor: Executor,
    user: UserRow,
    handle: string
): Promise<UserRow> {
    const hasOwnDisplayName = user.displayName !== '' && user.displayName !== user.handle;
    try {
        return getOnlyRow(
            await executor
                .update(users)
                .set({ handle, displayName: hasOwnDisplayName ? undefined : handle })
                .where(eq(users.id, user.id))
                .returning()
        );
    } catch (error) {
        if (isUniqueViolation(error))
            throw new ApiError('handle_taken', `handle ${handle} is taken`);
        throw error;
    }
}

/** Returns false when no account has `email`. */
export async function grantModeratorRole(executor: Executor, email: string): Promise<boolean> {
    const result = await executor
        .update(users)
        .set({ role: 'moderator' })
        .where(eq(users.email, email));
    return result.rowCount === 1;
}
