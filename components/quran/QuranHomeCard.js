import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useOpenReader } from '../../hooks/quran/useOpenReader';
import { useReadingSummary } from '../../hooks/quran/useReadingSummary';
import { translate } from '../../locales/translate';
import { FRIDAY, getWeekday } from '../../utils/dates';
import { FULL_SCOPE_ID, isScopeStarted } from '../../utils/quran/scopes';
import Button from '../controls/Button';
import ListRow from '../layout/ListRow';
import Row from '../layout/Row';
import Section from '../layout/Section';
import AppText from '../text/AppText';
import { formatResumeCaption, formatScopeName, formatVerse } from './labels';
import PortionRow from './plan/PortionRow';
import ReadingProgress from './ReadingProgress';

export default function QuranHomeCard({ today }) {
  const { scopes, resumeTarget, portion, todayVerseCount } = useReadingSummary();
  const openReader = useOpenReader();
  const openFullScope = () => openReader({ scopeId: FULL_SCOPE_ID });
  const needsFullScopeRow = !portion && resumeTarget.scopeId !== FULL_SCOPE_ID && isScopeStarted(scopes.full);

  return (
    <Section>
      <View style={styles.lastRead}>
        <Row canWrap>
          <View style={styles.texts}>
            <AppText variant="small" color="muted">
              {formatResumeCaption(resumeTarget)}
            </AppText>
            <AppText variant="bodyBold">{formatVerse(resumeTarget)}</AppText>
          </View>
          <Button
            testID="home-continue"
            label={translate(resumeTarget.isFirstReading ? 'quran.home.start' : 'quran.home.continue')}
            onPress={() => openReader(resumeTarget)}
          />
        </Row>
        <Row canWrap>
          <View style={styles.texts}>
            <ReadingProgress target={resumeTarget} />
          </View>
          <AppText variant="caption" color="muted">
            {translate('quran.home.versesToday', { count: todayVerseCount })}
          </AppText>
        </Row>
      </View>
      {portion && <PortionRow testID="home-portion" portion={portion} onPress={openFullScope} />}
      {needsFullScopeRow && (
        <ListRow
          icon="book-open"
          title={formatScopeName(FULL_SCOPE_ID)}
          subtitle={formatVerse(scopes.full)}
          onPress={openFullScope}
        />
      )}
      {getWeekday(today) === FRIDAY && (
        <ListRow
          icon="sun"
          title={translate('quran.home.friday')}
          onPress={() => openReader({ scopeId: 'kahf' })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  lastRead: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  texts: { flexGrow: 1, flexBasis: 140 },
});
