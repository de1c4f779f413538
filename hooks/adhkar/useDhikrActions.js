import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { LIMITS } from '../../constants/limits';
import { translate } from '../../locales/translate';
import { favouriteToggled, selectFavouriteIds } from '../../redux/adhkar/favouritesSlice';
import { sendToCounter } from '../../redux/adhkar/sendToCounter';
import { noticeShown } from '../../redux/sessionSlice';
import { isCountable } from '../../utils/adhkar/progress';
import { useOpenTab } from '../useOpenTab';
import { useTextSharing } from '../useTextSharing';

const REFUSAL_MESSAGES = {
  tooLong: translate('adhkar.tooLongForCounter', { max: LIMITS.phraseLength }),
  tooManySequences: translate('sequences.limitReached', { max: LIMITS.sequenceCount }),
};

/** Returns the ActionSheet actions for `entry`. */
export function useDhikrActions(entry) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const createSharingActions = useTextSharing();
  const isFavourite = useSelector(selectFavouriteIds).includes(entry.id);

  function countOnBeads() {
    const outcome = dispatch(sendToCounter(entry));
    if (outcome === 'sent') openTab('Counter');
    else dispatch(noticeShown(REFUSAL_MESSAGES[outcome]));
  }

  const actions = [
    {
      icon: 'heart',
      label: translate(isFavourite ? 'adhkar.favourites.remove' : 'adhkar.favourites.add'),
      onPress: () => dispatch(favouriteToggled(entry.id)),
    },
    ...createSharingActions([entry.title, entry.text, entry.note, entry.source].filter(Boolean).join('\n')),
  ];
  if (isCountable(entry) && !entry.opensInReader) {
    actions.push({ icon: 'beads', label: translate('adhkar.sendToCounter'), onPress: countOnBeads });
  }
  if (entry.isCustom) {
    const openEditor = () => navigation.navigate('CustomDhikrEditor', { dhikrId: entry.id });
    actions.push({ icon: 'edit-2', label: translate('adhkar.custom.editOrDelete'), onPress: openEditor });
  }
  return actions;
}
