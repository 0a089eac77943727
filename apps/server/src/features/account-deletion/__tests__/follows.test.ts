import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createUser } from '../../../../test/factories';
import { listCountErrors } from '../../../../test/invariants';
import { countLockWaiters } from '../../../../test/locks';
import { createTestServer } from '../../../../test/test-server';
import { runTransaction } from '../../../database/client';
import { lockUsers } from '../../../database/lock-users';
import { users } from '../../../database/schema';
import { insertFollow } from '../../follows/repository';
import { FOLLOW_BATCH_SIZE } from '../service';

const server = await createTestServer();

/** Deletes `user`, and runs `callback` in a transaction for whose lock the deletion is waiting. */
async function runDuringDeletion(user, callback) {
    const { response } = await runTransaction(server.database, async (transaction) => {
        await lockUsers(transaction, [user.id]);
        const response = Promise.resolve(server.request('DELETE', '/me', { as: user }));
        await expect.poll(() => countLockWaiters(server.database)).toBe(1);
        await callback(transaction);
        return { response };
    });
    expect((await response).statusCode).toBe(200);
}

test('other collectors follow each other while a deletion is in progress', async () => {
    const [alice, bob] = [await createUser(server), await createUser(server)];

    await runDuringDeletion(await createUser(server), async () => {
        const response = await server.request('PUT', `/follows/${bob.id}`, { as: alice });

        expect(response.statusCode).toBe(204);
    });
});

test('a follow that commits during a deletion is subtracted too', async () => {
    const [user, follower] = [await createUser(server), await createUser(server)];
    // The deletion has listed the user's follows, and locks no one else.
    await runDuringDeletion(user, (transaction) => insertFollow(transaction, follower.id, user.id));

    expect(await listCountErrors(server.database)).toEqual([]);
});

test('an account with several batches of mutual follows is deleted with exact counts', async () => {
    const peerCount = FOLLOW_BATCH_SIZE * 2 + 1;
    const user = await createUser(server, { followerCount: peerCount, followingCount: peerCount });
    await server.database.execute(sql`
        with peers as (
            insert into users (email, follower_count, following_count)
            select number || '@example.com', 1, 1 from generate_series(1, ${peerCount}) as number
            returning id
        )
        insert into follows (follower_id, followee_id)
        select id, ${user.id}::uuid from peers union all select ${user.id}::uuid, id from peers`);

    await server.request('DELETE', '/me', { as: user });

    expect(await server.database.$count(users, eq(users.id, user.id))).toBe(0);
    expect(await listCountErrors(server.database)).toEqual([]);
});
