import { useSelector } from 'react-redux';
import Banner from '../../components/layout/Banner';
import Screen from '../../components/layout/Screen';
import LocationPrompt from '../../components/prayer/LocationPrompt';
import QiblaFinder from '../../components/prayer/QiblaFinder';
import ZoneChangeBanner from '../../components/prayer/ZoneChangeBanner';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { isNearKaaba } from '../../utils/prayer/qibla';

export default function QiblaScreen({ navigation }) {
  const location = useSelector(selectLocation);
  const openLocationScreen = () => navigation.navigate('Location');
  const locationAction = {
    icon: 'map-pin',
    label: translate('location.changeLabel'),
    onPress: openLocationScreen,
  };

  return (
    <Screen
      title={translate('qibla.title')}
      onBack={navigation.goBack}
      actions={location ? [locationAction] : []}
    >
      <ZoneChangeBanner />
      {location && isNearKaaba(location) && (
        <Banner
          message={translate(`qibla.nearKaaba.${location.source}`)}
          action={{ ...locationAction, label: translate('qibla.updateLocation') }}
        />
      )}
      {location ? <QiblaFinder location={location} /> : <LocationPrompt onChoose={openLocationScreen} />}
    </Screen>
  );
}
