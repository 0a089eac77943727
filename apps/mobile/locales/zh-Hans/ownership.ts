import type * as en from '../en';
import type { Translation } from '../translation';

export const ownership: Translation<typeof en.ownership> = {
    removedCopies: '已移除全部 {{count}} 个',
    markedItemOwned: '已将“{{name}}”标为已拥有',
    markedOwned_other: '已将 {{count}} 款标为已拥有',
    removedWanted_other: '已将 {{count}} 款移出“想要”',
    markedWanted_other: '已将 {{count}} 款标为想要',
    nothingToWant: '这些款式都已拥有或已标为想要。',
    alreadyOwned: '这些你都已拥有',
    saveFailed: '无法在此手机上保存更改，请清理存储空间。',
    syncFailed_other: '{{count}} 项更改未能同步',
};
