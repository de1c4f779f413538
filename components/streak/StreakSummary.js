import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { translate } from '../../locales/translate';
import Row from '../layout/Row';
import BrandSurface from '../ornaments/BrandSurface';
import AppText from '../text/AppText';

function Figure({ testID, label, dayCount }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="small" color="onBrand">
        {label}
      </AppText>
      <AppText testID={testID} variant="headline" color="onBrand">
        {translate('units.days', { count: dayCount })}
      </AppText>
    </View>
  );
}

export default function StreakSummary({ currentDayCount, bestDayCount }) {
  return (
    <BrandSurface style={styles.surface}>
      <Row canWrap>
        <Figure testID="streak-current" label={translate('streak.current')} dayCount={currentDayCount} />
        <Figure testID="streak-best" label={translate('streak.best')} dayCount={bestDayCount} />
      </Row>
      <AppText variant="caption" color="onBrand" align="center">
        {translate('streak.rule')}
      </AppText>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.lg },
  figure: { flexGrow: 1, alignItems: 'center' },
});
