export const schedules = {
    title: 'Schedules',
    enabledCount: { zero: 'Off', other: '%{count} on' },
    add: 'New schedule',
    cardLabel: 'Schedule at %{time}',
    shuffle: 'Shuffle',
    notificationBody: "It's time for your music. Tap to listen.",
    empty: {
        title: 'No schedules',
        message: 'Start a playlist or a track at a set time, on the days you choose.',
    },
    meridiem: { am: 'AM', pm: 'PM' },
    next: {
        minutes: 'in %{minutes} min',
        hours: 'in %{hours} h',
        hoursAndMinutes: 'in %{hours} h %{minutes} min',
        nextWeek: 'next %{day}',
    },
    missingTarget: {
        playlist: 'Turned off: its playlist was deleted',
        smart: 'Turned off: its smart playlist was deleted',
        track: 'Turned off: its track was deleted',
    },
    libraryUnavailable: "Can't play “%{name}” without your music library",
    notice: {
        disabled: 'A schedule was turned off because “%{name}” was deleted',
        nothingToPlay: 'Your schedule found nothing to play in “%{name}”',
    },
    problems: {
        undetermined: {
            title: 'Schedules need notifications',
            message: 'Without them, a schedule starts only while Starling is open or playing.',
            action: 'Allow notifications',
        },
        denied: {
            title: 'Notifications are off',
            message: 'Until you turn them on, a schedule starts only while Starling is open or playing.',
            action: 'Open Settings',
        },
        registrationFailed: {
            title: "Couldn't set up notifications",
            message: 'For now, a schedule may start only while Starling is open or playing.',
            action: 'Try again',
        },
        inexact: {
            title: 'Schedules may be late',
            message: 'Allow “Alarms & reminders” so that their notifications arrive on time.',
            action: 'Allow alarms',
        },
    },
    notNow: 'Not now',
    editor: {
        newTitle: 'New Schedule',
        editTitle: 'Edit Schedule',
        time: 'Time',
        changeTime: 'Change time',
        days: 'Days',
        daysRequired: 'Choose at least one day.',
        music: 'Music',
        chooseTarget: 'Choose a playlist or track',
        missingTarget: 'Deleted. Choose something else.',
        enabled: 'Enabled',
        tapHint: {
            ios: 'Music starts by itself while Starling is open or playing. At other times, tap the notification to start it.',
            android:
                'Music starts by itself while Starling is open or playing. At other times, you may need to tap the notification to start it.',
        },
    },
    deletion: {
        action: 'Delete schedule',
        title: 'Delete this schedule?',
        message: '“%{name}” will no longer start at %{time}.',
    },
    targetTypes: { playlist: 'Playlist', smart: 'Smart playlist', track: 'Track' },
    picker: {
        title: 'Choose music',
        playlists: 'Playlists',
        tracks: 'Tracks',
        search: 'Search playlists and tracks',
        loading: 'Loading your library…',
        noResults: { title: 'No results', message: 'Check the spelling, or try fewer words.' },
        noMusic: { title: 'No music yet', message: 'Add music from Library or Files, then come back.' },
    },
};
