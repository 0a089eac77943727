import { defineProject } from 'vitest/config';

export default defineProject({
    test: {
        name: 'server',
        include: ['src/**/__tests__/*.test.ts'],
        globalSetup: './test/global-setup.ts',
        // Each file builds its own app and database, so the files can share loaded modules.
        isolate: false,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 30_000, interval: 20 } },
    },
});
