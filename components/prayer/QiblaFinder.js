import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useHeadingDebounce } from '../../hooks/prayer/useHeadingDebounce';
import { useQiblaHeading } from '../../hooks/prayer/useQiblaHeading';
import { translate } from '../../locales/translate';
import { normalizeAngle } from '../../utils/prayer/geometry';
import Banner from '../layout/Banner';
import AppText from '../text/AppText';
import CompassDial from './CompassDial';
import QiblaStatus from './QiblaStatus';

/** The height of a two-line Banner, reserved so that the dial stays still when one appears. */
const HINT_HEIGHT = 72;

function CompassHint({ isAvailable, isAccurate }) {
  const needsCalibration = useHeadingDebounce(!isAccurate);
  if (needsCalibration) return <Banner isError message={translate('qibla.calibrationHint')} />;
  return (
    <AppText variant="small" color="muted" align="center">
      {translate(isAvailable ? 'qibla.holdingHint' : 'qibla.unavailableHint')}
    </AppText>
  );
}

export default function QiblaFinder({ location }) {
  const { bearing, heading, status, isAccurate } = useQiblaHeading(location);
  const degrees = normalizeAngle(Math.round(bearing));

  return (
    <View style={styles.container}>
      <View style={styles.instrument}>
        <QiblaStatus status={status} />
        <CompassDial bearing={bearing} heading={heading} isAligned={status === 'aligned'} />
        <View accessible>
          <AppText testID="qibla-bearing" variant="display" align="center">
            {`${degrees}°`}
          </AppText>
          <AppText variant="small" color="muted" align="center">
            {translate('qibla.bearingCaption', { place: location.name })}
          </AppText>
        </View>
      </View>
      <View style={styles.hint}>
        <CompassHint isAvailable={status !== 'unavailable'} isAccurate={isAccurate} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACE.xs },
  instrument: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  hint: { minHeight: HINT_HEIGHT, justifyContent: 'center' },
});
