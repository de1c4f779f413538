import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { TIME_NAMES } from '../../constants/prayerMethods';
import { MAX_FIXED_TEXT_SCALE, SPACE } from '../../constants/scales';
import { WEB_FOCUSABLE } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatList, formatWeekday, formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { FRIDAY, getWeekday } from '../../utils/dates';
import AppText from '../text/AppText';

const ROWS_ABOVE_TODAY = 2;
/** The narrowest window, at a text scale of 1, whose columns hold a time and its period on one line. */
const MIN_SINGLE_LINE_WIDTH = 360;

const CELL_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE };

function HeaderRow() {
  const styles = useStyles();
  const titleKeys = ['monthTable.day', ...TIME_NAMES.map((name) => `prayerNames.${name}`)];
  return (
    <View role="row" style={[styles.row, styles.headerRow]}>
      {titleKeys.map((titleKey) => (
        <AppText
          key={titleKey}
          role="columnheader"
          variant="captionBold"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.cell}
          {...CELL_PROPS}
        >
          {translate(titleKey)}
        </AppText>
      ))}
    </View>
  );
}

function DayRow({ day, dayNumber, tz, isToday, isTwoLine, onLayout }) {
  const styles = useStyles();
  const weekday = getWeekday(day.date);
  const cellProps = { ...CELL_PROPS, color: isToday ? 'onBrand' : 'ink', style: styles.cell };
  const cells = TIME_NAMES.map((name) => ({
    name,
    time: formatZonedTime(day.times[name], tz),
    isEstimate: day.estimatedNames.includes(name),
  }));
  // A phone's screen reader has no table navigation, so each row names its own columns.
  const label = formatList([
    isToday && translate('monthTable.day'),
    `${formatWeekday(day.date)} ${dayNumber}`,
    ...cells.flatMap(({ name, time, isEstimate }) => [
      `${translate(`prayerNames.${name}`)} ${time}`,
      isEstimate && translate('home.estimate'),
    ]),
  ]);

  return (
    <View
      accessible
      role="row"
      aria-label={label}
      testID={`month-row-${day.date}`}
      onLayout={onLayout}
      style={[styles.row, weekday === FRIDAY && styles.fridayRow, isToday && styles.todayRow]}
    >
      <AppText role="rowheader" variant="captionBold" {...cellProps}>
        {`${dayNumber}\n${translate(`calendar.shortWeekdays.${weekday}`)}`}
      </AppText>
      {cells.map(({ name, time, isEstimate }) => (
        <AppText key={name} role="cell" variant={isToday ? 'captionBold' : 'caption'} {...cellProps}>
          {`${isTwoLine ? time.replace(/\s/, '\n') : time}${isEstimate ? '*' : ''}`}
        </AppText>
      ))}
    </View>
  );
}

function FootnoteRow({ text }) {
  const styles = useStyles();
  return (
    <View role="row" style={styles.footnoteRow}>
      <AppText role="cell" variant="caption" color="accent" {...CELL_PROPS}>
        {text}
      </AppText>
    </View>
  );
}

/** `days` are the prayer days of one month, from its first. The table opens scrolled to `today`. */
export default function MonthTable({ days, tz, today }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { width, fontScale } = useWindowDimensions();
  const hasEstimates = days.some((day) => day.estimatedNames.length > 0);
  const isTwoLine = hasEstimates || width / Math.min(fontScale, MAX_FIXED_TEXT_SCALE) < MIN_SINGLE_LINE_WIDTH;
  const footnote = formatList([
    hasEstimates && translate('monthTable.estimateNote'),
    days.some((day) => day.isRamadanIsha) && translate('monthTable.ramadanNote'),
  ]);

  function scrollToRow({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - ROWS_ABOVE_TODAY * layout.height),
      animated: false,
    });
  }

  return (
    <View role="table" aria-label={translate('monthTable.title')} style={styles.table}>
      <HeaderRow />
      <ScrollView ref={scrollRef} role="rowgroup" {...WEB_FOCUSABLE}>
        {days.map((day, index) => (
          <DayRow
            key={day.date}
            day={day}
            dayNumber={index + 1}
            tz={tz}
            isToday={day.date === today}
            isTwoLine={isTwoLine}
            onLayout={day.date === today ? scrollToRow : undefined}
          />
        ))}
      </ScrollView>
      {footnote !== '' && <FootnoteRow text={footnote} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  table: { flex: 1, backgroundColor: palette.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  headerRow: { paddingVertical: SPACE.xs, borderTopWidth: 1 },
  fridayRow: { backgroundColor: palette.page },
  todayRow: { backgroundColor: palette.brand },
  footnoteRow: { padding: SPACE.xs, backgroundColor: palette.page },
  cell: { flex: 1 },
}));
