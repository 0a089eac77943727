import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const DEVICE_OPTIONS = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name))
    ).find(existsSync);
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
        );
    }
    return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
    return {
        executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
        args: ['--disable-gpu', '--disable-quic'],
    };
}
