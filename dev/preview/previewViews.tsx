import type { NativeViews } from '@/components/NativeViews';
import type { TimePickerProps } from '@/components/timePicker/TimePickerProps';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { getPreviewOption } from './previewOptions';

/** The `throwing` option shows the app's error boundary once the schedule editor opens. */
function PreviewTimePicker(props: TimePickerProps) {
    if (getPreviewOption('timePicker') === 'throwing') {
        throw new Error('Simulated render error in TimePicker');
    }
    return <FakeTimePicker {...props} />;
}

export const PREVIEW_VIEWS: NativeViews = { TimePicker: PreviewTimePicker };
