export const watch = {
    status: {
        preparing: 'Preparing…',
        waiting: 'Waiting…',
        sending: 'Sending\u00A0%{percentage}%',
        failed: 'Not sent',
        onWatch: 'On watch',
        removing: 'Removing…',
    },
    send: { title: 'Send to watch', shortTitle: 'Watch' },
    retry: { title: 'Retry sending to watch', shortTitle: 'Retry' },
    cancel: { title: 'Stop sending to watch', shortTitle: 'Stop' },
    remove: { title: 'Remove from watch', shortTitle: 'Remove' },
    sendFailed: "Couldn't send “%{title}” to your watch. Check its free space and try again.",
    removeFailed: "Couldn't remove “%{title}” from your watch. Try again.",
    remoteControls: { love: 'Love', dislike: 'Dislike' },
    notPaired: {
        title: 'No watch is paired',
        message: 'Pair an Apple Watch in the Watch app on this iPhone, then send this file again.',
    },
    appNotInstalled: {
        title: "Starling isn't on your watch",
        message:
            'Open the Watch app on this iPhone, find Starling under Available Apps and tap Install. Then send this file again.',
    },
};
