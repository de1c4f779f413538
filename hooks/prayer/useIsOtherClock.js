import { getZone } from '../../utils/timeZones';
import { useClockValue } from '../useClock';

/** True if clocks in the zone `tz` show another time than the phone's. */
export function useIsOtherClock(tz) {
  return useClockValue((clock) => clock.getUtcOffset(clock.now()) !== getZone(tz).getUtcOffset(clock.now()));
}
