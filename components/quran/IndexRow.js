import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import Touchable from '../controls/Touchable';
import Row from '../layout/Row';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';

/** A surah or a juz. Consecutive rows join into one card, which `isLast` closes. */
export default memo(function IndexRow({ row, isLast, onOpen }) {
  const styles = useStyles();
  const { testID, number, title, details, target } = row;

  return (
    <View style={[styles.cell, number === 1 && styles.firstCell, isLast && styles.lastCell]}>
      <Touchable testID={testID} onPress={() => onOpen(target)} style={[styles.row, !isLast && styles.rule]}>
        <Star size={40} color="accent" isOutlined>
          <AppText variant="captionBold" allowFontScaling={false}>
            {number}
          </AppText>
        </Star>
        <Row isSpread canWrap style={styles.texts}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="small" color="muted">
            {details}
          </AppText>
        </Row>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  cell: {
    paddingHorizontal: SPACE.md,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  firstCell: { borderTopWidth: 1, borderTopStartRadius: RADIUS.lg, borderTopEndRadius: RADIUS.lg },
  lastCell: { borderBottomWidth: 1, borderBottomStartRadius: RADIUS.lg, borderBottomEndRadius: RADIUS.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  rule: { borderBottomWidth: 1, borderColor: palette.line },
  texts: { flex: 1 },
}));
