import { translate } from '../../locales/translate';
import EmptyState from '../layout/EmptyState';

/** The empty state of a screen that needs a location. */
export default function LocationPrompt({ onChoose }) {
  return (
    <EmptyState
      icon="map-pin"
      title={translate('location.promptTitle')}
      message={translate('home.locationPrompt')}
      action={{ label: translate('home.chooseLocation'), onPress: onChoose }}
    />
  );
}
