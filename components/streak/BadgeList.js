import { StyleSheet } from 'react-native';
import { BADGE_IDS } from '../../constants/badges';
import { useServices } from '../../hooks/useServices';
import { formatGregorianDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { getZonedDate } from '../../utils/dates';
import ListRow from '../layout/ListRow';
import Row from '../layout/Row';
import Section from '../layout/Section';
import BadgeStar from './BadgeStar';

export default function BadgeList({ earnedBadges }) {
  const { clock } = useServices();

  function formatStatus(badge) {
    if (!badge) return translate('streak.notEarned');
    const date = formatGregorianDate(getZonedDate(Date.parse(badge.earnedAt), clock));
    return translate('streak.earnedOn', { date });
  }

  return (
    <Section title={translate('streak.badgesTitle')}>
      {BADGE_IDS.map((id) => {
        const badge = earnedBadges.find((earnedBadge) => earnedBadge.id === id);
        return (
          <Row key={id} accessible testID={`badge-${id}`}>
            <BadgeStar id={id} isEarned={Boolean(badge)} />
            <ListRow
              title={translate(`streak.badges.${id}`)}
              subtitle={formatStatus(badge)}
              style={styles.texts}
            />
          </Row>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
