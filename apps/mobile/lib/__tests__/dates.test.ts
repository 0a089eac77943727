import { expect, test } from 'vitest';
import { formatRelativeTime } from '../dates';
import { i18n } from '../i18n';

const NOW = new Date(2027, 0, 20, 12).getTime();
const HOUR_MS = 60 * 60 * 1000;

test.each([
    [-1, 'en', 'Just now'],
    [0.01, 'en', 'Just now'],
    [2.9, 'en', '2 hours ago'],
    [50, 'ja', '2日前'],
    [0.5, 'zh-Hans', '30 分钟前'],
    [240, 'en', '10 Jan 2027'],
])('an age of %d hours in %s is "%s"', async (ageHours, language, expectedText) => {
    await i18n.changeLanguage(language);
    const timestamp = new Date(NOW - ageHours * HOUR_MS).toISOString();

    expect(formatRelativeTime(timestamp, NOW)).toBe(expectedText);
});
