import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import OffsetRow from '../../components/prayer/OffsetRow';
import { MAX_ADJUSTMENT_MINUTES, NO_ADJUSTMENTS, TIME_NAMES } from '../../constants/prayerMethods';
import { useCurrentPrayerDay } from '../../hooks/prayer/useCurrentPrayerDay';
import { useSetting } from '../../hooks/useSetting';
import { formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { settingsChanged } from '../../redux/settingsSlice';
import { hasAdjustments } from '../../utils/prayer/config';

export default function PrayerAdjustmentsScreen({ navigation }) {
  const dispatch = useDispatch();
  const adjustments = useSetting('adjustments');
  const location = useSelector(selectLocation);
  const prayerDay = useCurrentPrayerDay();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const changeAdjustments = (changes) =>
    dispatch(settingsChanged({ adjustments: { ...adjustments, ...changes } }));

  return (
    <Screen title={translate('adjustments.title')} onBack={navigation.goBack}>
      <Section note={translate('adjustments.note')}>
        {TIME_NAMES.map((name) => (
          <OffsetRow
            key={name}
            testID={`adjustment-${name}`}
            label={translate(`prayerNames.${name}`)}
            subtitle={prayerDay && formatZonedTime(prayerDay.times[name], location.tz)}
            value={adjustments[name]}
            limit={MAX_ADJUSTMENT_MINUTES}
            onChange={(minutes) => changeAdjustments({ [name]: minutes })}
          />
        ))}
      </Section>
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={translate('adjustments.reset')}
        disabled={!hasAdjustments(adjustments)}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && (
        <ConfirmDialog
          title={translate('adjustments.resetTitle')}
          message={translate('adjustments.resetMessage')}
          confirmLabel={translate('adjustments.resetConfirm')}
          onConfirm={() => changeAdjustments(NO_ADJUSTMENTS)}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
