import { createSlice } from '@reduxjs/toolkit';
import { array, nullable, number, string, type } from 'superstruct';

import { localizedTextSchema } from '../config/contentSchemas';
import { findReminderChange, getReminderId, hasDeparted } from '../utils/reminders';
import { selectContentItems, selectOldestFetchTime } from './contentSlice';

export const SHUTTLE_CONTENT_TYPES = ['shuttle-lines', 'holidays', 'notices'];

const reminderSchema = type({
  lineId: string(),
  lineName: localizedTextSchema,
  departure: number(),
  leadMinutes: number(),
});

export const shuttleSchema = type({
  pinnedLineId: nullable(string()),
  reminders: array(reminderSchema),
  reminderChanges: array(reminderSchema),
});

function omitReminder(reminders, reminder) {
  return reminders.filter((candidate) => getReminderId(candidate) !== getReminderId(reminder));
}

function replaceReminder(reminders, reminder) {
  return [...omitReminder(reminders, reminder), reminder].sort((a, b) => a.departure - b.departure);
}

/** `reminderChanges` holds each moved or cancelled reminder until the user dismisses it or it departs. */
const shuttleSlice = createSlice({
  name: 'shuttle',
  initialState: { pinnedLineId: null, reminders: [], reminderChanges: [] },
  reducers: {
    linePinned(state, { payload: lineId }) {
      state.pinnedLineId = lineId;
    },
    reminderSet(state, { payload: reminder }) {
      state.reminders = replaceReminder(state.reminders, reminder);
      state.reminderChanges = omitReminder(state.reminderChanges, reminder);
    },
    reminderRemoved(state, { payload: reminder }) {
      state.reminders = omitReminder(state.reminders, reminder);
    },
    reminderChanged(state, { payload: change }) {
      const { kind, newDeparture, ...reminder } = change;
      state.reminders = omitReminder(state.reminders, reminder);
      if (kind === 'moved') {
        state.reminders = replaceReminder(state.reminders, { ...reminder, departure: newDeparture });
      }
      state.reminderChanges = replaceReminder(state.reminderChanges, change);
    },
    reminderChangeDismissed(state, { payload: change }) {
      state.reminderChanges = omitReminder(state.reminderChanges, change);
    },
  },
  selectors: {
    selectPinnedLineId: (state) => state.pinnedLineId,
    selectReminders: (state) => state.reminders,
    selectReminderChanges: (state) => state.reminderChanges,
  },
});

const { reminderChanged } = shuttleSlice.actions;

export const shuttleReducer = shuttleSlice.reducer;
export const { linePinned, reminderSet, reminderRemoved, reminderChangeDismissed } = shuttleSlice.actions;
export const { selectPinnedLineId, selectReminders, selectReminderChanges } = shuttleSlice.selectors;

export const selectShuttleContent = (state) => ({
  lines: selectContentItems(state, 'shuttle-lines'),
  holidays: selectContentItems(state, 'holidays'),
  notices: selectContentItems(state, 'notices'),
});

export function removeDepartedReminders(now) {
  return (dispatch, getState) => {
    const listDeparted = (selectItems) => selectItems(getState()).filter((item) => hasDeparted(item, now));
    listDeparted(selectReminders).forEach((reminder) => dispatch(reminderRemoved(reminder)));
    listDeparted(selectReminderChanges).forEach((change) => dispatch(reminderChangeDismissed(change)));
  };
}

/** Moves or cancels each reminder that `content` contradicts, and returns the changes. */
export function reconcileReminders(content) {
  return (dispatch, getState, { clock }) => {
    // A lost cache is not evidence that a line was removed.
    if (selectOldestFetchTime(getState(), SHUTTLE_CONTENT_TYPES) === null) {
      return [];
    }
    const now = clock.getTime();
    const changes = selectReminders(getState())
      .filter((reminder) => !hasDeparted(reminder, now))
      .map((reminder) => findReminderChange(reminder, content, now))
      .filter(Boolean);
    changes.forEach((change) => dispatch(reminderChanged(change)));
    return changes;
  };
}
