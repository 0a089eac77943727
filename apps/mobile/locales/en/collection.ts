export const collection = {
    title: 'Collection',
    browse: 'Browse catalogue',
    select: 'Select',
    remove: 'Remove',
    spares: 'Spares',
    markItemOwned: 'Mark owned: {{name}}',
    archivedSeries: 'No longer in the catalogue',
    copyCount_one: '{{count}} copy',
    copyCount_other: '{{count}} copies',
    segments: { owned: 'Owned', wanted: 'Wanted', missing: 'Missing' },
    summary: {
        wanted_one: '{{count}} figure from {{seriesCount}} series',
        wanted_other: '{{count}} figures from {{seriesCount}} series',
        missing_one: '{{count}} figure finishes {{seriesCount}}\u00a0series',
        missing_other: '{{count}} figures finish {{seriesCount}}\u00a0series',
    },
    totals: {
        figureCount_one: 'Figure',
        figureCount_other: 'Figures',
        copyCount_one: 'Copy',
        copyCount_other: 'Copies',
        completeSeriesCount_one: 'Full set',
        completeSeriesCount_other: 'Full sets',
        secretCount_one: 'Secret',
        secretCount_other: 'Secrets',
    },
    sort: {
        title: 'Sort series',
        closest: 'Closest first',
        recent: 'Last updated',
        name: 'Name',
        newest: 'Newest first',
    },
    menu: { tradePoster: 'Trade poster', myPosters: 'My posters', import: 'Import a spreadsheet' },
    odds: {
        chance_one: 'chance your next box is this one',
        chance_other: 'chance your next box is one of these',
        title: 'Finishing {{series}}',
        missing: 'You’re missing {{count}} of its {{regularCount}} regular figures.',
        nextBox: 'chance that your next box holds a figure you’re missing',
        singles: {
            title: 'Single boxes',
            detail: 'On average; luck varies',
            amount_one: 'About {{count}} box',
            amount_other: 'About {{count}} boxes',
        },
        sealedSet: {
            title: 'A sealed set',
            detail: 'Usually one of each',
            amount_one: '{{count}} box',
            amount_other: '{{count}} boxes',
        },
        opened: {
            title: 'Trade or buy opened',
            detail: 'Just the ones you need',
            amount_one: '{{count}} figure',
            amount_other: '{{count}} figures',
        },
        equal: 'Assumes every regular figure is equally likely.',
        unequal:
            'Some regular figures here are rarer than others, so the chance adds up their stated odds and there’s no estimate for single boxes.',
        secret: 'About 1 box in {{boxCount}} holds a secret instead.',
    },
    sync: {
        pendingBadge: '{{count}} to sync',
        failedBadge: '{{count}} failed',
        more: 'and {{count}} more',
        unknownItem: 'A figure that left the catalogue',
        change: { owned: 'Owned ×{{quantity}}', wanted: 'Wanted', none: 'Not owned' },
        offline: {
            title: 'You’re offline',
            message:
                'Keep marking figures. Changes are saved on this phone and sync when you’re back online.',
        },
        pending: {
            title: 'Syncing',
            message: 'These changes are saved on this phone and on their way to your account.',
        },
        failed: {
            title: 'Some changes couldn’t sync',
            message: 'They’re still saved on this phone, but not in your account yet.',
        },
        synced: { title: 'Everything is synced', message: 'Your account has all your changes.' },
        discard: {
            action: 'Discard',
            title: 'Discard this change?',
            message: 'The figure goes back to how it’s saved in your account.',
            confirm: 'Discard change',
        },
    },
    signedOut: {
        title: 'Keep track of your shelf',
        message: 'Sign in to mark what you own and want, and see what is left in every series.',
    },
    empty: {
        all: {
            title: 'Your shelf is waiting',
            message: 'Tick the figures you own and see what is left in every series.',
        },
        owned: {
            title: 'Nothing on the shelf yet',
            message: 'Tick a figure when you get it and it appears here.',
        },
        spares: {
            title: 'No spares',
            message:
                'Pulled a double? Raise its quantity on the figure’s page and it shows up here.',
        },
        wanted: {
            title: 'Nothing on your wishlist',
            message: 'Tap the heart on any figure you’re hunting for and it appears here.',
        },
        missing: {
            title: 'Your shopping list starts here',
            message: 'Own one figure from a series and the rest appear here.',
        },
        complete: { title: 'Nothing missing', message: 'Every series you’ve started is complete.' },
    },
    failure: {
        offline:
            'Connect once to bring your collection to this phone. After that it works anywhere.',
        error: 'Your collection is safe in your account. Try again in a moment.',
    },
    incomplete: {
        loading: 'Bringing the rest of your collection to this phone…',
        offline:
            'Part of your collection may not be on this phone yet. Connect once to get it all.',
        error: 'Part of your collection didn’t load.',
    },
};
