import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const EFFECTS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  target: () => notificationAsync(NotificationFeedbackType.Success),
  aligned: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export const haptics = {
  /** `purpose` is a key of EFFECTS. A device that cannot vibrate stays silent. */
  play(purpose) {
    EFFECTS[purpose]().catch(() => {});
  },
};
