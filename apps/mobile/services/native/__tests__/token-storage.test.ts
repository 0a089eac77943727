import { tokenStorage } from '../token-storage';

// Only the native module is replaced, so the library's own validation of the key runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
    const values = new Map();
    return {
        getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
        setValueWithKeyAsync: async (value: string, key: string) => values.set(key, value),
        deleteValueWithKeyAsync: async (key: string) => values.delete(key),
    };
});

test('reads the token that was written', async () => {
    await tokenStorage.writeToken('token');

    expect(await tokenStorage.readToken()).toBe('token');
});

test('reads null after the token is deleted', async () => {
    await tokenStorage.writeToken('token');

    await tokenStorage.deleteToken();

    expect(await tokenStorage.readToken()).toBeNull();
});
