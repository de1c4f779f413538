import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';

/** Children side by side. `isSpread` pushes them to the edges; `canWrap` lets large text break the line. */
export default function Row({ isSpread = false, canWrap = false, style, ...viewProps }) {
  return (
    <View style={[styles.row, isSpread && styles.spread, canWrap && styles.wrap, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACE.xs },
});
