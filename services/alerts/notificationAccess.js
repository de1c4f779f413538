import { Linking, Platform } from 'react-native';
import { isSchedulingSupported, loadLibrary } from './notificationLibrary';

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export const notificationAccess = {
  /** Resolves to "granted", "denied", "undetermined" or "unsupported", without asking the user. */
  async getPermission() {
    if (!isSchedulingSupported()) return 'unsupported';
    const library = await loadLibrary();
    // On Android only `status`, and not `granted`, reflects the app's notification switch.
    const { status } = await library.getPermissionsAsync();
    return status;
  },

  /** Android lets the user disable one channel, "reminders" or "prayers", while the permission stays granted. */
  async isChannelDisabled(channelId) {
    if (Platform.OS !== 'android') return false;
    const library = await loadLibrary();
    // Android 7 has no channels, and resolves to null.
    const channel = await library.getNotificationChannelAsync(channelId);
    return channel?.importance === library.AndroidImportance.NONE;
  },

  openSettings: () => Linking.openSettings(),

  /** True where the user controls exact alarms. expo-notifications cannot report whether they are allowed. */
  hasAlarmSettings: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  /** Opens "Alarms and reminders", or the app's settings on a phone that lacks that page. */
  openAlarmSettings: () =>
    Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings()),
};
