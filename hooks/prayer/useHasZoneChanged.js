import { useSelector } from 'react-redux';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { isKnownTimeZone } from '../../utils/timeZones';
import { useClockValue } from '../useClock';

/** True if the location is a GPS fix and the phone has since moved to another IANA zone. */
export function useHasZoneChanged() {
  const location = useSelector(selectLocation);
  const isGpsFix = location?.source === 'gps';

  return useClockValue((clock) => {
    if (!isGpsFix) return false;
    const phoneZone = clock.getTimeZone();
    return phoneZone !== location.tz && isKnownTimeZone(phoneZone);
  }, isGpsFix);
}
