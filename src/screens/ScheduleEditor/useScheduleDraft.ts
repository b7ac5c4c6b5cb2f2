import { useState } from 'react';
import { createId } from '@/domain/ids/createId';
import { scheduleDefinitionSchema, type ScheduleDefinition } from '@/domain/schedules/schedule';
import type { ScheduleTarget } from '@/domain/schedules/scheduleTarget';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectSchedule } from '@/store/schedules/slice';
import { selectTargetStatus } from '@/store/schedules/targetSelectors';
import type { RootState } from '@/store/types';

interface ScheduleDraft extends Omit<ScheduleDefinition, keyof ScheduleTarget> {
    target: ScheduleTarget | null;
}

function createDraft(state: RootState, scheduleId: string | undefined): ScheduleDraft {
    const schedule = selectSchedule(state, scheduleId);
    if (!schedule) {
        return {
            id: createId(),
            time: '07:00',
            days: [0, 1, 2, 3, 4, 5, 6],
            target: null,
            shuffle: false,
            enabled: true,
        };
    }
    const { id, time, days, targetType, targetId, targetName, shuffle } = schedule;
    // Replacing a missing target turns the schedule back on.
    const enabled = schedule.enabled || selectTargetStatus(state, schedule) === 'missing';
    return { id, time, days, target: { targetType, targetId, targetName }, shuffle, enabled };
}

/** Holds the editor's unsaved values. `definition` is `undefined` while they cannot be saved. */
export function useScheduleDraft(scheduleId: string | undefined) {
    const store = useAppStore();
    const [initialDraft] = useState(() => createDraft(store.getState(), scheduleId));
    const [draft, setDraft] = useState(initialDraft);
    const { target } = draft;
    const isTargetMissing = useAppSelector(
        (state) => target !== null && selectTargetStatus(state, target) === 'missing',
    );
    const canShuffle = target?.targetType !== 'track';
    const { data } = scheduleDefinitionSchema.safeParse({
        ...draft,
        ...target,
        shuffle: canShuffle && draft.shuffle,
    });

    return {
        draft,
        canShuffle,
        isTargetMissing,
        definition: isTargetMissing ? undefined : data,
        hasUnsavedEdits: JSON.stringify(draft) !== JSON.stringify(initialDraft),
        updateDraft: (changes: Partial<ScheduleDraft>) => setDraft((current) => ({ ...current, ...changes })),
    };
}
