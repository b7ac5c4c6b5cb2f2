export const rating = {
    label: 'Rating for %{title}',
    value: { zero: 'Not rated', one: '1 star', other: '%{count} stars' },
    love: 'Love %{title}',
    dislike: 'Dislike %{title}',
    starsChanged: {
        zero: 'Cleared the stars of %{title}',
        one: '%{title} rated 1 star',
        other: '%{title} rated %{count} stars',
    },
    batch: { title: 'Rate %{title}', love: 'Love', clearStars: 'Clear stars' },
    set: { love: 'Loved %{title}', dislike: 'Disliked %{title}' },
    cleared: { love: 'Removed the heart from %{title}', dislike: 'Removed the dislike from %{title}' },
};
