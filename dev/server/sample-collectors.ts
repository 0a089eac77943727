import { TEST_LOGINS } from './test-logins';

export type SampleCollection = {
    /** The collector owns this many items from the start of each named series. */
    ownedCounts: Record<string, number>;
    /** The number of copies of each named item. */
    quantities: Record<string, number>;
    wantedNames: string[];
};

export type SampleCollector = {
    handle: string;
    displayName: string;
    bio: string;
    /** `image` is a path under the sample catalogue's `items` directory. */
    avatar: { image: string; background: string };
    showsTradeList: boolean;
    followedHandles: string[];
    collection?: SampleCollection;
};

const COLLECTOR_HANDLE = TEST_LOGINS.collector.handle;

export const SAMPLE_COLLECTORS: SampleCollector[] = [
    {
        handle: COLLECTOR_HANDLE,
        displayName: 'Jelly Shelf',
        bio: 'Two away from a full Deep Sea. Somehow it is always Moon Jelly.',
        avatar: { image: 'glubbo/deep-sea/moon-jelly-1.webp', background: '#BFE3EE' },
        showsTradeList: false,
        followedHandles: ['crumb_club', 'tide_pool', 'moss_and_moon', 'bolt_bin'],
    },
    {
        handle: TEST_LOGINS.moderator.handle,
        displayName: 'Box Keeper',
        bio: 'I look after the catalogue. Tell me what is missing.',
        avatar: { image: 'tinwick-works/odd-jobs/detective-1.webp', background: '#EADFC8' },
        showsTradeList: false,
        followedHandles: ['crumb_club', 'velvet_tent'],
    },
    {
        handle: 'crumb_club',
        displayName: 'Crumb Club',
        bio: 'Mostly pastries, some robots. Happy to trade.',
        avatar: { image: 'pomlet/little-bakery/cookie-bear-1.webp', background: '#F9C9BE' },
        showsTradeList: true,
        followedHandles: [COLLECTOR_HANDLE, 'tide_pool', 'bolt_bin', 'snow_globe', 'velvet_tent'],
        collection: {
            ownedCounts: { 'Little Bakery': 13, 'Fruit Market': 9, 'Odd Jobs': 6, 'Snow Day': 4 },
            quantities: {
                'Sprinkle Donut': 2,
                'Cherry Cupcake': 3,
                'Melon Bun': 2,
                'Cookie Bear': 4,
                'Pancake Stack': 2,
            },
            wantedNames: ['Moon Jelly', 'Sushi Chef', 'Dragon Fruit', 'Candy Floss'],
        },
    },
    {
        handle: 'tide_pool',
        displayName: 'Tide Pool',
        bio: 'If it has gills, it has a place on my desk.',
        avatar: { image: 'glubbo/deep-sea/octo-cap-1.webp', background: '#C4EBDD' },
        showsTradeList: true,
        followedHandles: [COLLECTOR_HANDLE, 'crumb_club', 'moss_and_moon'],
        collection: {
            ownedCounts: { 'Deep Sea': 12, 'Pool Party': 6 },
            quantities: { 'Shark Snack': 2, 'Rubber Duck': 3 },
            wantedNames: ['Hermit Home', 'Pearl Diver', 'Abyss Glow'],
        },
    },
    {
        handle: 'moss_and_moon',
        displayName: 'Moss & Moon',
        bio: 'Vesperine girls among the houseplants.',
        avatar: { image: 'vesperine/hidden-garden/toadstool-1.webp', background: '#D5E8BE' },
        showsTradeList: true,
        followedHandles: [COLLECTOR_HANDLE, 'crumb_club', 'velvet_tent'],
        collection: {
            ownedCounts: { 'Hidden Garden': 10, 'Night Sky': 9 },
            quantities: { Bluebell: 2, Stargazer: 2 },
            wantedNames: ['Luna Moth', 'Moonlight Empress'],
        },
    },
    {
        handle: 'bolt_bin',
        displayName: 'Bolt Bin',
        bio: 'Tin robots with day jobs.',
        avatar: { image: 'tinwick-works/odd-jobs/postie-1.webp', background: '#FBE3A6' },
        showsTradeList: true,
        followedHandles: ['crumb_club', 'tide_pool'],
        collection: {
            ownedCounts: { 'Odd Jobs': 12, 'Basement Band': 6 },
            quantities: { Barista: 3, 'Drum Major': 2 },
            wantedNames: ['Chrome Boss', 'Butter Toast'],
        },
    },
    {
        handle: 'velvet_tent',
        displayName: 'Velvet Tent',
        bio: 'One box every payday. No peeking, no weighing.',
        avatar: { image: 'vesperine/velvet-circus/ringmaster-1.webp', background: '#E3CDF2' },
        showsTradeList: false,
        followedHandles: ['crumb_club', 'moss_and_moon'],
        collection: {
            ownedCounts: { 'Velvet Circus': 7, 'Night Sky': 4 },
            quantities: {},
            wantedNames: ['Midnight Cat'],
        },
    },
    {
        handle: 'snow_globe',
        displayName: 'ゆき Yuki',
        bio: 'Winter all year round. 冬のシリーズが好きです。',
        avatar: { image: 'pomlet/snow-day/penguin-parka-1.webp', background: '#CFDDF7' },
        showsTradeList: false,
        followedHandles: [COLLECTOR_HANDLE, 'crumb_club', 'tide_pool'],
        collection: {
            ownedCounts: { 'Snow Day': 6, 'Fruit Market': 5 },
            quantities: { 'Hot Cocoa': 2 },
            wantedNames: ['Ice Crystal'],
        },
    },
];
