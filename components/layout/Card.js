import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import Touchable from '../controls/Touchable';

/** A bordered surface, which is a button when it has `onPress`. */
export default function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    padding: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
