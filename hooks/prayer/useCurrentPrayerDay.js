import { useSelector } from 'react-redux';
import { selectLocationDate, selectPrayerConfig } from '../../redux/prayer/prayerSelectors';
import { getPrayerDay } from '../../utils/prayer/prayerDay';

/** Returns the prayer times of the location's current date, or null without a location. */
export function useCurrentPrayerDay() {
  const config = useSelector(selectPrayerConfig);
  const date = useSelector(selectLocationDate);
  return config && getPrayerDay(config, date);
}
