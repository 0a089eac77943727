import { type Language, LIMITS } from '@boxling/contract';
import type { Mail } from './mailer';

type MailText = { subject: string; heading: string; instruction: string; footer: string };

const MINUTES = LIMITS.codeLifetimeMinutes;

const MAIL_TEXTS: Record<Language, MailText> = {
    en: {
        subject: '{code} is your Boxling code',
        heading: 'Your sign-in code',
        instruction: `Enter this code in the Boxling app. It works once and expires in ${MINUTES} minutes.`,
        footer: 'Didn’t ask for a code? You can ignore this e-mail. Never share the code with anyone.',
    },
    'zh-Hans': {
        subject: '{code} 是你的 Boxling 验证码',
        heading: '你的登录验证码',
        instruction: `请在 Boxling 中输入此验证码。验证码 ${MINUTES} 分钟内有效，仅可使用一次。`,
        footer: '如果不是你本人操作，请忽略这封邮件。请勿将验证码告诉任何人。',
    },
    ja: {
        subject: 'Boxling の確認コード：{code}',
        heading: 'サインイン用の確認コード',
        instruction: `Boxling アプリにこのコードを入力してください。${MINUTES} 分間、1 回のみ有効です。`,
        footer: 'お心当たりがない場合は、このメールを破棄してください。コードは誰にも教えないでください。',
    },
};

/** Tables and inline styles are the layout that every mail client renders. */
function renderHtml(
    { heading, instruction, footer }: MailText,
    code: string,
    language: Language
): string {
    return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${heading}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f2f2f7;color:#000;font-family:Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:0 4px 16px;font-size:24px;font-weight:800;color:#112fed">Boxling</td></tr>
<tr><td style="padding:28px 24px;border-radius:16px;background:#fff">
<h1 style="margin:0 0 8px;font-size:22px">${heading}</h1>
<p style="margin:0 0 20px;font-size:15px;line-height:22px">${instruction}</p>
<p style="margin:0;padding:18px 0;border-radius:12px;background:#f2f2f7;text-align:center;font-size:34px;font-weight:800;letter-spacing:8px">${code}</p>
</td></tr>
<tr><td style="padding:16px 4px 0;font-size:13px;line-height:19px;color:#666">${footer}</td></tr>
</table>
</body>
</html>`;
}

export function createSignInMail(email: string, code: string, language: Language): Mail {
    const text = MAIL_TEXTS[language];
    return {
        to: email,
        subject: text.subject.replace('{code}', code),
        text: [text.heading, code, text.instruction, text.footer].join('\n\n'),
        html: renderHtml(text, code, language),
    };
}
