import { useDispatch, useSelector } from 'react-redux';
import { alertsChanged, selectAlerts } from '../../redux/alerts/alertsSlice';
import { settingsChanged } from '../../redux/settingsSlice';
import { compareWithPrayer } from '../../utils/alerts/reminderTiming';
import { useCurrentPrayerDay } from '../prayer/useCurrentPrayerDay';
import { useServices } from '../useServices';
import { useSetting } from '../useSetting';

/** The state of the morning or evening reminder. `prayerTiming` is null without a location. */
export function useAdhkarReminder(kind) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const settingName = `${kind}Reminder`;
  const reminder = useSetting(settingName);
  const { followsPrayer } = useSelector(selectAlerts);
  const prayerDay = useCurrentPrayerDay();

  return {
    reminder,
    followsPrayer: followsPrayer[kind],
    prayerTiming: prayerDay && compareWithPrayer({ kind, time: reminder.time }, prayerDay, clock),
    setReminder: (value) => dispatch(settingsChanged({ [settingName]: value })),
    setFollowsPrayer: (value) =>
      dispatch(alertsChanged({ followsPrayer: { ...followsPrayer, [kind]: value } })),
  };
}
