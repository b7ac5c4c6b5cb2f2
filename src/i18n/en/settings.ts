export const settings = {
    title: 'Settings',
    sections: { ratings: 'Ratings', playback: 'Playback', general: 'General' },
    autoplay: { title: 'Autoplay on launch', off: 'Off', resume: 'Resume last', shuffleAll: 'Shuffle all' },
    appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
    about: {
        title: 'About',
        version: 'Version %{version}',
        privacy: 'Privacy',
        noCollection: {
            title: 'Starling collects nothing',
            message: 'There is no account, no analytics and no server of ours.',
        },
        sync: {
            title: 'Sync uses your own cloud',
            message:
                'When you turn it on, your ratings and the names of the rated tracks go only to the location you choose.',
        },
        lyrics: {
            title: 'Lyrics are looked up when you ask',
            message:
                "A search sends the track's title, artist and length to LRCLIB, a public lyrics service.",
        },
        sharing: {
            title: 'You choose what to share',
            message: 'A share holds its label and the titles, artists and ratings you picked.',
        },
        licenses: 'Licenses',
        ownLicense: 'Its own license',
    },
};
