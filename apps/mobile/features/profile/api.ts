import type { Profile, ProfileUpdate, TradeList, User } from '@boxling/contract';
import { api } from '@/lib/api';

export async function fetchProfile(userId: string, signal: AbortSignal): Promise<Profile> {
    return (await api.get<Profile>(`/users/${userId}`, { signal })).data;
}

export async function fetchTradeList(userId: string, signal: AbortSignal): Promise<TradeList> {
    return (await api.get<TradeList>(`/users/${userId}/trade-list`, { signal })).data;
}

export async function updateProfile(update: ProfileUpdate): Promise<User> {
    return (await api.patch<User>('/me', update)).data;
}

export async function setFollowing(userId: string, isFollowing: boolean): Promise<void> {
    await api.request({ method: isFollowing ? 'PUT' : 'DELETE', url: `/follows/${userId}` });
}

export async function unblockUser(userId: string): Promise<void> {
    await api.delete(`/blocks/${userId}`);
}
