export const browse = {
    tabs: { Songs: 'Songs', Albums: 'Albums', Artists: 'Artists', Playlists: 'Playlists', Files: 'Files' },
};
