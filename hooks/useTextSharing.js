import { useDispatch } from 'react-redux';
import { translate } from '../locales/translate';
import { noticeShown } from '../redux/sessionSlice';
import { useServices } from './useServices';

/** Returns a function that builds the ActionSheet actions for copying and sharing a text. */
export function useTextSharing() {
  const dispatch = useDispatch();
  const { sharing } = useServices();

  async function copyText(text, successKey) {
    const isCopied = await sharing.copyText(text);
    dispatch(noticeShown(translate(isCopied ? successKey : 'sharing.copyFailed')));
  }

  async function shareText(text) {
    const isShared = await sharing.shareText(text);
    if (!isShared) await copyText(text, 'sharing.copiedInstead');
  }

  return (text) => [
    { icon: 'copy', label: translate('sharing.copy'), onPress: () => copyText(text, 'sharing.copied') },
    { icon: 'share-2', label: translate('sharing.share'), onPress: () => shareText(text) },
  ];
}
