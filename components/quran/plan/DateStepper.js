import { View } from 'react-native';
import { formatGregorianMonth } from '../../../locales/formats';
import { translate } from '../../../locales/translate';
import { addDays, listMonthDates, parseDate } from '../../../utils/dates';
import StepperRow from '../../controls/StepperRow';

/** Returns the same day of the adjacent month, or that month's last day if it is shorter. */
function stepMonth(date, direction) {
  const monthDates = listMonthDates(date);
  const adjacentDates = listMonthDates(addDays(direction > 0 ? monthDates.at(-1) : monthDates[0], direction));
  return adjacentDates[parseDate(date).day - 1] ?? adjacentDates.at(-1);
}

export default function DateStepper({ date, minDate, maxDate, onChange }) {
  const limits = { canDecrease: date > minDate, canIncrease: date < maxDate };

  function changeDate(newDate) {
    if (newDate < minDate) onChange(minDate);
    else onChange(newDate > maxDate ? maxDate : newDate);
  }

  return (
    <View>
      <StepperRow
        label={translate('quran.plan.day')}
        valueText={String(parseDate(date).day)}
        onStep={(direction) => changeDate(addDays(date, direction))}
        {...limits}
      />
      <StepperRow
        label={translate('quran.plan.month')}
        valueText={formatGregorianMonth(date)}
        onStep={(direction) => changeDate(stepMonth(date, direction))}
        {...limits}
      />
    </View>
  );
}
