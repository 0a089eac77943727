import type { Session, User } from '@boxling/contract';
import { showErrorToast, showToast } from '@/components/toast';
import { setApiCredentials } from '@/lib/api';
import { onForeground } from '@/lib/app-state';
import { onReconnect } from '@/lib/connectivity';
import { i18n } from '@/lib/i18n';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { TokenStorage, Unsubscribe } from '@/services/types';
import { fetchCurrentUser, revokeToken } from './api';
import { type SessionState, useSessionStore } from './store';
import { deleteStoredAccount, readStoredAccount, writeStoredAccount } from './stored-account';

type SignOutEvent = {
    userId: string;
    /** `replaced`: the session had expired, and another account is now signing in. */
    reason: 'requested' | 'replaced';
};

type SignOutListener = (event: SignOutEvent) => void | Promise<void>;

const signOutListeners = new Set<SignOutListener>();
let tokenStorage: TokenStorage | undefined;

/** Registers the function with which a feature erases an account's data from this phone. */
export function onSignOut(listener: SignOutListener): Unsubscribe {
    signOutListeners.add(listener);
    return () => signOutListeners.delete(listener);
}

async function notifySignOut(event: SignOutEvent): Promise<void> {
    await Promise.all([...signOutListeners].map(async (listener) => listener(event)));
}

function setSession(session: SessionState): void {
    const { token } = session;
    setApiCredentials(token === null ? null : { token, onRejected: expireSession });
    useSessionStore.setState(session);
}

/** Keeps the account's data, so that its queued changes are sent after the next sign-in. */
function expireSession(): void {
    setSession({ token: null, user: null });
    showToast(i18n.t('errors.unauthenticated'), { icon: 'log-in-outline' });
    tokenStorage?.deleteToken().catch(showErrorToast);
}

/** Loads the stored session without waiting for the network. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
    tokenStorage = storage;
    const [token, user] = await Promise.all([storage.readToken(), readStoredAccount()]);
    setSession({ token, user: token === null ? null : user });
    refreshCurrentUser();
}

export async function beginSession({ token, user }: Session): Promise<void> {
    const previousUser = await readStoredAccount();
    if (previousUser && previousUser.id !== user.id) {
        await notifySignOut({ userId: previousUser.id, reason: 'replaced' });
    }
    await writeStoredAccount(user);
    await tokenStorage?.writeToken(token);
    setSession({ token, user });
}

/** Ends the session and erases the account's data from this phone. Works offline. */
export async function signOut(): Promise<void> {
    const { token, user: sessionUser } = useSessionStore.getState();
    const user = sessionUser ?? (await readStoredAccount());
    await tokenStorage?.deleteToken();
    setSession({ token: null, user: null });
    // A token that cannot be revoked now no longer exists on the phone and expires on the server.
    if (token !== null) revokeToken(token).catch(() => undefined);
    if (user) await notifySignOut({ userId: user.id, reason: 'requested' });
    await deleteStoredAccount();
}

function storeCurrentUser(user: User): void {
    useSessionStore.setState({ user });
    writeStoredAccount(user).catch(showErrorToast);
}

/** Updates the signed-in user's profile; a late response for another account is ignored. */
export function setCurrentUser(user: User): void {
    if (useSessionStore.getState().user?.id === user.id) storeCurrentUser(user);
}

/** Reloads the signed-in user's profile. On failure the stored profile stays in use. */
export async function refreshCurrentUser(): Promise<void> {
    const { token, user: previousUser } = useSessionStore.getState();
    if (token === null) return;
    const user = await fetchCurrentUser().catch(() => null);
    const session = useSessionStore.getState();
    if (!user || session.token !== token) return;
    // The profile changed during the request, so the response may predate that change.
    if (session.user !== previousUser) return refreshCurrentUser();
    storeCurrentUser(user);
}

export function startSessionRefresh(): Unsubscribe {
    return combineSubscriptions([
        onReconnect(refreshCurrentUser),
        onForeground(refreshCurrentUser),
    ]);
}
