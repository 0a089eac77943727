import { LIMITS, type Page, type Profile, type ProfileUpdate } from '@boxling/contract';
import { describe, expect, test } from 'vitest';
import { createUpload, createUser, type TestUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';
import { PROFILE_PAGE_SIZE } from '../repository';

const server = await createTestServer();

const patchProfile = (user: TestUser, body: ProfileUpdate) =>
    server.request('PATCH', '/me', { as: user, body });

async function searchHandles(query: Record<string, string>) {
    const response = await server.request('GET', `/users?${new URLSearchParams(query)}`);
    const { data, nextCursor } = response.json<Page<Profile>>();
    return { handles: data.map(({ handle }) => handle), nextCursor };
}

describe('GET /users/:id', () => {
    test('shows a profile to a visitor', async () => {
        const user = await createUser(server, { bio: 'Mostly robots', ownedCount: 58 });

        const response = await server.request('GET', `/users/${user.id}`);

        expect(response.json()).toEqual({
            id: user.id,
            handle: user.handle,
            displayName: user.displayName,
            avatarUrl: null,
            bio: 'Mostly robots',
            role: 'collector',
            followerCount: 0,
            followingCount: 0,
            ownedCount: 58,
            showsTradeList: false,
            createdAt: user.createdAt.toISOString(),
            isFollowedByViewer: false,
            followsViewer: false,
        });
    });

    test('answers 404 for an account without a handle', async () => {
        const newcomer = await createUser(server, { handle: null });

        expect((await server.request('GET', `/users/${newcomer.id}`)).statusCode).toBe(404);
    });
});

describe('PATCH /me', () => {
    test('changes only the given fields', async () => {
        const user = await createUser(server, { bio: 'Mostly robots' });
        const avatarUrl = await createUpload(server, user);
        await patchProfile(user, { avatarUrl });

        const response = await patchProfile(user, { displayName: ' Crumb Club ' });

        expect(response.json()).toMatchObject({
            displayName: 'Crumb Club',
            bio: 'Mostly robots',
            avatarUrl,
        });
    });

    test('ignores fields that a user cannot edit', async () => {
        const user = await createUser(server);

        const response = await server.request('PATCH', '/me', {
            as: user,
            body: { role: 'moderator', followerCount: 5 },
        });

        expect(response.json()).toMatchObject({ role: 'collector', followerCount: 0 });
    });

    test.each([
        [LIMITS.bioLength, 200],
        [LIMITS.bioLength + 1, 400],
    ])('answers a bio of %i code points with %i', async (length, statusCode) => {
        const response = await patchProfile(await createUser(server), { bio: '🧸'.repeat(length) });

        expect(response.statusCode).toBe(statusCode);
    });

    test('refuses a blank display name', async () => {
        const response = await patchProfile(await createUser(server), { displayName: ' ' });

        expect(response.statusCode).toBe(400);
    });

    test("refuses another user's upload as the avatar", async () => {
        const avatarUrl = await createUpload(server, await createUser(server));

        const response = await patchProfile(await createUser(server), { avatarUrl });

        expect(response.json().code).toBe('unknown_media');
    });

    test('stops serving a removed avatar', async () => {
        const user = await createUser(server);
        const avatarUrl = await createUpload(server, user);
        await patchProfile(user, { avatarUrl });

        await patchProfile(user, { avatarUrl: null });

        expect((await server.request('GET', avatarUrl)).statusCode).toBe(404);
    });
});

describe('GET /users?handle=', async () => {
    for (const handle of ['tide_pool', 'tide', 'tidexpool', 'riptide']) {
        await createUser(server, { handle });
    }

    test.each(['tide', 'TIDE', ' @tide', 'ｔｉｄｅ'])(
        '"%s" finds the exact match first',
        async (handle) => {
            expect((await searchHandles({ handle })).handles).toEqual([
                'tide',
                'tide_pool',
                'tidexpool',
            ]);
        }
    );

    test('matches an underscore literally', async () => {
        expect((await searchHandles({ handle: 'tide_' })).handles).toEqual(['tide_pool']);
    });

    test('continues from the cursor', async () => {
        const handles = Array.from(
            { length: PROFILE_PAGE_SIZE + 1 },
            (_, index) => `page_${index + 100}`
        );
        await Promise.all(handles.map((handle) => createUser(server, { handle })));

        const firstPage = await searchHandles({ handle: 'page_' });
        const secondPage = await searchHandles({
            handle: 'page_',
            cursor: `${firstPage.nextCursor}`,
        });

        expect([...firstPage.handles, ...secondPage.handles]).toEqual(handles);
    });
});
