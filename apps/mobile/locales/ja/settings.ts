import type * as en from '../en';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {
    title: '設定',
    editProfile: 'プロフィールを編集',
    signInHint: 'フィギュアを記録して仲間とつながる',
    language: '言語',
    appearance: '外観',
    options: { system: '端末の設定', light: 'ライト', dark: 'ダーク' },
    myPosters: 'マイポスター',
    importSpreadsheet: 'スプレッドシートを読み込む',
    exportCollection: 'コレクションを書き出す',
    tradeList: {
        title: '交換リストを公開',
        hint: '欲しいものとダブりが、プロフィールで誰でも見られます',
    },
    blockedCollectors: 'ブロック中のコレクター',
    moderatorConsole: '管理コンソール',
    reportCount_other: '報告{{count}}件',
    version: 'Boxling {{version}}',
    signOut: {
        title: 'ログアウト',
        confirmTitle: 'ログアウトしますか？',
        confirmMessage:
            'コレクションはアカウントに保存されています。この端末のポスターと下書きは削除されます。',
        unsyncedTitle_other: '{{count}}件の変更が未同期です',
        unsyncedMessage_other:
            '変更はこの端末にしかありません。今ログアウトすると、ポスターや下書きと一緒に失われます。',
        discard: '破棄してログアウト',
        staySignedIn: 'ログインしたままにする',
        done: 'ログアウトしました',
    },
    deleteAccount: {
        title: 'アカウントを削除',
        heading: '削除する前に',
        intro: '@{{handle}} はすぐに削除され、元に戻せません。',
        dataTitle: 'プロフィールとコレクション',
        dataText:
            'メールアドレス、プロフィール、フィギュアの記録、メモ、フォロー、ブロックと、この端末のポスターが削除されます。',
        exportHint: 'CSVで手元に残せます',
        contentTitle: '投稿とコメント',
        contentAnonymised: '写真とともに残りますが、名前は表示されなくなります。',
        contentErased: '文章と写真は消去され、ほかの人には削除済みとだけ表示されます。',
        eraseContent: '投稿とコメントも消去する',
        offline: 'オフラインです。アカウントの削除には接続が必要です。',
        action: 'このアカウントを削除する',
        confirmTitle: 'アカウントを完全に削除しますか？',
        confirmAnonymised: 'コレクションは復元できません。投稿とコメントは匿名で残ります。',
        confirmErased: 'コレクション、投稿、コメント、写真は復元できません。',
        confirm: '完全に削除',
        keep: 'アカウントを残す',
        done: 'アカウントを削除しました',
        signedOutTitle: 'ログインしてください',
        signedOutMessage: '削除したいアカウントでログインしてください。',
    },
    guidelines: {
        title: 'ガイドライン',
        heading: '楽しく集めよう',
        intro: 'Boxlingは、お迎えした子を見せ合い、コンプリートを助け合う場所です。このルールは投稿、コメント、プロフィールに適用されます。',
        kindness: {
            title: '思いやりを大切に',
            text: '嫌がらせ、差別、脅迫、性的な内容は禁止です。1体でも1,000体でも、どんなコレクションも歓迎します。',
        },
        ownContent: {
            title: '自分の写真と言葉で',
            text: '自分で撮った写真と自分の文章を投稿してください。スパム、宣伝、なりすましは禁止です。',
        },
        trading: {
            title: '交換は誠実に',
            text: '状態はありのままに伝え、偽物を本物と偽らないでください。Boxlingは支払いの仲介や交換の保証を行いません。',
        },
        privacy: {
            title: 'プライバシーを守る',
            text: '投稿とコメントは誰でも読めます。住所、電話番号、支払い情報は書かないでください。',
        },
        reporting: {
            title: '報告とブロック',
            text: '投稿やコメントのメニューから行えます。モデレーターは違反する内容を削除し、作成者の投稿を停止することがあります。',
        },
    },
    contact: {
        title: 'お問い合わせ',
        copyHint: 'メールアドレスをコピーします',
        copied: 'アドレスをコピーしました',
        unavailable: '連絡先を読み込めませんでした。',
    },
};
