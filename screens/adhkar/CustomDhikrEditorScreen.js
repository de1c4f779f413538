import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import TextField from '../../components/controls/TextField';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import Screen from '../../components/layout/Screen';
import { LIMITS } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { formatFieldError } from '../../locales/formats';
import { translate } from '../../locales/translate';
import {
  customDhikrDeleted,
  customDhikrSaved,
  selectCustomEntries,
} from '../../redux/adhkar/customAdhkarSlice';
import { validateRepeatCount, validateText } from '../../utils/fieldValidation';

export default function CustomDhikrEditorScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const dhikr = useSelector(selectCustomEntries).find(({ id }) => id === route.params?.dhikrId);
  const [initialDraft] = useState({ text: dhikr?.text ?? '', repeat: String(dhikr?.repeat ?? 1) });
  const [dhikrId] = useState(() => dhikr?.id ?? createId());
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeletePending, setIsDeletePending] = useState(false);
  const { discardDialog, closeForm } = useDiscardGuard(draft !== initialDraft);

  const text = validateText(draft.text, LIMITS.customDhikrLength);
  const repeat = validateRepeatCount(draft.repeat);

  function saveDhikr() {
    setHasSubmitted(true);
    if (text.error || repeat.error) return;
    dispatch(customDhikrSaved({ id: dhikrId, text: text.value, repeat: repeat.value }));
    closeForm();
  }

  function deleteDhikr() {
    dispatch(customDhikrDeleted(dhikrId));
    closeForm();
  }

  const deleteAction = {
    icon: 'trash-2',
    label: translate('common.delete'),
    onPress: () => setIsDeletePending(true),
  };
  return (
    <Screen
      title={translate(route.params?.dhikrId ? 'adhkar.custom.editTitle' : 'adhkar.custom.add')}
      onBack={navigation.goBack}
      actions={dhikr ? [deleteAction] : []}
      footer={<Button label={translate('common.save')} onPress={saveDhikr} />}
    >
      <TextField
        multiline
        minLineCount={6}
        label={translate('adhkar.custom.text')}
        value={draft.text}
        errorMessage={hasSubmitted && formatFieldError(text.error)}
        onChangeText={(value) => setDraft({ ...draft, text: value })}
      />
      <TextField
        inputMode="numeric"
        label={translate('adhkar.custom.repeat')}
        value={draft.repeat}
        errorMessage={hasSubmitted && formatFieldError(repeat.error)}
        onChangeText={(value) => setDraft({ ...draft, repeat: value })}
      />
      {discardDialog && <ConfirmDialog {...discardDialog} />}
      {isDeletePending && (
        <ConfirmDialog
          title={translate('adhkar.custom.deleteTitle')}
          message={translate('common.irreversible')}
          confirmLabel={translate('common.delete')}
          onConfirm={deleteDhikr}
          onClose={() => setIsDeletePending(false)}
        />
      )}
    </Screen>
  );
}
