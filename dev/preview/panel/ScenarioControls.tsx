import type { Preview } from '../createPreview';
import { getPreviewOption, setPreviewOption, type PreviewOptions } from '../previewOptions';
import { PanelSection, PanelSelect } from './controls';

interface OptionSelectProps<Name extends keyof PreviewOptions> {
    name: Name;
    label: string;
    options: Record<PreviewOptions[Name], string>;
}

function OptionSelect<Name extends keyof PreviewOptions>({ name, ...props }: OptionSelectProps<Name>) {
    return (
        <PanelSelect
            {...props}
            initialValue={getPreviewOption(name)}
            onChange={(value) => setPreviewOption(name, value)}
        />
    );
}

export function ScenarioControls({ preview }: { preview: Preview }) {
    return (
        <PanelSection title="Launch">
            <OptionSelect
                name="scenario"
                label="Scenario"
                options={{ demo: 'Demo', empty: 'Empty', large: '50,000 tracks' }}
            />
            <OptionSelect
                name="size"
                label="Screen"
                options={{ '320x568': '320 × 568', '390x844': '390 × 844', '430x932': '430 × 932' }}
            />
            <OptionSelect
                name="system"
                label="Fakes behave like"
                options={{ ios: 'iOS', android: 'Android' }}
            />
            <OptionSelect
                name="storage"
                label="Storage at launch"
                options={{ readable: 'Readable', unreadable: 'Unreadable' }}
            />
            <OptionSelect
                name="timePicker"
                label="Time picker"
                options={{ working: 'Works', throwing: 'Throws' }}
            />
            <button onClick={() => location.reload()}>Restart app</button>
            <button onClick={() => preview.eraseData().then(() => location.reload())}>Reset scenario</button>
        </PanelSection>
    );
}
