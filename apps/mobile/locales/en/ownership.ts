export const ownership = {
    removedCopies: 'Removed all {{count}} copies',
    markedOwned_one: '{{count}} figure marked owned',
    markedOwned_other: '{{count}} figures marked owned',
    removedWanted_one: '{{count}} figure removed from Wanted',
    removedWanted_other: '{{count}} figures removed from Wanted',
    markedWanted_one: '{{count}} figure added to Wanted',
    markedWanted_other: '{{count}} figures added to Wanted',
    nothingToWant: 'You already own or want all of these.',
    alreadyOwned: 'You already own all of these',
    saveFailed: 'Your changes can’t be saved on this phone. Free up some storage.',
    syncFailed_one: '{{count}} change couldn’t sync',
    syncFailed_other: '{{count}} changes couldn’t sync',
};
