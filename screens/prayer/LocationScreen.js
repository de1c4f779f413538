import { useDispatch, useSelector } from 'react-redux';
import Screen from '../../components/layout/Screen';
import CityPicker from '../../components/prayer/CityPicker';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { chooseCity } from '../../redux/prayer/locationThunks';

const REFUSALS = ['denied', 'unavailable', 'timeout'];

export default function LocationScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const location = useSelector(selectLocation);

  // The screen stays mounted while it slides away, when a second tap or a late fix would close another screen.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  function applyCity(city) {
    dispatch(chooseCity(city));
    closeScreen();
  }

  return (
    <Screen hasOwnScroll title={translate('location.title')} subtitle={location?.name} onBack={closeScreen}>
      <CityPicker
        initialRefusal={REFUSALS.find((refusal) => refusal === route.params?.refusal)}
        onChooseCity={applyCity}
        onLocated={closeScreen}
      />
    </Screen>
  );
}
