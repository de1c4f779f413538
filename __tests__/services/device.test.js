import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AppState, Share } from 'react-native';
import { appLifecycle } from '../../services/appLifecycle';
import { clock } from '../../services/clock';
import { haptics } from '../../services/haptics';
import { sharing } from '../../services/sharing';
import { wakeLock } from '../../services/wakeLock';
import { flushPromises } from '../support/testServices';

// An automatic mock keeps a library's real export names and constants, so a call to a missing one fails.
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Etc/UTC' }]) }));

describe('haptics', () => {
  test.each([
    ['tap', Haptics.impactAsync, 'light'],
    ['target', Haptics.notificationAsync, 'success'],
    ['aligned', Haptics.impactAsync, 'heavy'],
  ])(
    '"%s" plays its effect, and tolerates a device without one',
    async (purpose, libraryCall, expectedEffect) => {
      libraryCall.mockRejectedValue(new Error('Haptics are unavailable'));
      haptics.play(purpose);
      await flushPromises();
      expect(libraryCall).toHaveBeenCalledWith(expectedEffect);
    },
  );
});

describe('clock', () => {
  test('ticks on whole seconds until it is unsubscribed', () => {
    jest.setSystemTime(400);
    const tickTimes = [];
    const unsubscribe = clock.subscribe(() => tickTimes.push(clock.now()));
    jest.advanceTimersByTime(2000);
    unsubscribe();
    jest.advanceTimersByTime(2000);
    expect(tickTimes).toEqual([1000, 2000]);
  });

  test("reports the zone of the system's first calendar", () => {
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Amman' }]);
    expect(clock.getTimeZone()).toBe('Asia/Amman');
  });

  test('the offset follows a change of zone that Date has not noticed', () => {
    const unsubscribe = clock.subscribe(() => {});
    jest.advanceTimersByTime(1000);
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Kathmandu' }]);
    jest.advanceTimersByTime(1000);
    unsubscribe();
    expect(clock.getUtcOffset(Date.parse('2027-01-07T00:00:00Z'))).toBe(345);
  });
});

test('only the "active" AppState counts as the foreground', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach((state) => emitChange(state));
  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

describe('wakeLock', () => {
  test('releasing one of two locks deactivates only its own tag', async () => {
    activateKeepAwakeAsync.mockResolvedValue();
    wakeLock.acquire();
    wakeLock.acquire()();
    await flushPromises();
    const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
    expect(secondTag).not.toBe(firstTag);
    expect(deactivateKeepAwake.mock.calls).toEqual([[secondTag]]);
  });

  test('a lock that the system refused is not deactivated', async () => {
    activateKeepAwakeAsync.mockRejectedValue(new Error('Wake lock request denied'));
    wakeLock.acquire()();
    await flushPromises();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});

describe('sharing', () => {
  test('a clipboard failure resolves to false', async () => {
    setStringAsync.mockRejectedValue(new Error('Clipboard is unavailable'));
    expect(await sharing.copyText('نص')).toBe(false);
  });

  test('the text goes to the share sheet as its message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    expect(await sharing.shareText('نص')).toBe(true);
    expect(Share.share).toHaveBeenCalledWith({ message: 'نص' });
  });

  test('a missing share sheet resolves to false', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Share is not supported in this browser'));
    expect(await sharing.shareText('نص')).toBe(false);
  });
});
