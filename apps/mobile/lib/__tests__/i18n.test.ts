import { expect, test } from 'vitest';
import { selectLanguage } from '../i18n';

test.each([
    [['ja', 'en'], 'ja'],
    [['fr', 'zh'], 'zh-Hans'],
    [['fr', null], 'en'],
])('the phone languages %j select %s', (languageCodes, expected) => {
    expect(selectLanguage(languageCodes)).toBe(expected);
});
