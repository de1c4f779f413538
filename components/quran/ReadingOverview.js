import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/fonts';
import { RADIUS, SPACE } from '../../constants/scales';
import { useOpenReader } from '../../hooks/quran/useOpenReader';
import { useReadingSummary } from '../../hooks/quran/useReadingSummary';
import { formatGregorianDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Card from '../layout/Card';
import ListRow from '../layout/ListRow';
import Row from '../layout/Row';
import Section from '../layout/Section';
import BrandSurface from '../ornaments/BrandSurface';
import AppText from '../text/AppText';
import { formatResumeCaption, formatScopeName, formatShortVerse } from './labels';
import PortionRow from './plan/PortionRow';
import ReadingProgress from './ReadingProgress';

function ContinueBanner({ target, onOpen }) {
  return (
    <BrandSurface style={styles.banner}>
      <Row canWrap>
        <View style={styles.bannerTexts}>
          <AppText variant="small" color="onBrand">
            {formatResumeCaption(target)}
          </AppText>
          <AppText variant="largeBold" color="onBrand">
            {formatShortVerse(target)}
          </AppText>
        </View>
        <Button
          variant="gold"
          label={translate(target.isFirstReading ? 'quran.index.start' : 'quran.index.continue')}
          onPress={() => onOpen(target)}
        />
      </Row>
    </BrandSurface>
  );
}

function CompletionCount({ scope }) {
  return (
    <AppText variant="small" color="muted" align="center">
      {translate('quran.completions', { count: scope.completions })}
    </AppText>
  );
}

function FeaturedTile({ scope, onOpen }) {
  const target = { ...scope, scopeId: scope.id };
  return (
    <Card testID={`scope-${scope.id}`} onPress={() => onOpen(target)} style={styles.tile}>
      <AppText align="center" style={styles.tileName}>
        {formatScopeName(scope.id)}
      </AppText>
      <CompletionCount scope={scope} />
      <ReadingProgress target={target} />
    </Card>
  );
}

function FullScopeRow({ scope, onOpen }) {
  const target = { ...scope, scopeId: scope.id };
  return (
    <Touchable testID="scope-full" onPress={() => onOpen(target)} style={styles.fullScope}>
      <Row isSpread canWrap>
        <AppText variant="bodyBold">
          {translate('quran.index.fullScope', { verse: formatShortVerse(scope) })}
        </AppText>
        <CompletionCount scope={scope} />
      </Row>
      <ReadingProgress target={target} />
    </Touchable>
  );
}

/** The top of the Quran index: what was read last, the three scopes and the reading plan. */
export default function ReadingOverview({ onOpenPlan }) {
  const { scopes, resumeTarget, plan, portion } = useReadingSummary();
  const openReader = useOpenReader();
  const planTitle = plan
    ? translate('quran.plan.startsOn', { date: formatGregorianDate(plan.startDate) })
    : translate('quran.plan.invitation');

  return (
    <>
      <ContinueBanner target={resumeTarget} onOpen={openReader} />
      <Row style={styles.tiles}>
        <FeaturedTile scope={scopes.kahf} onOpen={openReader} />
        <FeaturedTile scope={scopes.baqarah} onOpen={openReader} />
      </Row>
      <Section>
        <FullScopeRow scope={scopes.full} onOpen={openReader} />
        {portion ? (
          <PortionRow portion={portion} onPress={onOpenPlan} />
        ) : (
          <ListRow icon="calendar" title={planTitle} onPress={onOpenPlan} />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: RADIUS.lg },
  bannerTexts: { flexGrow: 1, flexBasis: 120 },
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, justifyContent: 'space-between', gap: SPACE.xs, paddingTop: SPACE.xs },
  tileName: { fontFamily: FONTS.reading, fontSize: 22, lineHeight: 42 },
  fullScope: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
