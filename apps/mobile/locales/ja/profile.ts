import type * as en from '../en';
import type { Translation } from '../translation';

export const profile: Translation<typeof en.profile> = {
    settings: '設定',
    myPosters: 'マイポスター',
    moderator: 'モデレーター',
    followsYou: 'フォローされています',
    follow: { label: 'フォロー', description: '{{handle}} をフォロー' },
    unfollow: { label: 'フォロー解除', description: '{{handle}} のフォロー解除' },
    counts: {
        value: '{{count, number}}',
        owned: '所持',
        followers_other: 'フォロワー',
        following: 'フォロー中',
    },
    signedOut: {
        title: '自分だけの棚をつくろう',
        message: 'ログインすると、コレクションの記録や投稿、ほかのコレクターのフォローができます。',
    },
    unavailable: {
        title: 'このプロフィールは表示できません',
        message: 'このコレクターは退会した可能性があります。',
    },
    menu: {
        copyHandle: 'ユーザー名をコピー',
        copied: 'ユーザー名をコピーしました',
        block: 'ブロックする',
    },
    posts: {
        tab: '投稿',
        emptyTitle: 'まだ投稿がありません',
        emptyOwn: '箱から出てきた子をみんなに見せましょう。',
        emptyOther: '@{{handle}} が投稿すると、ここに表示されます。',
        compose: '投稿する',
    },
    trade: {
        tab: '交換リスト',
        hiddenTitle: '交換リストは非公開です',
        hiddenMessage:
            'ダブりと欲しいものを公開して、交換相手を見つけましょう。メモは公開されません。',
        show: 'プロフィールに表示',
        emptyTitle: '交換するものがまだありません',
        emptyOwn: '欲しいものと、2個以上持っているものがここに表示されます。',
        emptyOther: '@{{handle}} には今、ダブりも欲しいものもありません。',
        spares: {
            title: 'ダブり',
            badge: '欲しい',
            matches_other: 'あなたの欲しいものが{{count}}点',
        },
        wanted: {
            title: '欲しいもの',
            badge: 'ダブりあり',
            matches: 'あなたのダブりを{{count}}点探しています',
        },
    },
    lists: {
        emptyTitle: 'まだ誰もいません',
        followers: { title: 'フォロワー', empty: '新しいフォロワーがここに表示されます。' },
        following: { title: 'フォロー中', empty: 'フォローしたコレクターがここに表示されます。' },
    },
    find: {
        title: 'コレクターを探す',
        placeholder: 'ユーザー名で検索',
        promptTitle: '誰を探していますか？',
        promptMessage: 'ユーザー名の先頭を入力すると、その人の投稿や交換リストを見られます。',
        emptyTitle: 'コレクターが見つかりません',
        emptyMessage:
            'つづりを確認してください。ユーザー名に使えるのは英字、数字、アンダースコアです。',
    },
    blocks: {
        title: 'ブロック中のコレクター',
        profileTitle: 'このコレクターをブロック中です',
        effect: 'ブロック中はお互いが表示されず、フォローやコメントもできません。相手には通知されません。',
        unblock: 'ブロック解除',
        unblockDescription: '{{handle}} のブロック解除',
        unblocked: 'ブロックを解除しました',
        emptyTitle: 'ブロック中の人はいません',
        emptyMessage: 'プロフィール、投稿、コメントのメニューからブロックできます。',
    },
    edit: {
        title: 'プロフィール編集',
        photo: 'プロフィール写真',
        addPhoto: '写真を追加',
        changePhoto: '写真を変更',
        removePhoto: '写真を削除',
        displayName: '表示名',
        displayNameRule: '{{max}}文字以内で名前を入力してください。',
        bio: '自己紹介',
        bioPlaceholder: '何を集めていますか？',
        visibility:
            '@{{handle}} の写真、名前、自己紹介は誰でも見られます。メールアドレスは公開されません。',
    },
    push: {
        comment: '{{handle}} さんのコメント：{{text}}',
        follow: '{{handle}} さんにフォローされました',
        view: '表示',
    },
};
