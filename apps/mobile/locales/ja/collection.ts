import type * as en from '../en';
import type { Translation } from '../translation';

export const collection: Translation<typeof en.collection> = {
    title: 'コレクション',
    browse: 'カタログを見る',
    select: '選択',
    remove: '外す',
    spares: 'ダブり',
    markItemOwned: '所持にする：{{name}}',
    archivedSeries: 'カタログへの掲載は終了しました',
    copyCount_other: '{{count}}個',
    segments: { owned: '所持', wanted: '欲しい', missing: '未所持' },
    summary: {
        wanted_other: '{{seriesCount}}シリーズ・{{count}}種',
        missing_other: 'あと{{count}}種で{{seriesCount}}シリーズ完成',
    },
    totals: {
        figureCount_other: '種類',
        copyCount_other: '総数',
        completeSeriesCount_other: 'コンプ',
        secretCount_other: 'シクレ',
    },
    sort: {
        title: 'シリーズの並び順',
        closest: '完成に近い順',
        recent: '更新順',
        name: '名前順',
        newest: '新しい順',
    },
    menu: {
        tradePoster: '交換ポスター',
        myPosters: 'マイポスター',
        import: 'スプレッドシートを読み込む',
    },
    odds: {
        chance_other: 'の確率で次の1箱から出ます',
        title: '「{{series}}」をそろえる',
        missing: 'ノーマル{{regularCount}}種のうち{{count}}種が未所持です。',
        nextBox: '次の1箱で未所持のフィギュアが出る確率',
        singles: {
            title: '1箱ずつ買う',
            detail: '平均値です。運によって変わります',
            amount_other: '約{{count}}箱',
        },
        sealedSet: {
            title: 'アソートボックス',
            detail: '通常は各1体入り',
            amount_other: '{{count}}箱',
        },
        opened: {
            title: '交換・開封品を買う',
            detail: '必要なものだけ',
            amount_other: '{{count}}種',
        },
        equal: 'ノーマルはすべて同じ確率で出るものとして計算しています。',
        unequal:
            'ノーマルの封入率が異なるため、記載の確率を合計しています。必要な箱数は推定できません。',
        secret: '約{{boxCount}}箱に1箱はシークレットです。',
    },
    sync: {
        pendingBadge: '未同期 {{count}}',
        failedBadge: '失敗 {{count}}',
        more: 'ほか{{count}}件',
        unknownItem: '掲載が終了したフィギュア',
        change: { owned: '所持 ×{{quantity}}', wanted: '欲しい', none: '未所持' },
        offline: {
            title: 'オフラインです',
            message:
                'このまま記録できます。変更はこの端末に保存され、オンラインに戻ると同期されます。',
        },
        pending: {
            title: '同期中',
            message: '変更はこの端末に保存済みです。アカウントに送信しています。',
        },
        failed: {
            title: '同期できなかった変更があります',
            message: 'この端末には保存されていますが、アカウントには未反映です。',
        },
        synced: {
            title: 'すべて同期済みです',
            message: 'すべての変更がアカウントに保存されました。',
        },
        discard: {
            action: '破棄',
            title: 'この変更を破棄しますか？',
            message: 'アカウントに保存されている状態に戻ります。',
            confirm: '変更を破棄',
        },
    },
    signedOut: {
        title: 'コレクションを記録しよう',
        message:
            'ログインすると、持っているものと欲しいものを記録し、各シリーズの残りを確認できます。',
    },
    empty: {
        all: {
            title: '棚はまだ空っぽです',
            message: '持っているフィギュアにチェックを付けると、各シリーズの残りがわかります。',
        },
        owned: {
            title: 'まだ何も持っていません',
            message: '手に入れたフィギュアにチェックを付けると、ここに並びます。',
        },
        spares: {
            title: 'ダブりはありません',
            message: 'フィギュアのページで個数を増やすと、ここに表示されます。',
        },
        wanted: {
            title: '欲しいものはまだありません',
            message: '探しているフィギュアのハートをタップしましょう。',
        },
        missing: {
            title: 'ここが買い物リストになります',
            message: 'シリーズを1体でも所持すると、残りがここに表示されます。',
        },
        complete: {
            title: '未所持はありません',
            message: '集め始めたシリーズはすべてコンプリートです。',
        },
    },
    failure: {
        offline: '一度接続するとコレクションがこの端末に保存され、どこでも使えます。',
        error: 'データはアカウントに残っています。少し待ってからお試しください。',
    },
    incomplete: {
        loading: 'コレクションの残りを読み込んでいます…',
        offline: 'コレクションの一部がこの端末にない可能性があります。一度接続してください。',
        error: 'コレクションの一部を読み込めませんでした。',
    },
};
