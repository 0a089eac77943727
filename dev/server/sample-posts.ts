/** A square of a 1080 × 1350 photo, in pixels. */
export type SampleCrop = { left: number; top: number; size: number };

export type SampleComment = {
    handle: string;
    text: string;
    isRemoved?: boolean;
    /** The collectors who have reported the comment as spam. */
    reporterHandles?: string[];
};

export type SamplePost = {
    handle: string;
    ageHours: number;
    text: string;
    /** A path in the sample catalogue. */
    imagePath: string;
    /** The colour behind a transparent image. */
    background?: string;
    /** Each crop becomes one photo of the post; by default the post has the whole photo. */
    crops?: SampleCrop[];
    itemNames: string[];
    comments?: SampleComment[];
};

const CENTER_CROP: SampleCrop = { left: 0, top: 150, size: 1080 };

/** Oldest first. */
export const RECENT_POSTS: SamplePost[] = [
    {
        handle: 'crumb_club',
        ageHours: 260,
        text: 'First Little Bakery box, and I got the one on the cover. This is going to be expensive.',
        imagePath: 'photos/unboxing-berry-cream-cake.jpg',
        itemNames: ['Berry Cream Cake'],
        comments: [
            { handle: 'velvet_tent', text: 'That is how it starts.' },
            {
                handle: 'bolt_bin',
                text: 'SALE! Forty robots, everything must go, tell your friends!',
                reporterHandles: ['crumb_club', 'velvet_tent'],
            },
        ],
    },
    {
        handle: 'moss_and_moon',
        ageHours: 190,
        text: 'Toadstool has claimed the sunniest spot in the flat.',
        imagePath: 'photos/window-toadstool.jpg',
        itemNames: ['Toadstool'],
    },
    {
        handle: 'jelly_shelf',
        ageHours: 140,
        text: 'Moon Jelly again. At this point she is supervising my desk. Spares going to a good home!',
        imagePath: 'photos/desk-moon-jelly.jpg',
        crops: [CENTER_CROP],
        itemNames: ['Moon Jelly'],
        comments: [
            { handle: 'crumb_club', text: 'I will swap you a Sprinkle Donut for one.' },
            { handle: 'jelly_shelf', text: 'Deal. See you at the Saturday meet-up.' },
        ],
    },
    {
        handle: 'bolt_bin',
        ageHours: 120,
        text: 'Special delivery. The little envelope on his chest gets me every time.',
        imagePath: 'photos/books-postie.jpg',
        itemNames: ['Postie'],
        comments: [{ handle: 'tide_pool', text: 'Best hat in the series.' }],
    },
    {
        handle: 'snow_globe',
        ageHours: 98,
        text: 'ふたり揃いました！ Finally together, just in time for the first snow.',
        imagePath: 'photos/winter-cocoa.jpg',
        crops: [CENTER_CROP],
        itemNames: ['Snow Buddy', 'Penguin Parka'],
        comments: [
            { handle: 'moss_and_moon', text: 'The tiny snowflake!' },
            { handle: 'snow_globe', text: 'ありがとう！ It even catches the light.' },
        ],
    },
    {
        handle: 'crumb_club',
        ageHours: 76,
        text: 'Breakfast is served.',
        imagePath: 'photos/bakery-haul.jpg',
        crops: [CENTER_CROP, { left: 230, top: 480, size: 640 }],
        itemNames: ['Butter Toast', 'Cookie Bear', 'Sprinkle Donut'],
        comments: [
            {
                handle: 'bolt_bin',
                text: 'Still hunting for Butter Toast. Five boxes and counting.',
            },
        ],
    },
    {
        handle: 'jelly_shelf',
        ageHours: 60,
        text: 'Rearranged the shelf: one favourite from each series. Who would you swap in?',
        imagePath: 'photos/collection-shelf.jpg',
        itemNames: [
            'Stargazer',
            'Little Reindeer',
            'Tea Rose',
            'Honey Peach',
            'Pearl Diver',
            'Florist',
        ],
        comments: [
            { handle: 'moss_and_moon', text: 'Nobody. Tea Rose stays exactly where she is.' },
            { handle: 'bolt_bin', text: 'One robot is not enough robots.' },
            { handle: 'snow_globe', text: 'Little Reindeer in the middle is the right choice.' },
        ],
    },
    {
        handle: 'moss_and_moon',
        ageHours: 50,
        text: 'These two do not need watering, which makes them my most successful plants.',
        imagePath: 'photos/garden-pair.jpg',
        crops: [CENTER_CROP],
        itemNames: ['Sunflower', 'Bluebell'],
        comments: [{ handle: 'jelly_shelf', text: 'Bluebell looks so peaceful.' }],
    },
    {
        handle: 'bolt_bin',
        ageHours: 33,
        text: 'Rehearsal night. The neighbours have not complained yet.',
        imagePath: 'photos/band-rehearsal.jpg',
        crops: [CENTER_CROP, { left: 200, top: 480, size: 700 }],
        itemNames: ['Power Chord', 'Lead Vocal', 'Drum Major'],
    },
    {
        handle: 'tide_pool',
        ageHours: 20,
        text: 'Three boxes, no doubles. Only the secret to go.',
        imagePath: 'photos/deep-sea-trio.jpg',
        crops: [CENTER_CROP],
        itemNames: ['Shark Snack', 'Lantern Angler', 'Octo Cap'],
        comments: [
            { handle: 'crumb_club', text: 'Nice find' },
            { handle: 'bolt_bin', text: 'Wrong post, sorry.', isRemoved: true },
            { handle: 'jelly_shelf', text: 'I have a spare Hermit Home if you need it' },
        ],
    },
    {
        handle: 'velvet_tent',
        ageHours: 7,
        text: 'Payday box. I was hoping for Midnight Cat, but look at that hair.',
        imagePath: 'photos/evening-crescent-moon.jpg',
        itemNames: ['Crescent Moon'],
        comments: [{ handle: 'moss_and_moon', text: 'She is even better under fairy lights.' }],
    },
    {
        handle: 'crumb_club',
        ageHours: 2,
        text: 'Last box on the shelf, and it was the secret!',
        imagePath: 'photos/secret-golden-gateau.jpg',
        crops: [CENTER_CROP, { left: 240, top: 330, size: 800 }, { left: 0, top: 260, size: 760 }],
        itemNames: ['Golden Gateau', 'Head Baker'],
        comments: [
            { handle: 'tide_pool', text: 'One in 144. Buy a lottery ticket on the way home.' },
            { handle: 'snow_globe', text: 'おめでとう！ The crown is beautiful.' },
            { handle: 'velvet_tent', text: 'Did the box feel any heavier?' },
            {
                handle: 'crumb_club',
                text: 'Not at all. I nearly put it back because the corner was dented.',
            },
            { handle: 'jelly_shelf', text: 'Never skipping a dented box again.' },
        ],
    },
];
