import { useSyncExternalStore } from 'react';
import { DAY_MS, getZonedDate, getZonedTime, getZonedTimestamp, MINUTE_MS } from '../../utils/dates';
import ControlGroup from './ControlGroup';

const TIME_ZONES = ['Africa/Cairo', 'America/New_York', 'Asia/Jakarta'];

export default function ClockControls({ clock }) {
  const date = useSyncExternalStore(clock.subscribe, () => getZonedDate(clock.now(), clock));
  const time = useSyncExternalStore(clock.subscribe, () => getZonedTime(clock.now(), clock));

  const actions = {
    '+1 minute': () => clock.advanceTime(MINUTE_MS),
    '+1 hour': () => clock.advanceTime(60 * MINUTE_MS),
    '+1 day': () => clock.advanceTime(DAY_MS),
    '−1 day': () => clock.advanceTime(-DAY_MS),
    '23:59': () => clock.setTime(getZonedTimestamp(date, '23:59', clock)),
    'Real time': () => clock.setTime(Date.now()),
    ...Object.fromEntries(TIME_ZONES.map((name) => [name, () => clock.setTimeZone(name)])),
  };
  return <ControlGroup title={`Clock: ${date} ${time}`} actions={actions} />;
}
