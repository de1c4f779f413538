import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { SPACE } from '../../constants/scales';
import { useCompletion } from '../../hooks/adhkar/useCompletion';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { isStreakCategory } from '../../utils/streak';
import Button from '../controls/Button';
import Card from '../layout/Card';
import Icon from '../ornaments/Icon';
import BadgeStar from '../streak/BadgeStar';
import AppText from '../text/AppText';

export default function CompletionBanner({ category, onClose }) {
  const styles = useStyles();
  const { streakDayCount, newBadge } = useCompletion(category);
  const title = translate('adhkar.completed');
  const streakText =
    isStreakCategory(category) &&
    translate('home.streakLabel', { days: translate('units.days', { count: streakDayCount }) });
  const badgeText =
    newBadge && translate('streak.newBadge', { badge: translate(`streak.badges.${newBadge.id}`) });
  useAnnouncement(formatList([title, streakText, badgeText]));

  return (
    <Card testID="adhkar-complete" role="status" style={styles.banner}>
      {newBadge ? (
        <Animated.View entering={ZoomIn.duration(600)}>
          <BadgeStar id={newBadge.id} isEarned />
        </Animated.View>
      ) : (
        <Icon name="check-circle" size={30} color="done" />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        {streakText && (
          <AppText variant="small" color="muted">
            {streakText}
          </AppText>
        )}
        {badgeText && (
          <AppText variant="smallBold" color="accent">
            {badgeText}
          </AppText>
        )}
      </View>
      <Button label={translate('common.done')} onPress={onClose} />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: 2,
    borderColor: palette.done,
  },
  texts: { flex: 1 },
}));
