import { StyleSheet, View } from 'react-native';
import { FOLLOW_DELAY_MINUTES, PRAYER_BY_REMINDER_KIND } from '../../constants/alerts';
import { SPACE } from '../../constants/scales';
import { useAdhkarReminder } from '../../hooks/alerts/useAdhkarReminder';
import { formatTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import SegmentedControl from '../controls/SegmentedControl';
import Banner from '../layout/Banner';
import AppText from '../text/AppText';
import ReminderRow from './ReminderRow';

function TimingNote({ prayer, followsPrayer, prayerTiming, onChooseLocation }) {
  if (followsPrayer && !prayerTiming) {
    return (
      <View style={styles.banner}>
        <Banner
          message={translate('reminders.needsLocation', { prayer })}
          action={{ label: translate('home.chooseLocation'), onPress: onChooseLocation }}
        />
      </View>
    );
  }
  if (!followsPrayer && !prayerTiming?.isBeforePrayer) return null;

  return (
    <AppText variant="small" color={followsPrayer ? 'muted' : 'accent'} style={styles.note}>
      {translate(followsPrayer ? 'reminders.followingNote' : 'reminders.beforePrayer', {
        prayer,
        time: formatTime(prayerTiming.prayerTime),
        delay: translate('units.minutes', { count: FOLLOW_DELAY_MINUTES }),
      })}
    </AppText>
  );
}

/** The morning or evening reminder, which has a fixed time or follows its prayer. */
export default function AdhkarReminderRow({ kind, onChooseLocation }) {
  const { reminder, followsPrayer, prayerTiming, setReminder, setFollowsPrayer } = useAdhkarReminder(kind);
  const prayer = translate(`prayerNames.${PRAYER_BY_REMINDER_KIND[kind]}`);
  const scheduleText =
    followsPrayer && prayerTiming
      ? translate('reminders.following', { prayer, time: formatTime(prayerTiming.followingTime) })
      : undefined;

  return (
    <ReminderRow
      kind={kind}
      reminder={reminder}
      scheduleText={scheduleText}
      note={
        <TimingNote
          prayer={prayer}
          followsPrayer={followsPrayer}
          prayerTiming={prayerTiming}
          onChooseLocation={onChooseLocation}
        />
      }
      onChange={setReminder}
    >
      <SegmentedControl
        label={translate('reminders.timing', { name: translate(`notifications.${kind}.title`) })}
        options={[
          { value: false, label: translate('reminders.fixedTime') },
          { value: true, label: translate('reminders.afterPrayer', { prayer }) },
        ]}
        value={followsPrayer}
        onChange={setFollowsPrayer}
      />
    </ReminderRow>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACE.md },
  note: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
