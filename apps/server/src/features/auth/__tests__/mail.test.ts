import { afterAll, expect, test } from 'vitest';
import { startSmtpListener } from '../../../../test/smtp-listener';
import { createTestServer } from '../../../../test/test-server';
import { createSmtpMailer } from '../mailer';
import { createSignInMail } from '../sign-in-mail';

let smtp = await startSmtpListener();
const logLines = [];
const server = await createTestServer({
    mailer: createSmtpMailer(smtp.url, 'Boxling <hello@boxling.test>'),
    logStream: { write: (line) => logLines.push(line) },
});

afterAll(() => smtp.close());

function requestCode(email) {
    return server.request('POST', '/auth/code', { body: { email } });
}

test('the code that arrives over SMTP signs its recipient in', async () => {
    await requestCode('jelly@example.com');

    const { recipients, source } = smtp.messages.at(-1);
    const body = { email: recipients[0], code: source.match(/^Subject: (\d{6})/m)[1] };
    expect((await server.request('POST', '/auth/verify', { body })).statusCode).toBe(200);
});

test('the message has a text part and an HTML part', async () => {
    await requestCode('jelly@example.com');

    expect(smtp.messages.at(-1).source).toMatch(/multipart\/alternative.*text\/plain.*text\/html/s);
});

test.each([
    ['en', '481516 is your Boxling code'],
    ['zh-Hans', '481516 是你的 Boxling 验证码'],
    ['ja', 'Boxling の確認コード：481516'],
])('the message is written in %s', (language, subject) => {
    expect(createSignInMail('jelly@example.com', '481516', language).subject).toBe(subject);
});

test('an SMTP outage answers mail_unavailable until the mail server is back', async () => {
    await smtp.close();
    const duringOutage = await requestCode('jelly@example.com');
    smtp = await startSmtpListener(smtp.port);
    const afterOutage = await requestCode('jelly@example.com');

    expect([duringOutage.json().code, afterOutage.statusCode]).toEqual(['mail_unavailable', 200]);
});

test('a refusal is logged without the address', async () => {
    await requestCode('unknown@example.com');

    expect(logLines.at(-1)).toContain('No mailbox [address]');
    expect(logLines.join()).not.toContain('unknown@');
});
