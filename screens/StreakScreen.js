import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../components/layout/Banner';
import Screen from '../components/layout/Screen';
import BadgeList from '../components/streak/BadgeList';
import DayDetails from '../components/streak/DayDetails';
import MonthCalendar from '../components/streak/MonthCalendar';
import StreakSummary from '../components/streak/StreakSummary';
import WeeklyChart from '../components/streak/WeeklyChart';
import { translate } from '../locales/translate';
import { selectToday } from '../redux/sessionSlice';
import { selectBadges } from '../redux/streak/badgesSlice';
import { loadLogs, selectLogs } from '../redux/streak/logSlice';
import { selectBestStreak, selectCurrentStreak } from '../redux/streak/streakSlice';
import { addDays, listDates, listMonthDates } from '../utils/dates';
import { summarizeWeeks } from '../utils/streak';

const CHART_WEEK_COUNT = 6;
const CHART_DAY_COUNT = CHART_WEEK_COUNT * 7;

export default function StreakScreen({ navigation }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const logsByDate = useSelector(selectLogs);
  const currentDayCount = useSelector(selectCurrentStreak);
  const bestDayCount = useSelector(selectBestStreak);
  const earnedBadges = useSelector(selectBadges);
  const [selectedDate, setSelectedDate] = useState(today);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    if (hasLoadFailed) return;
    const chartDates = listDates(addDays(today, -CHART_DAY_COUNT), CHART_DAY_COUNT);
    dispatch(loadLogs([...chartDates, ...listMonthDates(selectedDate)])).catch(() => setHasLoadFailed(true));
  }, [dispatch, hasLoadFailed, selectedDate, today]);

  return (
    <Screen title={translate('streak.title')} onBack={navigation.goBack}>
      <StreakSummary currentDayCount={currentDayCount} bestDayCount={bestDayCount} />
      {hasLoadFailed && (
        <Banner
          isError
          message={translate('streak.loadFailed')}
          action={{ label: translate('common.retry'), onPress: () => setHasLoadFailed(false) }}
        />
      )}
      <MonthCalendar
        monthDates={listMonthDates(selectedDate)}
        logsByDate={logsByDate}
        selectedDate={selectedDate}
        today={today}
        onSelect={setSelectedDate}
      />
      <DayDetails date={selectedDate} log={logsByDate[selectedDate]} />
      <BadgeList earnedBadges={earnedBadges} />
      <WeeklyChart weeks={summarizeWeeks(logsByDate, today, CHART_WEEK_COUNT)} />
    </Screen>
  );
}
