import { expect, test } from 'vitest';
import { parseCode } from '../parse-code';

test.each([
    ['481', '481'],
    [' 481 902\n', '481902'],
    ['４８１９０２', '481902'],
    ['Valid for 10 minutes: 481902', '481902'],
    ['验证码：481902，10分钟内有效', '481902'],
    ['4819027', '481902'],
])('%j is read as %s', (text, expected) => {
    expect(parseCode(text)).toBe(expected);
});
