export const lyrics = {
    title: 'Lyrics',
    kind: { lrc: 'LRC file', embedded: 'Embedded', online: 'Online' },
    timing: { synced: 'Synced', plain: 'Plain text', instrumental: 'Instrumental' },
    source: 'Lyrics source',
    searchOnline: 'Search online',
    attach: 'Attach .lrc',
    searchAgain: 'Search for other lyrics',
    editSearch: 'Edit search',
    remove: { lrc: 'Remove the LRC file', online: 'Remove the online lyrics' },
    resumeScrolling: 'Back to current line',
    interlude: 'Instrumental break',
    seekHint: 'Plays from this line',
    searching: 'Searching for lyrics…',
    state: {
        none: { title: 'No lyrics yet', message: 'Search online, or attach an .lrc file.' },
        undecodable: {
            title: "Can't read these lyrics",
            message:
                "This file's karaoke text isn't encoded as UTF-8. Search online, or attach an .lrc file.",
        },
        instrumental: { title: 'Instrumental', message: 'This track has no words.' },
        notFound: { title: 'No lyrics found', message: 'Try fewer words or another spelling.' },
        unavailable: {
            title: 'Online lyrics unavailable offline',
            message: 'Check your connection, then try again.',
        },
        timedOut: { title: 'The search took too long', message: 'Try again in a moment.' },
    },
    search: {
        title: 'Find lyrics',
        caption: 'Results from LRCLIB',
        field: 'Title and artist',
        submit: 'Search',
    },
    findAutomatically: {
        title: 'Find lyrics automatically',
        caption:
            'When you open Lyrics for a track that has none, its title, artist and length leave this phone for LRCLIB.',
    },
};
