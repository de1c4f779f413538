import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import Row from '../layout/Row';
import AppText from '../text/AppText';
import Countdown from './Countdown';

const TEXT_PROPS_BY_STATUS = {
  past: { variant: 'large', color: 'muted' },
  next: { variant: 'largeBold', color: 'onBrand' },
  normal: { variant: 'large', color: 'ink' },
};

/** `status` is "past", "next" or "normal". The next prayer is highlighted and counts down. */
export default function PrayerRow({ label, timestamp, tz, status, note, timeTestID }) {
  const styles = useStyles();
  const textProps = TEXT_PROPS_BY_STATUS[status];
  const isNext = status === 'next';

  return (
    <View accessible testID={`prayer-row-${status}`} style={[styles.row, isNext && styles.nextRow]}>
      <Row canWrap style={styles.line}>
        <AppText {...textProps} style={styles.label}>
          {label}
        </AppText>
        {isNext && (
          <Row style={styles.countdown}>
            <AppText variant="small" color="onBrand">
              {translate('prayer.countdownPrefix')}
            </AppText>
            <Countdown timestamp={timestamp} variant="small" color="onBrand" />
          </Row>
        )}
        <AppText testID={timeTestID} {...textProps}>
          {formatZonedTime(timestamp, tz)}
        </AppText>
      </Row>
      {Boolean(note) && (
        <AppText variant="caption" color={isNext ? 'onBrand' : 'accent'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { minHeight: 52, justifyContent: 'center', paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
  nextRow: { borderRadius: RADIUS.md, backgroundColor: palette.brand },
  line: { justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  countdown: { columnGap: SPACE.xs },
}));
