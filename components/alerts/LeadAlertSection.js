import { DEFAULT_LEAD_MINUTES, LEAD_STEP_MINUTES, MAX_LEAD_MINUTES } from '../../constants/alerts';
import { translate } from '../../locales/translate';
import { clampNumber } from '../../utils/numbers';
import StepperRow from '../controls/StepperRow';
import SwitchRow from '../controls/SwitchRow';
import Section from '../layout/Section';

/** The extra alert `leadMinutes` before each chosen prayer. Zero turns it off. */
export default function LeadAlertSection({ leadMinutes, hasChosenPrayer, onChange }) {
  const isOn = leadMinutes > 0;
  const stepLeadMinutes = (direction) =>
    onChange(clampNumber(leadMinutes + direction * LEAD_STEP_MINUTES, LEAD_STEP_MINUTES, MAX_LEAD_MINUTES));

  return (
    <Section title={translate('prayerAlerts.beforePrayer')}>
      <SwitchRow
        title={translate('prayerAlerts.lead')}
        subtitle={translate(hasChosenPrayer ? 'prayerAlerts.leadNote' : 'prayerAlerts.leadNeedsPrayer')}
        value={isOn}
        onChange={(value) => onChange(value ? DEFAULT_LEAD_MINUTES : 0)}
      />
      {isOn && (
        <StepperRow
          label={translate('prayerAlerts.leadMinutes')}
          valueText={String(leadMinutes)}
          canDecrease={leadMinutes > LEAD_STEP_MINUTES}
          canIncrease={leadMinutes < MAX_LEAD_MINUTES}
          onStep={stepLeadMinutes}
        />
      )}
    </Section>
  );
}
