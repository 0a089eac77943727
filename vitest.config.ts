import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const MOBILE_DIRECTORY = fileURLToPath(new URL('./apps/mobile', import.meta.url));

export default defineConfig({
    test: {
        // The default is one worker on two cores, and exhausts PostgreSQL's connections on many.
        maxWorkers: 3,
        projects: [
            {
                resolve: { alias: { '@': MOBILE_DIRECTORY } },
                test: {
                    name: 'rules',
                    include: ['{packages,apps/mobile}/**/__tests__/*.test.ts'],
                    exclude: ['**/node_modules/**', 'apps/mobile/{config,services}/**'],
                },
            },
            {
                test: {
                    name: 'phone-build',
                    include: ['apps/mobile/config/__tests__/*.test.ts'],
                    hookTimeout: 600_000,
                },
            },
            'apps/server',
        ],
    },
});
