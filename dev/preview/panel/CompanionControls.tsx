import { useState } from 'react';
import type { RatingEvent } from '@/domain/companion/ratingEvent';
import { createRatingEvent, type FakeCompanion } from '../../fakes/createFakeCompanion';
import type { FakeWatch } from '../../fakes/createFakeWatch';
import type { Preview } from '../createPreview';
import { PanelSection, PanelSelect } from './controls';

const STAR_OPTIONS = { '0': '0', '1': '1', '2': '2', '3': '3', '4': '4', '5': '5' };

function RatingEventControls({ companion }: { companion: FakeCompanion }) {
    const [origin, setOrigin] = useState<RatingEvent['origin']>('widget');
    const [stars, setStars] = useState<keyof typeof STAR_OPTIONS>('5');

    function sendEvent(values: RatingEvent['values']) {
        const track = companion.published.snapshot?.track;
        if (track) {
            companion.sendEvent(createRatingEvent(track, values, origin));
        }
    }

    function sendHeartEvent() {
        sendEvent({ love: companion.published.snapshot?.track?.love === 'love' ? 'none' : 'love' });
    }

    return (
        <PanelSection title="Rating events for the current track">
            <PanelSelect
                label="Event origin"
                options={{ widget: 'Widget', watch: 'Watch' }}
                initialValue={origin}
                onChange={(value) => setOrigin(value)}
            />
            <PanelSelect
                label="Event stars"
                options={STAR_OPTIONS}
                initialValue={stars}
                onChange={(value) => setStars(value)}
            />
            <button onClick={() => sendEvent({ stars: Number(stars) })}>Send star event</button>
            <button onClick={sendHeartEvent}>Send heart event</button>
        </PanelSection>
    );
}

function WatchControls({ watch }: { watch: FakeWatch }) {
    return (
        <PanelSection title="Watch">
            <PanelSelect
                label="Watch pairing"
                options={{ ready: 'Ready', appNotInstalled: 'App not installed', notPaired: 'Not paired' }}
                initialValue="ready"
                onChange={(value) =>
                    watch.setPairing({ isPaired: value !== 'notPaired', isAppInstalled: value === 'ready' })
                }
            />
            <button onClick={() => watch.setTransferProgress(0.4)}>Advance transfers</button>
            <button onClick={watch.completeTransfers}>Complete transfers</button>
            <button onClick={watch.failTransfers}>Fail transfers</button>
            <button onClick={() => watch.emit({ type: 'command', command: 'next' })}>
                Send Next command
            </button>
        </PanelSection>
    );
}

export function CompanionControls({ preview }: { preview: Preview }) {
    return (
        <>
            <RatingEventControls companion={preview.services.companion} />
            <WatchControls watch={preview.services.watch} />
        </>
    );
}
