import { useSelector } from 'react-redux';
import Banner from '../../components/layout/Banner';
import Screen from '../../components/layout/Screen';
import LocationPrompt from '../../components/prayer/LocationPrompt';
import QiblaFinder from '../../components/prayer/QiblaFinder';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { isNearKaaba } from '../../utils/prayer/qibla';

export default function QiblaScreen({ navigation }) {
  const location = useSelector(selectLocation);
  const openLocationScreen = () => navigation.navigate('Location');

  return (
    <Screen title={translate('qibla.title')} onBack={navigation.goBack}>
      {location && isNearKaaba(location) && (
        <Banner
          message={translate(`qibla.nearKaaba.${location.source}`)}
          action={{ label: translate('qibla.updateLocation'), icon: 'map-pin', onPress: openLocationScreen }}
        />
      )}
      {location ? <QiblaFinder location={location} /> : <LocationPrompt onChoose={openLocationScreen} />}
    </Screen>
  );
}
