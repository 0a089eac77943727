import { type User, userSchema } from '@boxling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'boxling:account';
const FORMAT_VERSION = 1;

const storedAccountSchema = z.object({ version: z.literal(FORMAT_VERSION), user: userSchema });

/** Returns the account whose data is on this phone, or null if there is none or it is unreadable. */
export async function readStoredAccount(): Promise<User | null> {
    try {
        const json = await AsyncStorage.getItem(STORAGE_KEY);
        return json === null ? null : storedAccountSchema.parse(JSON.parse(json)).user;
    } catch {
        return null;
    }
}

export function writeStoredAccount(user: User): Promise<void> {
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, user }));
}

export function deleteStoredAccount(): Promise<void> {
    return AsyncStorage.removeItem(STORAGE_KEY);
}
