import type * as en from '../en';
import type { Translation } from '../translation';

export const ownership: Translation<typeof en.ownership> = {
    removedCopies: '{{count}}個すべてを削除しました',
    markedOwned_other: '{{count}}体を所持済みにしました',
    removedWanted_other: '{{count}}体を「欲しい」から外しました',
    alreadyOwned: 'すべて所持済みです',
    saveFailed: 'この端末に変更を保存できません。空き容量を増やしてください。',
    syncFailed_other: '{{count}}件の変更を同期できませんでした',
};
