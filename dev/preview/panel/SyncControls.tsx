import { MAX_STARS } from '@/domain/ratings/rating';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { selectStars } from '@/store/ratings/selectors';
import { syncRequested } from '@/store/syncActivity/slice';
import { FAKE_WEBDAV_LOGIN } from '../../fakes/fakeWebDavLogin';
import type { FakeCloudMode } from '../../fakes/createFakeSyncDirectory';
import type { Preview } from '../createPreview';
import { PanelSection, PanelSelect } from './controls';

const MODE_LABELS: Record<FakeCloudMode, string> = {
    online: 'Working',
    slow: 'Slow',
    unresponsive: 'Never answers',
    offline: 'Offline',
    refusing: 'Refusing',
    wrongPassword: 'Wrong password',
    full: 'Quota full',
    accessLost: 'Access lost',
};

export function SyncControls({ preview: { store, services } }: { preview: Preview }) {
    function rateOnOtherDevice() {
        const track = selectCurrentTrack(store.getState());
        if (track) {
            const stars = (selectStars(store.getState(), track.ratingKey) % MAX_STARS) + 1;
            services.cloud.pushFromOtherDevice([{ target: track, values: { stars } }]);
            store.dispatch(syncRequested());
        }
    }

    return (
        <PanelSection title="Sync">
            <PanelSelect
                label="Cloud"
                options={MODE_LABELS}
                initialValue="online"
                onChange={services.cloud.directory.setMode}
            />
            <button onClick={rateOnOtherDevice}>Another device rates the current track</button>
            <small>
                WebDAV login, at any address: {FAKE_WEBDAV_LOGIN.username} / {FAKE_WEBDAV_LOGIN.password}
            </small>
        </PanelSection>
    );
}
