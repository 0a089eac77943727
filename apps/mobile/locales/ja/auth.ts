import type * as en from '../en';
import type { Translation } from '../translation';

export const auth: Translation<typeof en.auth> = {
    continue: '続ける',
    email: {
        title: 'Boxlingへようこそ',
        message: 'ログインしてフィギュアを記録しましょう。機種変更してもそのまま使えます。',
        label: 'メールアドレス',
        placeholder: 'you@example.com',
        invalid: 'you@example.com の形式で入力してください。',
        submit: 'コードを送信',
        footnote: 'パスワードは不要です。初めての方はアカウントが作成されます。',
    },
    code: {
        title: 'メールを確認',
        message: '6桁のコードを送信しました',
        label: 'ログインコード',
        resend: 'コードを再送信',
        resendIn: '再送信まで {{time}}',
        resent: '新しいコードを送信しました。',
    },
    handle: {
        title: 'ユーザー名を決める',
        message: 'ほかのコレクターがあなたを探すときや、ポスターの署名に使われます。',
        label: 'ユーザー名',
        rule: '英字（a–z）・数字・アンダースコアで{{min}}〜{{max}}文字。',
        submit: 'はじめる',
    },
};
