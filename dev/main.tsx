import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { completeReactNativeWeb } from './preview/completeReactNativeWeb';
import { createPreview } from './preview/createPreview';
import { launchScenario } from './preview/launchScenario';
import { DevPanel } from './preview/panel/DevPanel';
import { PhoneFrame } from './preview/PhoneFrame';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag';

const NATIVE_VIEWS = { TimePicker: FakeTimePicker };

async function startPreview(): Promise<void> {
    completeReactNativeWeb();
    suppressClickAfterDrag();
    const preview = await createPreview();
    await launchScenario(preview);

    registerRootComponent(function PreviewPage() {
        return (
            <div className="page">
                <PhoneFrame>
                    <App store={preview.store} nativeViews={NATIVE_VIEWS} />
                </PhoneFrame>
                <DevPanel preview={preview} />
            </div>
        );
    });
}

startPreview();
