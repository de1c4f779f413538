import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useClockValue } from '../../hooks/useClock';
import { formatDuration } from '../../locales/formats';
import { SECOND_MS } from '../../utils/dates';
import AppText from '../text/AppText';

/** The time left until `timestamp`. Only this text re-renders each second, and only on a focused screen. */
export default function Countdown({ timestamp, ...textProps }) {
  const secondCount = useClockValue(
    (clock) => Math.max(0, Math.ceil((timestamp - clock.now()) / SECOND_MS)),
    useIsFocused(),
  );
  return (
    <AppText style={styles.digits} {...textProps}>
      {formatDuration(secondCount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
