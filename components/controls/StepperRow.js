import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import Row from '../layout/Row';
import AppText from '../text/AppText';
import Stepper from './Stepper';

/** A Stepper beside its visible label. */
export default function StepperRow({ subtitle, ...stepperProps }) {
  return (
    <Row isSpread canWrap style={styles.row}>
      <View style={styles.texts}>
        <AppText>{stepperProps.label}</AppText>
        {subtitle && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      <Stepper {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  texts: { flexShrink: 1 },
});
