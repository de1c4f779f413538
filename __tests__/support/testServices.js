import { randomUUID } from 'node:crypto';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { createReturningUser, toStorageEntries } from '../../dev/seeds';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { createMemoryStorage } from './memoryStorage';

export const TODAY = '2027-01-07';

function createLifecycleStandIn() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive: (isActive) => [...listeners].forEach((listener) => listener(isActive)),
  };
}

/** Returns a stand-in for every service. `records` are laid over a returning user; the clock stands still. */
export function createTestServices({
  records,
  now = `${TODAY}T08:00:00+02:00`,
  timeZone = 'Africa/Cairo',
} = {}) {
  const storage = createMemoryStorage(toStorageEntries(createReturningUser(records)));
  const standIns = createStandIns({
    storage,
    baseClock: { now: () => Date.parse(now), subscribe: () => () => {} },
  });
  standIns.clock.setTimeZone(timeZone);

  return {
    ...standIns,
    storage,
    createId: randomUUID,
    appLifecycle: createLifecycleStandIn(),
    files: { exportFile: jest.fn(), pickFile: jest.fn() },
    haptics: { play: jest.fn() },
    sharing: { copyText: jest.fn(async () => true), shareText: jest.fn(async () => true) },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
  };
}

/** Resolves once every promise chain that waits on no timer, such as a memory storage write, has finished. */
export function flushPromises() {
  return waitForImmediate();
}
