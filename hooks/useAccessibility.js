import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Props that make a browser announce a view's text. A phone announces through useAnnouncement instead. */
export const WEB_LIVE_REGION = Platform.select({ web: { 'aria-live': 'polite' } });

/** Props that let a keyboard scroll a view that holds no control. */
export const WEB_FOCUSABLE = Platform.select({ web: { tabIndex: 0 } });

/** Has the screen reader speak `text` whenever it changes to a non-empty value. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Returns a function to call on the user's input. From the first call on, each new `text` is spoken. */
export function useAnnouncementAfterInput(text) {
  const [hasInput, setHasInput] = useState(false);
  useAnnouncement(hasInput && text);
  return () => setHasInput(true);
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
