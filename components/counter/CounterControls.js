import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../../constants/scales';
import { translate } from '../../locales/translate';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import Row from '../layout/Row';
import AppText from '../text/AppText';

/** The width needed, at the default text size, for the buttons' labels and a four-digit round count. */
const LABELLED_ROW_WIDTH = 350;

function ControlButton(buttonProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width < LABELLED_ROW_WIDTH * fontScale) return <IconButton {...buttonProps} />;
  return <Button variant="secondary" {...buttonProps} />;
}

export default function CounterControls({ rounds, isAtStart, onUndo, onReset }) {
  return (
    <Row canWrap style={styles.row}>
      <ControlButton
        testID="counter-undo"
        icon="corner-up-right"
        label={translate('common.undo')}
        disabled={isAtStart}
        onPress={onUndo}
      />
      <AppText testID="counter-rounds" variant="bodyBold" align="center" style={styles.rounds}>
        {translate('counter.rounds', { rounds })}
      </AppText>
      <ControlButton
        icon="rotate-ccw"
        label={translate('counter.reset')}
        disabled={isAtStart}
        onPress={onReset}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, columnGap: SPACE.xs },
  rounds: { flexGrow: 1 },
});
