import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import Button from '../controls/Button';
import Icon from '../ornaments/Icon';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';

/** Fills the free space with what happened and, in `action` (Button props), what to do next. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <Star size={88}>
        <Icon name={icon} size={30} color="onBrand" />
      </Star>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
});
