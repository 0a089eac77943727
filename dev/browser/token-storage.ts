import type { TokenStorage } from '@/services/types';
import { TOKEN_KEY } from './preview-settings';

export const tokenStorage: TokenStorage = {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
