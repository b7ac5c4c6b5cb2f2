import { MAX_STARS } from '@/domain/ratings/rating';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { getDemoAudioUrl } from '../../demo/demoLibrary';
import type { Preview } from '../createPreview';
import { CATALOG_SONG } from '../createPreviewPlayer';
import { getPreviewOption } from '../previewOptions';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

const ADDED_SONG_DURATION_MS = 120_000;

function addSong({ services: { musicLibrary } }: Preview): void {
    const songs = musicLibrary.getSongs();
    const title = `New Arrival ${songs.length + 1}`;
    const url = getDemoAudioUrl(title, ADDED_SONG_DURATION_MS);
    musicLibrary.setSongs([...songs, { title, url, durationMs: ADDED_SONG_DURATION_MS }]);
}

function addCatalogSong({ services: { musicLibrary } }: Preview): void {
    musicLibrary.setSongs([...musicLibrary.getSongs(), CATALOG_SONG]);
}

/** Gives the current song its next rating, as the Music app would. */
function rateCurrentSong({ store, services: { musicLibrary } }: Preview): void {
    const title = selectCurrentTrack(store.getState())?.title;
    musicLibrary.setSongs(
        musicLibrary
            .getSongs()
            .map((song) =>
                song.title === title ? { ...song, stars: ((song.stars ?? 0) % MAX_STARS) + 1 } : song,
            ),
    );
}

function IosLibraryControls({ preview }: { preview: Preview }) {
    const { modes } = preview.services.musicLibrary;
    return (
        <>
            <PanelSelect
                label="Rating writes"
                options={{ stored: 'Stored', ignored: 'Ignored', failing: 'Failing' }}
                initialValue={modes.writes}
                onChange={(writes) => (modes.writes = writes)}
            />
            <PanelCheckbox
                label="Apple Music subscription"
                initialValue={modes.hasSubscription}
                onChange={(isChecked) => changeInOtherApp(preview, () => (modes.hasSubscription = isChecked))}
            />
            <button onClick={() => addCatalogSong(preview)}>Add an Apple Music song</button>
            <button onClick={() => rateCurrentSong(preview)}>Rate current song in Music</button>
        </>
    );
}

/** Leaves Starling, makes `change`, and returns, as a user who visits the system settings does. */
function changeInOtherApp({ services: { appLifecycle } }: Preview, change: () => void): void {
    appLifecycle.setForeground(false);
    change();
    appLifecycle.setForeground(true);
}

export function LibraryControls({ preview }: { preview: Preview }) {
    const { musicLibrary } = preview.services;
    const { modes } = musicLibrary;
    return (
        <PanelSection title="Music library">
            <PanelSelect
                label="Library access"
                options={{ undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' }}
                initialValue={getPreviewOption('scenario') === 'empty' ? 'undetermined' : 'granted'}
                onChange={(access) => changeInOtherApp(preview, () => musicLibrary.setAccess(access))}
            />
            <PanelSelect
                label="Library prompt answer"
                options={{ granted: 'Allow', denied: "Don't allow" }}
                initialValue={modes.promptAnswer}
                onChange={(promptAnswer) => (modes.promptAnswer = promptAnswer)}
            />
            <PanelSelect
                label="Library scans"
                options={{ normal: 'Normal', slow: 'Slow', unresponsive: 'Unresponsive', failing: 'Failing' }}
                initialValue={modes.scans}
                onChange={(scans) => (modes.scans = scans)}
            />
            <button onClick={() => addSong(preview)}>Add a library song</button>
            {musicLibrary.hasRatings ? (
                <IosLibraryControls preview={preview} />
            ) : (
                <button onClick={musicLibrary.reassignMediaIds}>Change all media ids</button>
            )}
        </PanelSection>
    );
}
