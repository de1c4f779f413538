import { useState } from 'react';
import { View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatGregorianDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { parseDate } from '../../utils/dates';
import SegmentedControl from '../controls/SegmentedControl';
import Section from '../layout/Section';
import AppText from '../text/AppText';

const METRICS = ['sets', 'verses', 'beads'];
const BAR_HEIGHT = { min: 3, max: 100 };

function WeekBar({ startDate, value, maxValue }) {
  const styles = useStyles();
  const { day, month } = parseDate(startDate);
  const height = Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * value) / maxValue);
  const label = translate('streak.weekLabel', { date: formatGregorianDate(startDate), value });

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <AppText variant="captionBold" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {value}
      </AppText>
      <View style={[styles.bar, value === 0 && styles.emptyBar, { height }]} />
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {`${day}/${month}`}
      </AppText>
    </View>
  );
}

/** `weeks` comes from summarizeWeeks. */
export default function WeeklyChart({ weeks }) {
  const styles = useStyles();
  const [metric, setMetric] = useState(METRICS[0]);
  const title = translate('streak.chartTitle');
  const maxValue = Math.max(1, ...weeks.map((week) => week[metric]));

  return (
    <Section title={title} note={translate(`streak.metricNotes.${metric}`)}>
      <View style={styles.chart}>
        <SegmentedControl
          label={title}
          options={METRICS.map((value) => ({ value, label: translate(`streak.metrics.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
        <View style={styles.columns}>
          {weeks.map((week) => (
            <WeekBar
              key={week.startDate}
              startDate={week.startDate}
              value={week[metric]}
              maxValue={maxValue}
            />
          ))}
        </View>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chart: { gap: SPACE.sm, paddingVertical: SPACE.md },
  columns: { minHeight: BAR_HEIGHT.max + 42, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: 22, borderTopStartRadius: 5, borderTopEndRadius: 5, backgroundColor: palette.accent },
  emptyBar: { backgroundColor: palette.line },
}));
