export const sleepTimer = {
    title: 'Sleep timer',
    hint: 'Choose when the music pauses.',
    timeLeft: 'Pauses in %{duration}',
    minutes: '%{count} minutes',
    endOfTrack: 'End of track',
    turnOff: 'Turn off timer',
};
