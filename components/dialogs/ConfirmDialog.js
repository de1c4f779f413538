import { translate } from '../../locales/translate';
import AppText from '../text/AppText';
import Dialog from './Dialog';

/** Either answer calls `onClose`; a yes calls `onConfirm` after it. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  confirmTestID = 'dialog-confirm',
  onConfirm,
  onClose,
  children,
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  const buttons = [
    { label: confirmLabel, testID: confirmTestID, onPress: handleConfirm },
    { label: cancelLabel, variant: 'secondary', onPress: onClose },
  ];
  return (
    <Dialog title={title} buttons={buttons} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      {children}
    </Dialog>
  );
}
