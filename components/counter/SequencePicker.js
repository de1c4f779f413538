import { View } from 'react-native';
import { translate } from '../../locales/translate';
import RadioRow from '../controls/RadioRow';
import Dialog from '../dialogs/Dialog';

export default function SequencePicker({ sequences, activeId, onSelect, onEdit, onClose }) {
  const title = translate('counter.pickSequence');
  const closeThen = (handler) => () => {
    onClose();
    handler();
  };
  const buttons = [
    { label: translate('counter.editSequences'), onPress: closeThen(onEdit) },
    { label: translate('common.close'), variant: 'secondary', onPress: onClose },
  ];

  return (
    <Dialog title={title} buttons={buttons} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {sequences.map(({ id, name }) => (
          <RadioRow
            key={id}
            title={name}
            isSelected={id === activeId}
            onPress={closeThen(() => onSelect(id))}
          />
        ))}
      </View>
    </Dialog>
  );
}
