import { StyleSheet } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../constants/scales';
import { useOtherClockName } from '../../hooks/prayer/useOtherClockName';
import { formatList, formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Row from '../layout/Row';
import BrandSurface from '../ornaments/BrandSurface';
import Icon from '../ornaments/Icon';
import Countdown from '../prayer/Countdown';
import AppText from '../text/AppText';

function PrayerDetails({ prayer, location }) {
  const otherClockName = useOtherClockName(location);
  return (
    <>
      <Row isSpread canWrap>
        <AppText variant="small" color="onBrand">
          {translate('home.nextPrayer')}
        </AppText>
        <Row style={styles.location}>
          <Icon name="map-pin" size={14} color="onBrand" />
          <AppText variant="small" color="onBrand" style={styles.locationName}>
            {location.name}
          </AppText>
        </Row>
      </Row>
      <Row isSpread canWrap>
        <AppText
          testID="home-next-prayer"
          variant="display"
          color="onBrand"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {translate(`prayerNames.${prayer.name}`)}
        </AppText>
        <Countdown
          testID="home-countdown"
          timestamp={prayer.timestamp}
          variant="display"
          color="onBrand"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        />
      </Row>
      <AppText color="onBrand">
        {formatList([
          formatZonedTime(prayer.timestamp, location.tz),
          otherClockName && translate('home.cityClock', { city: otherClockName }),
          prayer.isEstimate && translate('home.estimate'),
        ])}
      </AppText>
    </>
  );
}

export default function NextPrayerCard({ prayer, location, onOpenTimes, onChooseLocation }) {
  if (!location) {
    return (
      <BrandSurface style={[styles.card, styles.prompt]}>
        <AppText color="onBrand">{translate('home.locationPrompt')}</AppText>
        <Button
          variant="gold"
          icon="map-pin"
          label={translate('home.chooseLocation')}
          onPress={onChooseLocation}
        />
      </BrandSurface>
    );
  }
  return (
    <Touchable onPress={onOpenTimes}>
      <BrandSurface style={styles.card}>
        <PrayerDetails prayer={prayer} location={location} />
      </BrandSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.lg },
  prompt: { gap: SPACE.sm },
  location: { flexShrink: 1, columnGap: SPACE.xs },
  locationName: { flexShrink: 1 },
});
