import { SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Icon from '../ornaments/Icon';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';

const ICONS = { morning: 'sunrise', evening: 'sunset', bedtime: 'moon' };
const STATUS_COLORS = { done: 'done', due: 'accent', pending: 'muted' };

function getStatus(isDone, isDue) {
  if (isDone) return 'done';
  return isDue ? 'due' : 'pending';
}

export default function DailySetCard({ category, isDone, isDue, onPress }) {
  const styles = useStyles();
  const status = getStatus(isDone, isDue);
  const statusText = translate(`home.status.${status}`);

  return (
    <Card
      testID={`home-card-${category}`}
      aria-label={formatList([translate(`adhkar.categories.${category}`), statusText])}
      onPress={onPress}
      style={[styles.card, status === 'due' && styles.dueCard]}
    >
      <Star size={56}>
        <Icon name={ICONS[category]} size={20} color="onBrand" />
      </Star>
      <AppText variant="bodyBold">{translate(`home.sets.${category}`)}</AppText>
      <Row style={styles.status}>
        {isDone && <Icon name="check" size={14} color="done" />}
        <AppText variant="small" color={STATUS_COLORS[status]} align="center" style={styles.statusText}>
          {statusText}
        </AppText>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0 },
  dueCard: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  status: { maxWidth: '100%', columnGap: SPACE.xs },
  statusText: { flexShrink: 1 },
}));
