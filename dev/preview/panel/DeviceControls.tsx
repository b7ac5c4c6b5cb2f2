import type { Preview } from '../createPreview';
import { PanelCheckbox, PanelSection } from './controls';

export function DeviceControls({ preview }: { preview: Preview }) {
    const { appLifecycle, network, storage } = preview.services;
    return (
        <PanelSection title="Device">
            <PanelCheckbox label="Online" initialValue onChange={network.setOnline} />
            <PanelCheckbox label="App in foreground" initialValue onChange={appLifecycle.setForeground} />
            <PanelCheckbox
                label="Storage writes fail"
                onChange={(isChecked) => (storage.faults.failsWrites = isChecked)}
            />
        </PanelSection>
    );
}
