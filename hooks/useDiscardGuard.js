import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { translate } from '../locales/translate';

/**
 * Holds back navigation away from a form that `hasChanges`. Returns `discardDialog`, the ConfirmDialog props
 * while the question is open, and `closeForm`, which leaves without asking.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const discardDialog = blockedAction && {
    title: translate('forms.discardTitle'),
    message: translate('forms.discardMessage'),
    confirmLabel: translate('forms.discard'),
    cancelLabel: translate('forms.keepEditing'),
    onConfirm: () => navigation.dispatch(blockedAction),
    onClose: () => setBlockedAction(null),
  };
  return { discardDialog, closeForm: () => setIsClosing(true) };
}
