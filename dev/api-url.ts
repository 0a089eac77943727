/** `npm run dev` sets EXPO_PUBLIC_API_URL from HOST and PORT. */
export const DEV_API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
