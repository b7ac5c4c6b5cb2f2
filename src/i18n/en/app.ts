export const app = {
    name: 'Starling',
    openFileFailed: "Couldn't open that file. Try importing it from Files.",
    crash: {
        title: 'Something went wrong',
        message: "This screen couldn't be shown. Your ratings are safe.",
    },
    storage: {
        loading: 'Loading your ratings',
        unreadable: {
            title: "Couldn't load your ratings",
            message:
                'Nothing has been changed or erased. If this keeps happening, free up some space and restart your phone.',
        },
        newerVersion: {
            title: 'Update Starling',
            message:
                'Your ratings were saved by a newer version. They are untouched, and will open once you update.',
        },
        writeFailed: "Your latest changes aren't saved yet. Free up some space, and keep Starling open.",
    },
};
