import { LYRICS_TIMEOUT_MS } from '@/services/lyricsProvider/LyricsProvider';
import type { FakeLyricsMode } from '../../fakes/createFakeLyricsProvider';
import type { Preview } from '../createPreview';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

const MODE_LABELS: Record<FakeLyricsMode, string> = {
    synced: 'Found (synced)',
    plain: 'Found (plain)',
    instrumental: 'Instrumental',
    notFound: 'Not found',
    fail: 'Fail',
};

export function LyricsControls({ preview }: { preview: Preview }) {
    const { lyricsProvider } = preview.services;
    return (
        <PanelSection title="Lyrics">
            <PanelSelect
                label="Lyrics service"
                options={MODE_LABELS}
                initialValue="synced"
                onChange={lyricsProvider.setMode}
            />
            <PanelCheckbox
                label="Lyrics requests time out"
                onChange={(isChecked) => lyricsProvider.setDelayMs(isChecked ? LYRICS_TIMEOUT_MS + 1 : 0)}
            />
        </PanelSection>
    );
}
