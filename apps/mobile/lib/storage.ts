import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for zustand's `persist`: JSON under `boxling:<name>`, with a format version. */
export function createPersistOptions<State, StoredState = State>(
    name: string,
    version: number
): PersistOptions<State, StoredState> {
    return { name: `boxling:${name}`, version, storage: createJSONStorage(() => AsyncStorage) };
}
