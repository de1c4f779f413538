import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { TIME_NAMES } from '../../constants/prayerMethods';
import { MAX_FIXED_TEXT_SCALE, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatList, formatWeekday, formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { FRIDAY, getWeekday } from '../../utils/dates';
import AppText from '../text/AppText';

const ROWS_ABOVE_TODAY = 2;

function Cell(textProps) {
  const styles = useStyles();
  return (
    <AppText
      role="cell"
      variant="caption"
      align="center"
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      style={styles.cell}
      {...textProps}
    />
  );
}

function DayRow({ day, dayNumber, tz, isToday, onLayout }) {
  const styles = useStyles();
  const weekday = getWeekday(day.date);
  const color = isToday ? 'onBrand' : 'ink';
  const cells = TIME_NAMES.map((name) => ({
    name,
    time: formatZonedTime(day.times[name], tz),
    isEstimate: day.estimatedNames.includes(name),
  }));
  // A phone's screen reader has no table navigation, so each row names its own columns.
  const label = formatList([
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
      <Cell role="rowheader" variant="captionBold" color={color}>
        {`${dayNumber}\n${translate(`calendar.shortWeekdays.${weekday}`)}`}
      </Cell>
      {cells.map(({ name, time, isEstimate }) => (
        <Cell key={name} color={color}>
          {isEstimate ? `${time}*` : time}
        </Cell>
      ))}
    </View>
  );
}

/** `days` are the prayer days of one month, from its first. The table opens scrolled to `today`. */
export default function MonthTable({ days, tz, today }) {
  const styles = useStyles();
  const scrollRef = useRef(null);

  function scrollToRow({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - ROWS_ABOVE_TODAY * layout.height),
      animated: false,
    });
  }

  return (
    <View role="table" aria-label={translate('monthTable.title')} style={styles.table}>
      <View role="row" style={[styles.row, styles.headerRow]}>
        <Cell role="columnheader" variant="captionBold" color="accent">
          {translate('monthTable.day')}
        </Cell>
        {TIME_NAMES.map((name) => (
          <Cell
            key={name}
            role="columnheader"
            variant="captionBold"
            color="accent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {translate(`prayerNames.${name}`)}
          </Cell>
        ))}
      </View>
      <ScrollView ref={scrollRef} role="rowgroup" tabIndex={0}>
        {days.map((day, index) => (
          <DayRow
            key={day.date}
            day={day}
            dayNumber={index + 1}
            tz={tz}
            isToday={day.date === today}
            onLayout={day.date === today ? scrollToRow : undefined}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  table: { flex: 1, backgroundColor: palette.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  headerRow: { paddingVertical: SPACE.xs, borderTopWidth: 1 },
  fridayRow: { backgroundColor: palette.page },
  todayRow: { backgroundColor: palette.brand },
  cell: { flex: 1 },
}));
