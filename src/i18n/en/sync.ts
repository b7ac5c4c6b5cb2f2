export const sync = {
    title: 'Sync',
    cloudSync: 'Cloud sync',
    syncNow: 'Sync now',
    turnOn: 'Turn on sync',
    status: {
        off: 'Sync is off',
        noLocation: 'Choose a location',
        syncing: 'Syncing…',
        waiting: 'Waiting to sync (%{pendingCount})',
        offline: "You're offline",
        failed: 'Not synced',
        synced: 'Synced %{time}',
    },
    statusDetail: {
        off: 'Keep your ratings the same on all your devices, through storage that you own.',
        noLocation: 'Pick where your ratings are kept. Use the same location on every device.',
        syncing: 'You can keep listening and rating.',
        waiting: 'Your changes are saved on this phone and will be sent as soon as possible.',
        offline: "Starling syncs again when you're back online.",
        failed: 'Your ratings are safe on this phone.',
        synced: 'Your ratings are up to date.',
    },
    justNow: 'just now',
    lastSynced: 'Last synced %{time}',
    progress: { download: 'Getting ratings', merge: 'Combining ratings', upload: 'Sending ratings' },
    problem: {
        unreachable: {
            title: "Can't reach your cloud",
            message: 'Check your connection. Starling keeps trying.',
        },
        unauthorized: {
            title: "Your password wasn't accepted",
            message: 'It may have changed on the server. Enter it again to keep syncing.',
        },
        quotaExceeded: {
            title: 'Your cloud storage is full',
            message: 'Free up some space there, or choose another location.',
        },
        accessLost: {
            title: "Can't open the sync folder",
            message: 'It was moved or deleted, or Starling is no longer allowed to use it.',
        },
        refused: {
            title: "Sync didn't go through",
            message: 'Starling keeps trying. If this goes on, check your cloud service.',
        },
    },
    enterPassword: 'Enter password',
    chooseAgain: 'Choose it again',
    newerVersion: {
        title: 'Update Starling',
        message: "Another device uses a newer version. Update this one to get that device's ratings.",
    },
    location: {
        title: 'Location',
        none: 'Not set',
        directory: 'Cloud folder',
        directoryHintIos: 'A folder in iCloud Drive or elsewhere in Files',
        directoryHintAndroid: 'A folder that Nextcloud or another app syncs',
        checking: 'Checking the folder…',
        webDav: 'WebDAV',
        webDavHint: 'Nextcloud, a NAS or another server',
        footer: 'Only your ratings and the names of the rated tracks are stored there. Changing the location keeps every rating on this phone.',
    },
    directoryProblem: {
        title: "Can't use that folder",
        quotaExceeded: 'Its storage is full. Free up some space, or choose another folder.',
        unwritable: "Starling couldn't save a file in it. Try again, or choose another folder.",
    },
    desktop: {
        title: 'Works with your computer too',
        message:
            "Starling's desktop command joins the same location, and syncs with Music on a Mac or the tags of your audio files.",
    },
    disconnect: {
        action: 'Disconnect',
        title: 'Disconnect from this location?',
        message: 'Sync turns off. Your ratings stay on this phone, and the files in your cloud stay there.',
    },
    webDav: {
        introduction:
            'Enter the WebDAV address of a folder on your server. Starling creates the folder if needed.',
        address: 'Address',
        addressPlaceholder: 'https://example.com/dav/Starling',
        username: 'User name',
        password: 'Password',
        connect: 'Connect',
        connecting: 'Testing the connection…',
        footer: "Your password is kept in this phone's secure storage and sent only to this server. Use an app password if your server offers one.",
        addressError: {
            malformed: 'Enter an address such as https://example.com/dav/Starling.',
            insecure: 'Use an https:// address, so that your password stays private.',
            hasCredentials: 'Remove the user name and password from the address, and enter them below.',
        },
        usernameError: 'Enter your user name.',
        passwordError: 'Enter your password.',
        failed: "Couldn't connect",
        problem: {
            unreachable:
                "The server didn't answer. Check the address, your connection and the server's certificate.",
            unauthorized: 'The user name or password is wrong.',
            quotaExceeded: 'The storage on this server is full. Free up some space and try again.',
            accessLost: "This folder can't be opened or created. Check the address and your permissions.",
            refused:
                "The server turned the request down. Check that this is its WebDAV address, not its website's.",
        },
    },
};
