import { app } from './app';
import { browse } from './browse';
import { common } from './common';
import { files } from './files';
import { history } from './history';
import { importExport } from './importExport';
import { library } from './library';
import { lyrics } from './lyrics';
import { midi } from './midi';
import { player } from './player';
import { playlists } from './playlists';
import { quickRate } from './quickRate';
import { rating } from './rating';
import { schedules } from './schedules';
import { settings } from './settings';
import { sharing } from './sharing';
import { sleepTimer } from './sleepTimer';
import { sync } from './sync';
import { watch } from './watch';

export const en = {
    app,
    browse,
    common,
    files,
    history,
    importExport,
    library,
    lyrics,
    midi,
    player,
    playlists,
    quickRate,
    rating,
    schedules,
    settings,
    sharing,
    sleepTimer,
    sync,
    watch,
};
