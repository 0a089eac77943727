import type * as en from '../en';
import type { Translation } from '../translation';

export const auth: Translation<typeof en.auth> = {
    continue: '继续',
    email: {
        title: '欢迎来到 Boxling',
        message: '登录后即可记录收藏，换手机也不会丢。',
        label: '邮箱地址',
        placeholder: 'you@example.com',
        invalid: '请输入完整的邮箱地址，例如 you@example.com。',
        submit: '发送验证码',
        footnote: '无需密码。首次使用会自动创建账号。',
    },
    code: {
        title: '请查收邮件',
        message: '6 位验证码已发送至',
        label: '登录验证码',
        resend: '重新发送验证码',
        resendIn: '{{time}} 后可重新发送',
        resent: '新的验证码已发送。',
    },
    handle: {
        title: '设置用户名',
        message: '其他藏家可以通过它找到你，它也会出现在你的海报上。',
        label: '用户名',
        rule: '请使用 {{min}} 至 {{max}} 个字母（a–z）、数字或下划线。',
        submit: '开始收藏',
    },
};
