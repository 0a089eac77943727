import { api } from '@/lib/api';
import { setIsOnline } from '@/lib/connectivity';
import { createFakeServices, fakeApi, replyWithError, TEST_USER } from '@/test';
import {
    beginSession,
    onSignOut,
    refreshCurrentUser,
    restoreSession,
    setCurrentUser,
    signOut,
} from '../session';
import { useSessionStore } from '../store';

const OTHER_USER = { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' };

const signOutListener = jest.fn();
onSignOut(signOutListener);

async function startSession() {
    const { tokenStorage } = createFakeServices();
    await restoreSession(tokenStorage);
    await beginSession({ token: 'token', user: TEST_USER });
    signOutListener.mockClear();
    return tokenStorage;
}

async function expireSession() {
    fakeApi.onGet('/me').reply(replyWithError('unauthenticated'));
    await expect(api.get('/me')).rejects.toThrow();
}

test('a rejected token ends the session', async () => {
    await startSession();
    await expireSession();
    expect(useSessionStore.getState()).toEqual({ token: null, user: null });
});

test("signing in again after an expiry keeps the account's data", async () => {
    await startSession();
    await expireSession();
    await beginSession({ token: 'next-token', user: TEST_USER });
    expect(signOutListener).not.toHaveBeenCalled();
});

test('another account signing in after an expiry replaces the earlier one', async () => {
    await startSession();
    await expireSession();
    await beginSession({ token: 'next-token', user: OTHER_USER });
    expect(signOutListener).toHaveBeenCalledWith({ userId: TEST_USER.id, reason: 'replaced' });
});

test('signing out without a connection deletes the stored token', async () => {
    const tokenStorage = await startSession();
    setIsOnline(false);
    await signOut();
    expect(await tokenStorage.readToken()).toBeNull();
});

test("another account's profile does not replace the current user", async () => {
    await startSession();
    setCurrentUser(OTHER_USER);
    expect(useSessionStore.getState().user).toEqual(TEST_USER);
});

test('a profile response does not overwrite a change made during its request', async () => {
    await startSession();
    const changedUser = { ...TEST_USER, followerCount: 2 };
    fakeApi.onGet('/me').replyOnce(() => {
        setCurrentUser(changedUser);
        return [200, TEST_USER];
    });

    await refreshCurrentUser();

    expect(useSessionStore.getState().user).toEqual(changedUser);
});
