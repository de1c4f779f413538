import { useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import Button from '../../components/controls/Button';
import CounterControls from '../../components/counter/CounterControls';
import CounterDial from '../../components/counter/CounterDial';
import CurrentPhrase from '../../components/counter/CurrentPhrase';
import SequencePicker from '../../components/counter/SequencePicker';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import Screen from '../../components/layout/Screen';
import { SPACE } from '../../constants/scales';
import { useWakeLock } from '../../hooks/useWakeLock';
import { translate } from '../../locales/translate';
import {
  countBead,
  counterReset,
  selectActiveSequence,
  selectCounter,
  selectCurrentPhrase,
  sequenceActivated,
  undoBead,
} from '../../redux/counter/counterSlice';
import { selectSequences } from '../../redux/counter/sequencesSlice';
import { isStartPosition } from '../../utils/counter/position';

/** Selects the count here, so that a tap re-renders the dial alone. */
function LiveDial(dialProps) {
  return <CounterDial count={useSelector((state) => selectCounter(state).count)} {...dialProps} />;
}

export default function CounterScreen({ navigation }) {
  const dispatch = useDispatch();
  const store = useStore();
  const sequences = useSelector(selectSequences);
  const { id, name, phrases } = useSelector(selectActiveSequence);
  const phrase = useSelector(selectCurrentPhrase);
  const rounds = useSelector((state) => selectCounter(state).rounds);
  const isAtStart = useSelector((state) => isStartPosition(selectCounter(state)));
  const [openDialog, setOpenDialog] = useState(null);
  useWakeLock();

  const countTap = useCallback(() => {
    dispatch(countBead());
    const { count } = selectCounter(store.getState());
    AccessibilityInfo.announceForAccessibility(
      count > 0 ? String(count) : selectCurrentPhrase(store.getState()).text,
    );
  }, [dispatch, store]);
  const closeDialog = () => setOpenDialog(null);
  const openSequences = () => navigation.navigate('Sequences');

  return (
    <Screen
      hasOwnScroll
      title={translate('tabs.counter')}
      actions={[{ icon: 'edit-2', label: translate('counter.editSequences'), onPress: openSequences }]}
    >
      <Button
        variant="secondary"
        icon="chevron-down"
        label={name}
        aria-label={translate('counter.sequenceLabel', { name })}
        onPress={() => setOpenDialog('picker')}
        style={styles.sequence}
      />
      <CurrentPhrase
        phrase={phrase}
        nextPhrase={phrases[(phrases.indexOf(phrase) + 1) % phrases.length]}
        onCount={countTap}
      />
      <LiveDial target={phrase.target} onCount={countTap} />
      <CounterControls
        rounds={rounds}
        isAtStart={isAtStart}
        onUndo={() => dispatch(undoBead())}
        onReset={() => setOpenDialog('reset')}
      />
      {openDialog === 'picker' && (
        <SequencePicker
          sequences={sequences}
          activeId={id}
          onSelect={(sequenceId) => dispatch(sequenceActivated(sequenceId))}
          onEdit={openSequences}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'reset' && (
        <ConfirmDialog
          title={translate('counter.resetTitle')}
          message={translate('counter.resetMessage')}
          confirmLabel={translate('counter.reset')}
          onConfirm={() => dispatch(counterReset())}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sequence: { alignSelf: 'center', maxWidth: '90%', marginTop: SPACE.sm },
});
