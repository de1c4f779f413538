import { View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatGregorianDate, formatGregorianMonth, formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { addDays, countDaysBetween, getWeekday, getWeekStart, listDates } from '../../utils/dates';
import { createRange } from '../../utils/numbers';
import { isCountedDay } from '../../utils/streak';
import Pager from '../controls/Pager';
import Touchable from '../controls/Touchable';
import Card from '../layout/Card';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';

function DayCell({ date, dayNumber, isCounted, isSelected, isFuture, onSelect }) {
  const styles = useStyles();
  const number = (
    <AppText
      variant="small"
      color={isCounted ? 'onBrand' : 'ink'}
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
    >
      {dayNumber}
    </AppText>
  );
  return (
    <Touchable
      role="radio"
      aria-label={formatList([formatGregorianDate(date), isCounted && translate('streak.countedDay')])}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      {isCounted ? <Star size={36}>{number}</Star> : number}
    </Touchable>
  );
}

/** The month of `monthDates`. Paging selects the nearest day of the adjacent month. */
export default function MonthCalendar({ monthDates, logsByDate, selectedDate, today, onSelect }) {
  const styles = useStyles();
  const gridStart = getWeekStart(monthDates[0]);
  const weekCount = Math.ceil((countDaysBetween(gridStart, monthDates.at(-1)) + 1) / 7);
  const weeks = createRange(weekCount).map((index) => listDates(addDays(gridStart, index * 7), 7));
  const nextMonthStart = addDays(monthDates.at(-1), 1);

  const renderCell = (date) =>
    monthDates.includes(date) ? (
      <DayCell
        key={date}
        date={date}
        dayNumber={monthDates.indexOf(date) + 1}
        isCounted={date in logsByDate && isCountedDay(logsByDate[date])}
        isSelected={date === selectedDate}
        isFuture={date > today}
        onSelect={onSelect}
      />
    ) : (
      <View key={date} style={styles.cell} />
    );

  return (
    <Card style={styles.card}>
      <Pager
        title={formatGregorianMonth(monthDates[0])}
        previous={{
          label: translate('calendar.previousMonth'),
          onPress: () => onSelect(addDays(monthDates[0], -1)),
        }}
        next={{
          label: translate('calendar.nextMonth'),
          disabled: nextMonthStart > today,
          onPress: () => onSelect(nextMonthStart),
        }}
      />
      <View style={styles.week} aria-hidden>
        {weeks[0].map((date) => (
          <View key={date} style={styles.cell}>
            <AppText variant="caption" color="muted" allowFontScaling={false}>
              {translate(`calendar.shortWeekdays.${getWeekday(date)}`)}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderCell)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: 0, padding: SPACE.xs },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: palette.accent },
}));
