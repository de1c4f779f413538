import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export const wakeLock = {
  /** Keeps the screen on until the returned function is called. The system may refuse, as in power saving. */
  acquire() {
    lockCount += 1;
    const tag = `aasal-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  },
};
