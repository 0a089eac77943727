import type { Language } from '@boxling/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ColorScheme } from '@/theme';
import { createPersistOptions } from './storage';

/** Settings of this phone; they outlive a sign-out. */
export type Preferences = { language: Language | 'system'; appearance: ColorScheme | 'system' };

const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };

export const usePreferences = create<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
        ...createPersistOptions<Preferences>('preferences', 1),
        skipHydration: true,
    })
);

export function updatePreferences(changes: Partial<Preferences>): void {
    usePreferences.setState(changes);
}
