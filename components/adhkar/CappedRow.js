import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import Card from '../layout/Card';
import ListRow from '../layout/ListRow';
import Icon from '../ornaments/Icon';
import Star from '../ornaments/Star';

const CAP_WIDTH = 20;
const STAR_SIZE = 52;

/** A list card whose leading edge is a band with a star cut out of it. Other props go to ListRow. */
export default function CappedRow({ testID, label, onPress, children, ...rowProps }) {
  const styles = useStyles();
  return (
    <Card testID={testID} aria-label={label} onPress={onPress} style={styles.card}>
      <View style={styles.cap}>
        <View style={styles.cut}>
          <Star size={STAR_SIZE} color="card" />
        </View>
      </View>
      <ListRow titleVariant="bodyBold" style={styles.row} {...rowProps}>
        {children ?? <Icon name="chevron-left" color="muted" />}
      </ListRow>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flexDirection: 'row', padding: 0, gap: 0, overflow: 'hidden', borderRadius: RADIUS.lg },
  cap: { width: CAP_WIDTH, justifyContent: 'center', overflow: 'hidden', backgroundColor: palette.ornament },
  cut: { width: STAR_SIZE, marginStart: 3 },
  row: { flex: 1, paddingVertical: 6, paddingHorizontal: SPACE.md },
}));
