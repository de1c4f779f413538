import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Button from '../../components/controls/Button';
import TextField from '../../components/controls/TextField';
import PhraseEditor from '../../components/counter/PhraseEditor';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import Banner from '../../components/layout/Banner';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/text/AppText';
import { LIMITS } from '../../constants/limits';
import { SPACE } from '../../constants/scales';
import { useSequenceDraft } from '../../hooks/counter/useSequenceDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatFieldError } from '../../locales/formats';
import { translate } from '../../locales/translate';

/** Without a threshold, the list's pan gesture takes every touch and blocks scrolling and the back swipe. */
const DRAG_ACTIVATION_DISTANCE = 20;

export default function SequenceEditorScreen({ navigation, route }) {
  const editor = useSequenceDraft(route.params);
  const { draft, errors } = editor;
  const { discardDialog, closeForm } = useDiscardGuard(editor.hasChanges);

  function saveSequence() {
    if (editor.saveDraft()) closeForm();
  }

  const nameField = (
    <TextField
      label={translate('sequences.name')}
      value={draft.name}
      errorMessage={formatFieldError(errors?.name)}
      onChangeText={editor.setName}
      style={styles.name}
    />
  );
  const addControl =
    draft.phrases.length < LIMITS.phraseCount ? (
      <Button
        variant="secondary"
        icon="plus"
        label={translate('sequences.addPhrase')}
        onPress={editor.addPhrase}
      />
    ) : (
      <Banner message={translate('sequences.phraseLimitReached', { max: LIMITS.phraseCount })} />
    );
  const footer = (
    <>
      {errors && (
        <AppText variant="small" color="danger" align="center">
          {translate('forms.hasErrors')}
        </AppText>
      )}
      <Button label={translate('common.save')} onPress={saveSequence} />
    </>
  );

  return (
    <Screen
      hasOwnScroll
      title={translate(editor.isNew ? 'sequences.create' : 'sequences.editTitle')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <GestureHandlerRootView>
        <DraggableFlatList
          data={draft.phrases}
          keyExtractor={(phrase) => phrase.id}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          onDragEnd={({ from, to }) => editor.movePhrase(from, to)}
          keyboardShouldPersistTaps="handled"
          containerStyle={styles.list}
          contentContainerStyle={styles.content}
          ListHeaderComponent={nameField}
          ListFooterComponent={addControl}
          renderItem={({ item, drag }) => (
            <PhraseEditor
              phrase={item}
              index={draft.phrases.indexOf(item)}
              phraseCount={draft.phrases.length}
              errors={errors?.phrases[item.id]}
              onChange={editor.changePhrase}
              onMove={editor.movePhrase}
              onRemove={editor.removePhrase}
              onDragStart={drag}
            />
          )}
        />
      </GestureHandlerRootView>
      {discardDialog && <ConfirmDialog {...discardDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SPACE.md },
  name: { marginBottom: SPACE.md },
});
