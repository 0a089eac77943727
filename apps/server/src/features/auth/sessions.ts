import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/prepared-query';
import { sessions, type UserRow, users } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { computeSha256 } from '../../hash';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A session expires this long after its last use. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

type SessionDependencies = Pick<Dependencies, 'database' | 'clock'>;

const selectSession = definePreparedQuery('session', (executor) =>
    executor
        .select({ user: users, expiresAt: sessions.expiresAt })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
);

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(
    { database, clock }: SessionDependencies,
    userId: string
): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(clock.now().getTime() + SESSION_LIFETIME_MS);
    await database.insert(sessions).values({ tokenHash: computeSha256(token), userId, expiresAt });
    return token;
}

/** Returns the account of an unexpired session, and extends the session at most once a day. */
export async function findSessionUser(
    { database, clock }: SessionDependencies,
    token: string
): Promise<UserRow | null> {
    const now = clock.now();
    const tokenHash = computeSha256(token);
    const [session] = await selectSession(database, { tokenHash });
    if (!session || session.expiresAt <= now) return null;

    const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
    if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
        await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return session.user;
}

export async function deleteSession(
    { database }: SessionDependencies,
    token: string
): Promise<void> {
    await database.delete(sessions).where(eq(sessions.tokenHash, computeSha256(token)));
}
