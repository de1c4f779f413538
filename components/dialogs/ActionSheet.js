import { useState } from 'react';
import { Platform } from 'react-native';
import { translate } from '../../locales/translate';
import ListRow from '../layout/ListRow';
import Dialog from './Dialog';

/** `actions` is a list of `{ icon, label, onPress }`. Choosing one closes the sheet and then runs it. */
export default function ActionSheet({ title, actions, onClose }) {
  const [deferredAction, setDeferredAction] = useState(null);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  // iOS cannot present the share sheet, or another Modal, until this Modal has been dismissed.
  const chooseAction = Platform.OS === 'ios' ? setDeferredAction : runAction;

  return (
    <Dialog
      title={title}
      buttons={[{ label: translate('common.close'), variant: 'secondary', onPress: onClose }]}
      visible={!deferredAction}
      onDismiss={() => deferredAction && runAction(deferredAction)}
      onClose={onClose}
    >
      {actions.map((action) => (
        <ListRow
          key={action.label}
          isChevronHidden
          icon={action.icon}
          title={action.label}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Dialog>
  );
}
