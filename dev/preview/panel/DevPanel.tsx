import type { Preview } from '../createPreview';
import { CompanionControls } from './CompanionControls';
import { DeviceControls } from './DeviceControls';
import { FilesControls } from './FilesControls';
import { LibraryControls } from './LibraryControls';
import { LyricsControls } from './LyricsControls';
import { NotificationControls } from './NotificationControls';
import { ScenarioControls } from './ScenarioControls';
import { ShareControls } from './ShareControls';
import { SyncControls } from './SyncControls';

/** Switches the scenario and the modes of the fakes. */
export function DevPanel({ preview }: { preview: Preview }) {
    return (
        <aside className="panel" data-testid="dev-panel">
            <h1>Starling preview</h1>
            <p>
                The phone app, running on fakes of the phone&apos;s services. These controls steer the fakes
                and are not part of the app.
            </p>
            <ScenarioControls preview={preview} />
            <DeviceControls preview={preview} />
            <LibraryControls preview={preview} />
            <FilesControls preview={preview} />
            <SyncControls preview={preview} />
            <LyricsControls preview={preview} />
            <NotificationControls preview={preview} />
            <ShareControls preview={preview} />
            <CompanionControls preview={preview} />
        </aside>
    );
}
