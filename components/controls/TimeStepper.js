import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { formatTimeParts } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { parseTime, toTime } from '../../utils/dates';
import Row from '../layout/Row';
import AppText from '../text/AppText';
import Stepper from './Stepper';

/** Hour and minute steppers for an "HH:mm" `time`. `label` names what the time is for. */
export default function TimeStepper({ label, time, onChange }) {
  const { hour, minute, period } = formatTimeParts(time);
  // Minutes come first so that, laid out right to left, the hour is on the left as on a clock.
  const fields = [
    { name: translate('calendar.minute'), valueText: minute, stepMinutes: 1 },
    { name: translate('calendar.hour'), valueText: `${hour} ${period}`, stepMinutes: 60 },
  ];

  return (
    <Row canWrap style={styles.row}>
      {fields.map(({ name, valueText, stepMinutes }) => (
        <View key={name}>
          <AppText variant="caption" color="muted" align="center" aria-hidden>
            {name}
          </AppText>
          <Stepper
            label={`${name}: ${label}`}
            valueText={valueText}
            onStep={(direction) => onChange(toTime(parseTime(time) + direction * stepMinutes))}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap-reverse', justifyContent: 'center', paddingVertical: SPACE.sm },
});
