import type * as en from '../en';
import type { Translation } from '../translation';

export const spreadsheet: Translation<typeof en.spreadsheet> = {
    columns: {
        figure: 'フィギュア',
        series: 'シリーズ',
        brand: 'ブランド',
        status: 'ステータス',
        owned: '所持',
        wanted: '欲しい',
        quantity: '個数',
        note: 'メモ',
        itemId: 'Boxling ID',
    },
    statuses: { owned: '所持', wanted: '欲しい', none: '未所持' },
    export: { empty: '書き出す内容がありません。まず所持・欲しいを登録しましょう。' },
    example: {
        firstSeries: 'ベーカリー',
        secondSeries: '深海',
        firstFigure: 'トースト',
        secondFigure: 'メロンパン',
        thirdFigure: 'ミズクラゲ',
    },
    pick: {
        title: '表を読み込む',
        heading: 'いまのリストをそのまま',
        message:
            '1行に1体。Excel、Numbers、Googleスプレッドシート、Boxlingの書き出しに対応しています。',
        signedOut: 'ログインすると、表のフィギュアをコレクションに追加できます。',
        format: 'CSV UTF-8で保存（{{megabytes}} MBまで）',
        names: '名前は正確でなくても大丈夫',
        preview: '変更内容は事前に確認できます',
        submit: 'ファイルを選ぶ',
    },
    fileErrors: {
        too_large:
            'ファイルが{{megabytes}} MBを超えています。小さなCSVに分けて、1つずつ読み込んでください。',
        not_utf8:
            'UTF-8のテキストではありません。表計算アプリで「CSV UTF-8」として保存し、選び直してください。',
        empty: 'ファイルにフィギュアがありません。保存したシートをご確認ください。',
        invalid_quotes:
            '{{line}}行目に余分な引用符があります。削除するか、表計算アプリで保存し直してください。',
        unreadable: 'ファイルを開けません。この端末に保存してから選び直してください。',
    },
    mapping: {
        title: '列を確認',
        rowCount_other: '{{line}}行目から{{count}}行',
        heading: '各列の内容',
        unnamed: '{{number}}列目',
        ignored: '使わない',
        question: '「{{header}}」の内容は？',
        defaultStatus: 'すべての登録先',
        repeatSeries: '上のシリーズを引き継ぐ',
        repeatSeriesHint: '結合セルなど、シリーズが空欄の行に使います',
        figureRequired: 'フィギュア名の列を選んでください。',
        submit: 'プレビュー',
    },
    tabs: { added: '追加', changed: '変更', ambiguous: '要選択', skipped: '不一致' },
    emptyTabs: {
        added: '追加はありません',
        changed: '変更はありません',
        ambiguous: '選択が必要な行はありません',
        skipped: '不一致の行はありません',
    },
    preview: {
        title: 'プレビュー',
        owned: '{{quantity}}体所持',
        before: '変更前：{{value}}',
        noteChanged: '新しいメモ',
        noteRemoved: 'メモを削除',
        line: '{{line}}行目',
        unnamed: '名前なし',
        choose: '選ぶ',
        leftOut: '除外',
        hint: '読み込むまで何も変更されません。',
        upToDate: 'コレクションはこのファイルと一致しています。',
        undecided_other: '未選択の{{count}}行は読み込まれません。',
        submit_other: '{{count}}件を読み込む',
        nothing: '読み込む内容はありません',
        downloadRequired:
            '照合の前に、カタログとコレクションを一度ダウンロードする必要があります。',
    },
    skipReasons: {
        notFound: 'カタログに見つかりません',
        invalidCell:
            '「{{cell}}」は読み取れません。所持、欲しい、はい、いいえ、または整数にしてください。',
        quantityTooLarge: '個数は{{maxQuantity}}までです。',
        noteTooLong: 'メモを{{maxLength}}文字以内にしてください。',
        statusConflict: '個数があるのに所持になっていません。どちらかを直してください。',
    },
    choice: {
        title: 'どのフィギュアですか？',
        singleTitle: 'このフィギュアですか？',
        message: '{{line}}行目：「{{text}}」',
        truncated: '{{total}}件中{{shown}}件を表示中。この行にシリーズを書くと絞り込めます。',
        skip: 'この行は読み込まない',
    },
    done: {
        title: '読み込み完了',
        heading_other: '{{count}}件を読み込みました',
        message: 'この端末のコレクションを更新しました。オンライン時に自動で同期されます。',
        openCollection: 'コレクションを見る',
        undone: '読み込みを取り消しました',
    },
};
