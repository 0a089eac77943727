import type { CodeRequest, Session, User, VerifyRequest } from '@boxling/contract';
import { api, formatBearerHeader } from '@/lib/api';

export async function requestCode(request: CodeRequest): Promise<void> {
    await api.post('/auth/code', request);
}

export async function verifyCode(request: VerifyRequest): Promise<Session> {
    return (await api.post<Session>('/auth/verify', request)).data;
}

export async function claimHandle(token: string, handle: string): Promise<User> {
    const headers = { Authorization: formatBearerHeader(token) };
    return (await api.post<User>('/me/handle', { handle }, { headers })).data;
}

export async function fetchCurrentUser(): Promise<User> {
    return (await api.get<User>('/me')).data;
}

export async function revokeToken(token: string): Promise<void> {
    await api.post('/auth/sign-out', {}, { headers: { Authorization: formatBearerHeader(token) } });
}
