import type { Preview } from '../createPreview';
import { setFontScale } from '../fontScale';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

export function DeviceControls({ preview }: { preview: Preview }) {
    const { appLifecycle, network, storage } = preview.services;
    return (
        <PanelSection title="Device">
            <PanelSelect
                label="Text size"
                options={{ '1.0': '100%', '1.3': '130%', '2.0': '200%' }}
                initialValue="1.0"
                onChange={(fontScale) => setFontScale(Number(fontScale))}
            />
            <PanelCheckbox label="Online" initialValue onChange={network.setOnline} />
            <PanelCheckbox label="App in foreground" initialValue onChange={appLifecycle.setForeground} />
            <PanelCheckbox
                label="Storage writes fail"
                onChange={(isChecked) => (storage.faults.failsWrites = isChecked)}
            />
        </PanelSection>
    );
}
