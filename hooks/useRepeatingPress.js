import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 90;

/** Returns Pressable props that call `onPress` once for a tap and repeatedly for a long press. */
export function useRepeatingPress(onPress, isEnabled) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  // A button that becomes disabled while held gets no onPressOut.
  if (isHeld && !isEnabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeating() {
    onPress();
    setIsHeld(true);
  }

  return { onPress, onLongPress: startRepeating, onPressOut: () => setIsHeld(false) };
}
