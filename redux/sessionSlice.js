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
    isSchedulingFailing: false,
    /** Each increment repeats the notification sync. */
    schedulingRetryCount: 0,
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
    schedulingFailingChanged(state, { payload: isSchedulingFailing }) {
      state.isSchedulingFailing = isSchedulingFailing;
    },
    schedulingRetried(state) {
      state.schedulingRetryCount += 1;
    },
  },
});

export const {
  clockAdvanced,
  saveFailingChanged,
  noticeShown,
  noticeDismissed,
  notificationPermissionChanged,
  schedulingFailingChanged,
  schedulingRetried,
} = sessionSlice.actions;
export default sessionSlice.reducer;

export const selectToday = (state) => state.session.today;
export const selectCurrentMinute = (state) => state.session.currentMinute;
export const selectIsSaveFailing = (state) => state.session.isSaveFailing;
export const selectNotice = (state) => state.session.notice;
export const selectNotificationPermission = (state) => state.session.notificationPermission;
export const selectIsSchedulingFailing = (state) => state.session.isSchedulingFailing;
export const selectSchedulingRetryCount = (state) => state.session.schedulingRetryCount;
