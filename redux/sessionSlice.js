import { createSlice } from '@reduxjs/toolkit';

/** State that lasts only while the app runs. */
const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** The phone's local date. Its log is always loaded. */
    today: null,
    /** The timestamp at which the current minute began. */
    currentMinute: null,
    isSaveFailing: false,
    notice: null,
    /** "granted", "denied", "undetermined" or "unsupported"; null until it has been read. */
    notificationPermission: null,
  },
  reducers: {
    clockAdvanced(state, { payload: { today, currentMinute } }) {
      state.today = today;
      state.currentMinute = currentMinute;
    },
    saveFailingChanged(state, { payload: isSaveFailing }) {
      state.isSaveFailing = isSaveFailing;
    },
    noticeShown(state, { payload: text }) {
      state.notice = { text };
    },
    noticeDismissed(state) {
      state.notice = null;
    },
    notificationPermissionChanged(state, { payload: permission }) {
      state.notificationPermission = permission;
    },
  },
});

export const {
  clockAdvanced,
  saveFailingChanged,
  noticeShown,
  noticeDismissed,
  notificationPermissionChanged,
} = sessionSlice.actions;
export default sessionSlice.reducer;

export const selectToday = (state) => state.session.today;
export const selectCurrentMinute = (state) => state.session.currentMinute;
export const selectIsSaveFailing = (state) => state.session.isSaveFailing;
export const selectNotice = (state) => state.session.notice;
export const selectNotificationPermission = (state) => state.session.notificationPermission;
