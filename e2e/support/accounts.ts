import { randomBytes } from 'node:crypto';
import type { Session, User } from '@boxling/contract';
import type { AxiosInstance } from 'axios';
import { createApiClient } from './api';
import { queryDatabase, runExclusively } from './database';

export type Account = { email: string; token: string; user: User; api: AxiosInstance };

/** Returns `prefix` with a random suffix, for handles and other names that must be unique. */
export function createUniqueName(prefix: string): string {
    return `${prefix}_${randomBytes(3).toString('hex')}`;
}

/** Returns the code in the last sign-in e-mail to `email`. */
export async function readSignInCode(email: string): Promise<string> {
    const response = await createApiClient().get<{ code: string }>('/dev/sign-in-code', {
        params: { email },
    });
    return response.data.code;
}

async function createSession(email: string): Promise<Account> {
    const visitorApi = createApiClient();
    await visitorApi.post('/auth/code', { email });
    const code = await readSignInCode(email);
    const { data: session } = await visitorApi.post<Session>('/auth/verify', { email, code });
    return { email, ...session, api: createApiClient(session.token) };
}

/** Signs in to an existing account, such as a test login, through the API. */
export function signInAs(email: string): Promise<Account> {
    // A new code invalidates the previous one, so parallel workers sign in one at a time.
    return runExclusively(`e2e-sign-in:${email}`, () => createSession(email));
}

/** Creates an account through the API. Its handle is `name` (up to 13 characters) and a suffix. */
export async function createAccount({
    name = 'tester',
    role = 'collector',
}: {
    name?: string;
    role?: User['role'];
} = {}): Promise<Account & { handle: string }> {
    const handle = createUniqueName(name);
    const account = await createSession(`${createUniqueName('mailbox')}@example.com`);
    if (role !== account.user.role) {
        await queryDatabase('update users set role = $1 where id = $2', [role, account.user.id]);
    }
    const { data: user } = await account.api.post<User>('/me/handle', { handle });
    return { ...account, user, handle };
}
