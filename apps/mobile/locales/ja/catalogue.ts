import type * as en from '../en';
import type { Translation } from '../translation';

export const catalogue: Translation<typeof en.catalogue> = {
    regular: 'ノーマル',
    secret: 'シークレット',
    complete: 'コンプリート',
    completeWithSecret: 'シークレット込みでコンプ',
    celebration: 'コンプリート！',
    almostThere: 'コンプまであと少し',
    showMore: 'ほか{{count}}件を表示',
    makePoster: 'ポスター作成',
    retrySync: '未同期：{{name}}。再試行',
    seriesCount: '{{count}}シリーズ',
    completeCount: 'コンプリート{{count}}件',
    figureCount_other: '全{{count}}種',
    toggle: { owned: '所持：{{name}}', wanted: '欲しい：{{name}}' },
    sections: { brand: 'ブランド', series: 'シリーズ', item: 'フィギュア' },
    sort: { title: 'シリーズの並べ替え', newest: '新しい順', name: '名前順', progress: '達成度順' },
    filter: { all: 'すべて', owned: '所持', missing: '未所持' },
    search: {
        placeholder: 'ブランド・シリーズ・フィギュア',
        shortPlaceholder: '名前で検索',
        title: 'カタログを検索',
        message: 'フィギュア名やシリーズ名を入力してください。',
        noResults: '「{{query}}」は見つかりません',
        noResultsHint: '入力を確認するか、キーワードを減らしてください。',
        incomplete: 'カタログの一部が未ダウンロードです。一度接続するとすべて検索できます。',
        truncated:
            '{{total}}件中、上位{{shown}}件を表示しています。キーワードを足して絞り込めます。',
    },
    emptyCatalogue: {
        title: 'カタログは空です',
        message: 'モデレーターがブランドを追加するとここに表示されます。',
        action: '更新',
    },
    emptyBrand: {
        title: 'シリーズはまだありません',
        message: 'モデレーターが追加するとここに表示されます。',
    },
    failure: {
        offline: {
            title: 'オフライン',
            message: 'まだダウンロードされていません。一度接続すると次回から表示できます。',
        },
        error: {
            title: '読み込めませんでした',
            message: 'サーバーで問題が発生しました。もう一度お試しください。',
        },
        notFound: {
            title: 'カタログから削除されました',
            message: 'モデレーターが削除しました。前の画面に戻ってください。',
        },
    },
    series: {
        sizeWithSecrets_other: '{{regularCount}}種＋シークレット{{count}}種',
        poster: 'シリーズのポスター',
        selectPieces: '選択する',
        stopSelecting: '選択を終了',
        markOwned: '所持にする',
        markAllOwned: 'ノーマルをすべて所持にする',
        wantAllMissing: '未所持をすべて「欲しい」にする',
        empty: {
            all: {
                title: 'フィギュアはまだありません',
                message: 'モデレーターが追加するとここに表示されます。',
            },
            owned: {
                title: 'まだ所持していません',
                message: '「すべて」に切り替えて、持っているものにチェックしましょう。',
            },
            missing: {
                title: '未所持はありません',
                message: 'このシリーズのノーマルはすべて揃っています。',
            },
        },
    },
    item: {
        owned: { on: '所持中', off: '持っている' },
        wanted: { on: '欲しい', off: '欲しい' },
        quantity: '個数',
        increase: '個数を増やす',
        decrease: '個数を減らす',
        spareCount_other: '交換できるダブり{{count}}個',
        noSpares: 'ダブりなし',
        note: '自分用メモ',
        notePlaceholder: '見つけた場所や値段など',
        noteTooLong: '保存されるのは最初の{{max}}文字までです。',
        noteSignIn: 'ログインすると追加できます',
        post: '投稿する',
        archived:
            'このフィギュア（{{series}}）はカタログから外れましたが、コレクションには残ります。',
        syncPending: 'この端末に保存しました。接続すると同期されます。',
        syncFailed: 'この端末に保存しましたが、同期できませんでした。',
    },
};
