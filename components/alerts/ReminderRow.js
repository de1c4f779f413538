import { View } from 'react-native';
import { ICON_BY_NOTIFICATION_KIND } from '../../constants/alerts';
import { formatTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import TimeStepper from '../controls/TimeStepper';
import NotificationSwitch from './NotificationSwitch';

/**
 * The switch of a `reminder`, `{ on, time }`, over its time stepper. While it is on, `children` go between the
 * two and `note` goes last, where its appearing cannot move the stepper from under a finger. `scheduleText`
 * describes a schedule other than the fixed time, and hides the stepper.
 */
export default function ReminderRow({ kind, reminder, scheduleText, note, onChange, children }) {
  const title = translate(`notifications.${kind}.title`);
  const fixedTimeKey = kind === 'kahf' ? 'reminders.everyFriday' : 'reminders.everyDay';

  return (
    <View testID={`reminder-${kind}`}>
      <NotificationSwitch
        icon={ICON_BY_NOTIFICATION_KIND[kind]}
        title={title}
        subtitle={scheduleText ?? translate(fixedTimeKey, { time: formatTime(reminder.time) })}
        value={reminder.on}
        onChange={(on) => onChange({ ...reminder, on })}
      />
      {reminder.on && children}
      {reminder.on && !scheduleText && (
        <TimeStepper
          label={title}
          time={reminder.time}
          onChange={(time) => onChange({ ...reminder, time })}
        />
      )}
      {reminder.on && note}
    </View>
  );
}
