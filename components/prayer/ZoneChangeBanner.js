import { useNavigation } from '@react-navigation/native';
import { useHasZoneChanged } from '../../hooks/prayer/useHasZoneChanged';
import { useLocateButton } from '../../hooks/prayer/useLocateButton';
import { translate } from '../../locales/translate';
import Banner from '../layout/Banner';

function UpdateOffer() {
  const navigation = useNavigation();
  const action = useLocateButton({
    label: translate('location.update'),
    onRefused: (refusal) => navigation.isFocused() && navigation.navigate('Location', { refusal }),
  });
  return <Banner message={translate('location.zoneChanged')} action={action} />;
}

/** Offers a new fix when the phone's time zone has changed since the last one. */
export default function ZoneChangeBanner() {
  return useHasZoneChanged() && <UpdateOffer />;
}
