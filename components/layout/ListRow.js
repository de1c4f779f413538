import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import Touchable from '../controls/Touchable';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';

/** A titled row. `children` sit at its end; without them, a row that has `onPress` shows a chevron there. */
export default function ListRow({
  icon,
  title,
  subtitle,
  titleVariant = 'body',
  isChevronHidden = false,
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} color="accent" />}
      <View style={styles.texts}>
        <AppText variant={titleVariant}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children ?? (props.onPress && !isChevronHidden && <Icon name="chevron-left" color="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
});
