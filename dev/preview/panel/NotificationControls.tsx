import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { serializeTime } from '@/domain/schedules/timeOfDay';
import { triggerRegistrationRequested } from '@/store/schedules/actions';
import { saveSchedule } from '@/store/schedules/saveSchedule';
import { selectEnabledSchedules } from '@/store/schedules/slice';
import type { Preview } from '../createPreview';
import { relaunchFromNotification } from '../previewNotifications';
import { getPreviewOption } from '../previewOptions';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

const BROWSER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const TIME_ZONES = [BROWSER_TIME_ZONE, 'America/New_York', 'Europe/Berlin', 'Asia/Tokyo'];

function moveScheduleToNextMinute({ store, services }: Preview): void {
    const [schedule] = selectEnabledSchedules(store.getState());
    const fireAt = Date.now() + millisecondsInMinute;
    const localDate = new Date(fireAt + services.notifications.getTimeZone().getOffsetMs(fireAt));
    const time = serializeTime({ hour: localDate.getUTCHours(), minute: localDate.getUTCMinutes() });
    if (schedule) {
        store.dispatch(saveSchedule({ ...schedule, time, days: [localDate.getUTCDay()] }));
    }
}

function NewestNotification({ preview }: { preview: Preview }) {
    const { state, subscribeToShownNotifications, pressNotification } = preview.services.notifications;
    const notification = useSyncExternalStore(subscribeToShownNotifications, () =>
        state.shownNotifications.at(-1),
    );
    return (
        notification && (
            <>
                <button onClick={pressNotification}>Tap “{notification.title}”</button>
                <button onClick={() => relaunchFromNotification(notification)}>
                    Close the app, then tap
                </button>
            </>
        )
    );
}

export function NotificationControls({ preview }: { preview: Preview }) {
    const { state, setTimeZone } = preview.services.notifications;

    function changeState(changes: Partial<typeof state>) {
        Object.assign(state, changes);
        preview.store.dispatch(triggerRegistrationRequested());
    }

    return (
        <PanelSection title="Schedules">
            <PanelSelect
                label="Notifications"
                options={{ granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked' }}
                initialValue={state.permission}
                onChange={(permission) => changeState({ permission })}
            />
            {getPreviewOption('system') === 'android' && (
                <PanelCheckbox
                    label="Exact alarms"
                    initialValue={state.allowsExactAlarms}
                    onChange={(allowsExactAlarms) => changeState({ allowsExactAlarms })}
                />
            )}
            <PanelCheckbox
                label="Triggers fail"
                onChange={(failsTriggerCreation) => changeState({ failsTriggerCreation })}
            />
            <PanelSelect
                label="Time zone"
                options={Object.fromEntries(TIME_ZONES.map((name) => [name, name]))}
                initialValue={BROWSER_TIME_ZONE}
                onChange={setTimeZone}
            />
            <button onClick={() => moveScheduleToNextMinute(preview)}>
                Move a schedule to the next minute
            </button>
            <NewestNotification preview={preview} />
        </PanelSection>
    );
}
