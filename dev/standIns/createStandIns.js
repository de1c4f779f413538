import { createClockStandIn } from './clock';
import { createCompassStandIn } from './compass';
import { createLocationStandIn } from './locationProvider';
import { createNotificationStandIns } from './notifications';

/** Returns replacements for the services that a desktop browser or a test cannot provide or control. */
export function createStandIns({ storage, baseClock }) {
  const clock = createClockStandIn(baseClock);
  return {
    clock,
    compass: createCompassStandIn(),
    locationProvider: createLocationStandIn(),
    ...createNotificationStandIns({ storage, clock }),
  };
}
