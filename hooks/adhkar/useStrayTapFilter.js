import { useEffect, useState } from 'react';

/** A tap this soon after the previous one, and this close to it, belongs to the same burst. */
const BURST_INTERVAL_MS = 450;
const BURST_RADIUS = 30;
/** A burst that goes on beyond this many taps is deliberate. */
const MAX_STRAY_TAP_COUNT = 4;

function createStrayTapFilter() {
  let burst = null;
  let timer;

  function endBurst() {
    clearTimeout(timer);
    burst = null;
  }

  function continueBurst(event, strayTapCount) {
    endBurst();
    burst = { pageX: event.nativeEvent.pageX, pageY: event.nativeEvent.pageY, strayTapCount };
    timer = setTimeout(endBurst, BURST_INTERVAL_MS);
  }

  function isStrayTap(event) {
    if (!burst || burst.strayTapCount >= MAX_STRAY_TAP_COUNT) return false;
    const { pageX, pageY } = event.nativeEvent;
    // Keyboard and screen reader activations have no coordinates, or zeros.
    const isStray = pageY > 0 && Math.hypot(pageX - burst.pageX, pageY - burst.pageY) < BURST_RADIUS;
    if (isStray) continueBurst(event, burst.strayTapCount + 1);
    return isStray;
  }

  return {
    startBurst: (event) => continueBurst(event, 0),
    endBurst,
    /** Wraps an onPress handler so that it ignores stray taps. */
    guardTap: (onPress) => (event) => {
      if (!isStrayTap(event)) onPress(event);
    },
  };
}

/** Recognises the extra taps after a card's last one, which would land on the card that scrolls under the finger. */
export function useStrayTapFilter() {
  const [filter] = useState(createStrayTapFilter);
  useEffect(() => filter.endBurst, [filter]);
  return filter;
}
