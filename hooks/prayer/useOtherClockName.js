import { translate } from '../../locales/translate';
import { getZone } from '../../utils/timeZones';
import { useClockValue } from '../useClock';

/** Returns the name of the location's clock while it shows another time than the phone's, and otherwise null. */
export function useOtherClockName({ name, source, tz }) {
  const isSameClock = useClockValue(
    (clock) => clock.getUtcOffset(clock.now()) === getZone(tz).getUtcOffset(clock.now()),
  );
  if (isSameClock) return null;
  return source === 'gps' ? translate('location.storedFix') : name;
}
