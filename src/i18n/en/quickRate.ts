export const quickRate = {
    title: 'Quick Rate',
    ratedCount: '%{count} rated',
    remainingCount: '%{count} to go',
    forward: '30 s',
    forwardLabel: 'Forward 30 seconds',
    skip: 'Skip',
    skipped: 'Skipped %{title}',
    hint: 'Tap a star to rate and move on.',
    nothingToRate: 'Every track here that can play already has stars',
    summary: {
        title: { zero: 'No tracks rated', one: '1 track rated', other: '%{count} tracks rated' },
        allRated: 'Nothing is left to rate here.',
        remaining: {
            one: '1 track is left for next time.',
            other: '%{count} tracks are left for next time.',
        },
        continue: 'Keep rating',
    },
};
