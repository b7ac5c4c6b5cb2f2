import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schedule } from '@/domain/schedules/schedule';
import { compareText } from '@/domain/text/foldText';

/** `items` is ordered by time of day. */
const initialState: { items: Schedule[] } = { items: [] };

const slice = createSlice({
    name: 'schedules',
    initialState,
    reducers: {
        scheduleSaved(state, { payload: schedule }: PayloadAction<Schedule>) {
            state.items = state.items
                .filter(({ id }) => id !== schedule.id)
                .concat(schedule)
                .sort((left, right) => compareText(left.time, right.time) || compareText(left.id, right.id));
        },
        scheduleUpdated(
            state,
            { payload }: PayloadAction<Pick<Schedule, 'id'> & Partial<Omit<Schedule, 'time' | 'days'>>>,
        ) {
            const schedule = state.items.find(({ id }) => id === payload.id);
            if (schedule) {
                Object.assign(schedule, payload);
            }
        },
        scheduleDeleted(state, { payload: scheduleId }: PayloadAction<string>) {
            state.items = state.items.filter(({ id }) => id !== scheduleId);
        },
    },
    selectors: {
        selectSchedules: (state) => state.items,
        selectSchedule: (state, scheduleId: string | undefined) =>
            state.items.find(({ id }) => id === scheduleId),
    },
});

export const schedulesReducer = slice.reducer;
export const { scheduleSaved, scheduleUpdated, scheduleDeleted } = slice.actions;
export const { selectSchedules, selectSchedule } = slice.selectors;

export const selectEnabledSchedules = createSelector([selectSchedules], (schedules) =>
    schedules.filter((schedule) => schedule.enabled),
);
