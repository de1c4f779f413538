import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Props that make a browser announce a view's text. A phone announces through useAnnouncement instead. */
export const WEB_LIVE_REGION = Platform.select({ web: { 'aria-live': 'polite' } });

/** Has the screen reader speak `text` whenever it changes to a non-empty value. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

export function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}
