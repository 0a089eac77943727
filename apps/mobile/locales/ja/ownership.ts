import type * as en from '../en';
import type { Translation } from '../translation';

export const ownership: Translation<typeof en.ownership> = {
    removedCopies: '{{count}}個すべてを削除しました',
    markedItemOwned: '「{{name}}」を所持にしました',
    markedOwned_other: '{{count}}種を所持にしました',
    removedWanted_other: '{{count}}種を「欲しい」から外しました',
    markedWanted_other: '{{count}}種を「欲しい」に追加しました',
    nothingToWant: 'すべて所持済みか「欲しい」に追加済みです。',
    alreadyOwned: 'すべて所持済みです',
    saveFailed: 'この端末に変更を保存できません。空き容量を増やしてください。',
    syncFailed_other: '{{count}}件の変更を同期できませんでした',
};
