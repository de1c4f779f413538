import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import SequenceCard from '../../components/counter/SequenceCard';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import Screen from '../../components/layout/Screen';
import { LIMITS } from '../../constants/limits';
import { translate } from '../../locales/translate';
import { selectActiveSequence, sequenceActivated } from '../../redux/counter/counterSlice';
import { selectCanAddSequence, selectSequences, sequenceDeleted } from '../../redux/counter/sequencesSlice';
import { noticeShown } from '../../redux/sessionSlice';

export default function SequencesScreen({ navigation }) {
  const dispatch = useDispatch();
  const sequences = useSelector(selectSequences);
  const activeSequence = useSelector(selectActiveSequence);
  const canAddSequence = useSelector(selectCanAddSequence);
  const [sequenceToDelete, setSequenceToDelete] = useState(null);

  function createSequence(editorParams) {
    if (canAddSequence) navigation.navigate('SequenceEditor', editorParams);
    else dispatch(noticeShown(translate('sequences.limitReached', { max: LIMITS.sequenceCount })));
  }

  return (
    <Screen
      title={translate('sequences.title')}
      onBack={navigation.goBack}
      footer={<Button icon="plus" label={translate('sequences.create')} onPress={() => createSequence()} />}
    >
      {sequences.map((sequence) => (
        <SequenceCard
          key={sequence.id}
          sequence={sequence}
          isActive={sequence === activeSequence}
          onActivate={() => dispatch(sequenceActivated(sequence.id))}
          onEdit={() => navigation.navigate('SequenceEditor', { sequenceId: sequence.id })}
          onCopy={() => createSequence({ templateId: sequence.id })}
          onDelete={() => setSequenceToDelete(sequence)}
        />
      ))}
      {sequenceToDelete && (
        <ConfirmDialog
          title={translate('sequences.deleteTitle', { name: sequenceToDelete.name })}
          message={translate('common.irreversible')}
          confirmLabel={translate('common.delete')}
          onConfirm={() => dispatch(sequenceDeleted(sequenceToDelete.id))}
          onClose={() => setSequenceToDelete(null)}
        />
      )}
    </Screen>
  );
}
