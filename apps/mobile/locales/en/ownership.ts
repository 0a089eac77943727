export const ownership = {
    removedCopies: 'Removed all {{count}} copies',
    markedOwned_one: '{{count}} figure marked owned',
    markedOwned_other: '{{count}} figures marked owned',
    removedWanted_one: '{{count}} figure removed from Wanted',
    removedWanted_other: '{{count}} figures removed from Wanted',
    alreadyOwned: 'You already own all of these',
    saveFailed: 'Your changes can’t be saved on this phone. Free up some storage.',
    syncFailed_one: '{{count}} change couldn’t sync',
    syncFailed_other: '{{count}} changes couldn’t sync',
};
