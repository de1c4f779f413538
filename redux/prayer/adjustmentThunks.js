import { NO_ADJUSTMENTS } from '../../constants/prayerMethods';
import { translate } from '../../locales/translate';
import { hasAdjustments } from '../../utils/prayer/config';
import { noticeShown } from '../sessionSlice';
import { selectSettings, settingsChanged } from '../settingsSlice';
import { selectPrayerConfig } from './prayerSelectors';

/** Sets `mosqueMatched` only if `match` replaces the method or Asr rule, so a move keeps the user's own choice. */
export const applyMosqueMatch = (match) => (dispatch, getState) => {
  const { method, asr } = selectPrayerConfig(getState());
  const hasSameRules = match.method === method && match.asr === asr;
  dispatch(
    settingsChanged(hasSameRules ? { adjustments: match.adjustments } : { ...match, mosqueMatched: true }),
  );
  dispatch(noticeShown(translate('mosqueMatch.applied')));
};

/** Adjustments, and rules that were fitted to a mosque, hold for one city only. */
export const dropLocalAdjustments = () => (dispatch, getState) => {
  const { adjustments, mosqueMatched } = selectSettings(getState());
  if (!mosqueMatched && !hasAdjustments(adjustments)) return;

  const methodChanges = mosqueMatched ? { method: 'auto', asr: 'auto', mosqueMatched: false } : {};
  dispatch(settingsChanged({ ...methodChanges, adjustments: NO_ADJUSTMENTS }));
  dispatch(noticeShown(translate(mosqueMatched ? 'location.matchDropped' : 'location.adjustmentsDropped')));
};
