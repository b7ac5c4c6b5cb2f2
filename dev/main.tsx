import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { completeReactNativeWeb } from './preview/completeReactNativeWeb';
import { createPreview } from './preview/createPreview';
import { enableFontScaling } from './preview/fontScale';
import { launchScenario } from './preview/launchScenario';
import { DevPanel } from './preview/panel/DevPanel';
import { PhoneFrame } from './preview/PhoneFrame';
import { PREVIEW_VIEWS } from './preview/previewViews';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag';

async function startPreview(): Promise<void> {
    completeReactNativeWeb();
    enableFontScaling();
    suppressClickAfterDrag();
    const preview = await createPreview();
    await launchScenario(preview);

    registerRootComponent(function PreviewPage() {
        return (
            <div className="page">
                <PhoneFrame>
                    <App store={preview.store} nativeViews={PREVIEW_VIEWS} />
                </PhoneFrame>
                <DevPanel preview={preview} />
            </div>
        );
    });
}

startPreview();
