import { useIsFocused } from '@react-navigation/native';
import { useClockValue } from '../../hooks/useClock';
import { formatDuration } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { SECOND_MS } from '../../utils/dates';
import AppText from '../text/AppText';

/** A screen reader would speak H:MM:SS as a time of day, and again every second. */
function formatSpokenDuration(secondCount) {
  const minuteCount = Math.ceil(secondCount / 60);
  return Object.entries({ hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => translate(`units.${unit}`, { count }))
    .join(translate('common.and'));
}

/** The time left until `timestamp`. Only this text re-renders each second, and only on a focused screen. */
export default function Countdown({ timestamp, ...textProps }) {
  const secondCount = useClockValue(
    (clock) => Math.max(0, Math.ceil((timestamp - clock.now()) / SECOND_MS)),
    useIsFocused(),
  );
  return (
    <AppText role="timer" aria-label={formatSpokenDuration(secondCount)} {...textProps}>
      {formatDuration(secondCount)}
    </AppText>
  );
}
