import { defineConfig } from '@playwright/test';
import { DEVICE_OPTIONS, getLaunchOptions } from './support/browser';

export default defineConfig({
    globalSetup: './support/global-setup.ts',
    outputDir: '../test-results',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        ...DEVICE_OPTIONS,
        launchOptions: getLaunchOptions(),
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testIgnore: '**/screenshots/**' },
        {
            name: 'screenshots',
            testDir: './screenshots',
            timeout: 300_000,
            use: { deviceScaleFactor: 2 },
        },
    ],
});
