import { useDispatch, useSelector } from 'react-redux';
import RadioRow from '../../components/controls/RadioRow';
import Banner from '../../components/layout/Banner';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { formatMethodRules } from '../../components/prayer/labels';
import { METHOD_IDS } from '../../constants/prayerMethods';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { selectSettings, settingsChanged } from '../../redux/settingsSlice';
import { getAutomaticMethod, hasAdjustments } from '../../utils/prayer/config';

function listOptions(location) {
  const automaticOption = {
    id: 'auto',
    title: translate('calculation.automatic'),
    subtitle: location && translate(`calculation.methods.${getAutomaticMethod(location)}`),
  };
  const methodOptions = METHOD_IDS.map((id) => ({
    id,
    title: translate(`calculation.methods.${id}`),
    subtitle: formatMethodRules(id),
  }));
  return [automaticOption, ...methodOptions];
}

export default function PrayerMethodScreen({ navigation }) {
  const dispatch = useDispatch();
  const location = useSelector(selectLocation);
  const settings = useSelector(selectSettings);

  return (
    <Screen title={translate('calculation.method')} onBack={navigation.goBack}>
      {hasAdjustments(settings.adjustments) && (
        <Banner
          message={translate('calculation.adjustmentsKept')}
          action={{
            label: translate('calculation.reviewAdjustments'),
            onPress: () => navigation.navigate('PrayerAdjustments'),
          }}
        />
      )}
      <Section role="radiogroup">
        {listOptions(location).map(({ id, ...texts }) => (
          <RadioRow
            key={id}
            testID={`method-${id}`}
            isSelected={id === settings.method}
            onPress={() => dispatch(settingsChanged({ method: id, mosqueMatched: false }))}
            {...texts}
          />
        ))}
      </Section>
    </Screen>
  );
}
