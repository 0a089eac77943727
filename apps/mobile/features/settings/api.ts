import type { Community } from '@boxling/contract';
import { api } from '@/lib/api';

export async function fetchCommunity(): Promise<Community> {
    return (await api.get<Community>('/community')).data;
}

export async function deleteAccount(params: { eraseContent: boolean }): Promise<void> {
    await api.delete('/me', { params });
}
