export interface DemoFile {
    name: string;
    durationSeconds: number;
    /** SVG elements in a square of 100 units. */
    coverShapes: string;
    tags: Record<string, string>;
}

const KITE_COVER = [
    '<rect width="100" height="100" fill="#7CC6E8"/>',
    '<path d="M58 10L32 38h26z" fill="#FFF6E0"/><path d="M58 10l22 28H58z" fill="#F2542D"/>',
    '<path d="M32 38l26 36V38z" fill="#F9B233"/><path d="M80 38L58 74V38z" fill="#14375A"/>',
    '<path d="M58 74C54 94 30 72 8 102" fill="none" stroke="#FFF6E0" stroke-width="1.2"/>',
].join('');

const CITRUS_COVER = [
    '<rect width="100" height="100" fill="#F4862A"/><circle cx="50" cy="50" r="35" fill="#FFF3D1"/>',
    '<circle cx="50" cy="50" r="30" fill="#FFC93C"/>',
    '<path d="M50 18v64M18 50h64M27 27l46 46M73 27L27 73" stroke="#FFF3D1" stroke-width="2.6"/>',
].join('');

const STAIRS_COVER = [
    '<rect width="100" height="100" fill="#2A1B4D"/><circle cx="28" cy="28" r="12" fill="#FF8FA3"/>',
    '<path d="M0 100V84h20V68h20V52h20V36h20V20h20v80z" fill="#7B5CE0"/>',
    '<path d="M20 100V92h20V76h20V60h20V44h20v56z" fill="#C9B8FF"/>',
].join('');

const PAPER_KITES_LRC = `[00:02.00]We folded all our Saturdays
[00:06.00]And tied them to a string
[00:10.00]The hill was mostly weather
[00:14.00]The wind did everything
[00:18.00]
[00:22.00]So let it out a little more
[00:26.00]Until your hands go light
[00:30.00]There goes the morning paper
[00:34.00]Good news, and out of sight`;

const KITE_TAGS = { artist: 'Juniper Lane', album: 'Fair Weather', genre: 'Indie Pop', date: '2025' };

/** Invented music that the demo scenario imports. `generateDemoFiles.ts` encodes it. */
export const DEMO_FILES: DemoFile[] = [
    {
        name: 'paper-kites.flac',
        durationSeconds: 42,
        coverShapes: KITE_COVER,
        tags: { ...KITE_TAGS, title: 'Paper Kites', track: '1', lyrics: PAPER_KITES_LRC },
    },
    {
        name: 'tailwind.mp3',
        durationSeconds: 68,
        coverShapes: KITE_COVER,
        tags: { ...KITE_TAGS, title: 'Tailwind', track: '2', FMPS_Rating: '0.8' },
    },
    {
        name: 'marmalade.m4a',
        durationSeconds: 57,
        coverShapes: CITRUS_COVER,
        tags: { title: 'Marmalade', artist: 'Breakfast Trio', album: 'Peel', genre: 'Jazz', date: '2022' },
    },
    {
        name: 'top-floor.mp3',
        durationSeconds: 74,
        coverShapes: STAIRS_COVER,
        tags: {
            title: 'Top Floor',
            artist: 'Mezzanine Club',
            album: 'Walk-Up',
            genre: 'Soul',
            FMPS_Rating: '1',
        },
    },
];
