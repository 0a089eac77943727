import { defineProject } from 'vitest/config';

export default defineProject({
    test: {
        name: 'server',
        include: ['src/**/__tests__/*.test.ts'],
        globalSetup: './test/global-setup.ts',
        testTimeout: 60_000,
        hookTimeout: 60_000,
    },
});
