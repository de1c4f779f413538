import { View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../hooks/useTheme';
import Button from '../controls/Button';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';
import Card from './Card';
import Row from './Row';

/** An inline message with an optional next step. `action` is Button props. An error is also announced. */
export default function Banner({ message, action, isError = false, testID }) {
  const styles = useStyles();
  useAnnouncement(isError && message);

  return (
    <Card testID={testID} style={[styles.banner, isError && styles.error]}>
      <Row>
        <Icon name={isError ? 'alert-triangle' : 'info'} color={isError ? 'danger' : 'accent'} size={20} />
        <View role={isError ? 'alert' : undefined} style={styles.message}>
          <AppText variant="small">{message}</AppText>
        </View>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: { padding: SPACE.sm, borderColor: palette.accent },
  error: { borderColor: palette.danger },
  message: { flex: 1 },
}));
