import type { User } from '@boxling/contract';
import { create } from 'zustand';

export type SessionState = { token: string | null; user: User | null };

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null }));

/** Returns the signed-in user, who always has a handle, or null for a visitor. */
export function useCurrentUser(): User | null {
    return useSessionStore((state) => state.user);
}
