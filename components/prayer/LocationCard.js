import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useOtherClockName } from '../../hooks/prayer/useOtherClockName';
import { formatList, formatWeekday, formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { hasAdjustments } from '../../utils/prayer/config';
import { getLocationDate } from '../../utils/prayer/timeline';
import Button from '../controls/Button';
import ListRow from '../layout/ListRow';
import Section from '../layout/Section';
import AppText from '../text/AppText';

/** Names the location and the method, and says so when the clock or the date is not the phone's. */
export default function LocationCard({ location, config, now, phoneDate, onChange }) {
  const otherClockName = useOtherClockName(location);
  const locationDate = getLocationDate(config, now);

  const methodText = formatList([
    translate(`calculation.methods.${config.method}`),
    hasAdjustments(config.adjustments) && translate('prayer.adjusted'),
  ]);

  return (
    <Section>
      <ListRow icon="map-pin" title={location.name} titleVariant="bodyBold" subtitle={methodText}>
        <Button
          variant="link"
          label={translate('location.change')}
          aria-label={translate('location.changeLabel')}
          onPress={onChange}
        />
      </ListRow>
      {otherClockName && (
        <AppText variant="small" color="accent" style={styles.clockNote}>
          {translate(locationDate === phoneDate ? 'prayer.otherClock' : 'prayer.otherDate', {
            city: otherClockName,
            time: formatZonedTime(now, config.tz),
            weekday: formatWeekday(locationDate),
          })}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  clockNote: { paddingVertical: SPACE.sm },
});
