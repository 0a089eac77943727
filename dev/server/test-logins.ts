export const TEST_LOGINS = {
    newCollector: { email: 'new@boxling.test', description: 'a new collector' },
    collector: {
        email: 'collector@boxling.test',
        handle: 'jelly_shelf',
        description: 'a collector with a part-built collection',
    },
    moderator: {
        email: 'moderator@boxling.test',
        handle: 'box_keeper',
        description: 'a moderator',
    },
} as const;
