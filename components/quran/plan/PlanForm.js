import { useState } from 'react';
import { useSetting } from '../../../hooks/useSetting';
import { formatGregorianDate } from '../../../locales/formats';
import { translate } from '../../../locales/translate';
import { parseInteger } from '../../../utils/numbers';
import {
  countPlanDays,
  getDailyPageCount,
  getPeriodOfDays,
  getRamadanPeriod,
  MAX_PLAN_DAY_COUNT,
} from '../../../utils/quran/readingPlan';
import Button from '../../controls/Button';
import SegmentedControl from '../../controls/SegmentedControl';
import TextField from '../../controls/TextField';
import Card from '../../layout/Card';
import ListRow from '../../layout/ListRow';
import Section from '../../layout/Section';
import AppText from '../../text/AppText';
import { formatPageCount } from '../labels';
import DateStepper from './DateStepper';

const DEFAULT_DAY_COUNT = 30;
const MODES = ['days', 'date'];

/** Chooses the period in which to read from `nextPage` to the end, and passes it to `onStart`. */
export default function PlanForm({ today, nextPage, onStart }) {
  const [mode, setMode] = useState('days');
  const [dayCountText, setDayCountText] = useState(String(DEFAULT_DAY_COUNT));
  const ramadanPeriod = getRamadanPeriod(today, useSetting('hijriOffset'));

  const dayCount = parseInteger(dayCountText, 1, MAX_PLAN_DAY_COUNT);
  const isValid = mode === 'date' || dayCount !== null;
  const chosenPeriod = getPeriodOfDays(today, dayCount ?? DEFAULT_DAY_COUNT);
  const formatPace = (key, period, date) =>
    translate(key, {
      pages: formatPageCount(getDailyPageCount(nextPage, period)),
      date: formatGregorianDate(date),
    });

  return (
    <>
      <AppText color="muted">{translate('quran.plan.intro')}</AppText>
      {ramadanPeriod && (
        <Section>
          <ListRow
            icon="moon"
            title={translate('quran.plan.ramadan')}
            titleVariant="bodyBold"
            subtitle={formatPace('quran.plan.ramadanSummary', ramadanPeriod, ramadanPeriod.startDate)}
            onPress={() => onStart(ramadanPeriod)}
          />
        </Section>
      )}
      <Card>
        <SegmentedControl
          label={translate('quran.plan.mode')}
          options={MODES.map((value) => ({ value, label: translate(`quran.plan.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'days' ? (
          <TextField
            selectTextOnFocus
            inputMode="numeric"
            label={translate('quran.plan.dayCount')}
            value={dayCountText}
            errorMessage={!isValid && translate('validation.outOfRange', { max: MAX_PLAN_DAY_COUNT })}
            onChangeText={setDayCountText}
          />
        ) : (
          <DateStepper
            date={chosenPeriod.endDate}
            minDate={today}
            maxDate={getPeriodOfDays(today, MAX_PLAN_DAY_COUNT).endDate}
            onChange={(endDate) => setDayCountText(String(countPlanDays({ startDate: today, endDate })))}
          />
        )}
        {isValid && (
          <AppText variant="small" color="muted">
            {formatPace('quran.plan.summary', chosenPeriod, chosenPeriod.endDate)}
          </AppText>
        )}
        <Button
          label={translate('quran.plan.start')}
          disabled={!isValid}
          onPress={() => onStart(chosenPeriod)}
        />
      </Card>
    </>
  );
}
