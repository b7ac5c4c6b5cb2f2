import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Platform } from 'react-native';
import { TextButton } from '@/components/buttons/TextButton';
import { Section } from '@/components/form/Section';
import { ToggleRow } from '@/components/form/Toggle';
import { Card } from '@/components/Layout';
import { useNativeViews } from '@/components/NativeViews';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useDiscardConfirmation } from '@/components/screen/useDiscardConfirmation';
import { t } from '@/i18n';
import type { RootScreenProps } from '../routes';
import { useSaveSchedule } from '../Schedules/useSaveSchedule';
import { DaySelector } from './components/DaySelector';
import { DeleteSection } from './components/DeleteSection';
import { TargetRow } from './components/TargetRow';
import { useScheduleDraft } from './useScheduleDraft';

const TAP_HINT = t(
    Platform.OS === 'android' ? 'schedules.editor.tapHint.android' : 'schedules.editor.tapHint.ios',
);

export function ScheduleEditorScreen({ navigation, route }: RootScreenProps<'ScheduleEditor'>) {
    const { scheduleId } = route.params;
    const { TimePicker } = useNativeViews();
    const { draft, definition, canShuffle, isTargetMissing, hasUnsavedEdits, updateDraft } =
        useScheduleDraft(scheduleId);
    const closeEditor = useDiscardConfirmation(hasUnsavedEdits);
    const saveSchedule = useSaveSchedule();

    function handleSave() {
        if (definition) {
            closeEditor();
            saveSchedule(definition);
        }
    }

    return (
        <Screen>
            <NavigationBar
                title={t(
                    scheduleId === undefined ? 'schedules.editor.newTitle' : 'schedules.editor.editTitle',
                )}
                left={<TextButton title={t('common.cancel')} onPress={() => navigation.goBack()} />}
                right={<TextButton title={t('common.save')} disabled={!definition} onPress={handleSave} />}
            />
            <ScrollContent>
                <Card>
                    <TimePicker time={draft.time} onChange={(time) => updateDraft({ time })} />
                </Card>
                <DaySelector days={draft.days} onChange={(days) => updateDraft({ days })} />
                <Section title={t('schedules.editor.music')}>
                    <TargetRow
                        target={draft.target}
                        isMissing={isTargetMissing}
                        onChange={(target) => updateDraft({ target })}
                    />
                    {canShuffle && (
                        <ToggleRow
                            icon={Shuffle}
                            title={t('schedules.shuffle')}
                            isOn={draft.shuffle}
                            onChange={(shuffle) => updateDraft({ shuffle })}
                        />
                    )}
                </Section>
                <Section footer={TAP_HINT}>
                    <ToggleRow
                        icon={AlarmClock}
                        title={t('schedules.editor.enabled')}
                        isOn={draft.enabled}
                        onChange={(enabled) => updateDraft({ enabled })}
                    />
                </Section>
                <DeleteSection scheduleId={scheduleId} onDeleted={closeEditor} />
            </ScrollContent>
        </Screen>
    );
}
