import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { formatFieldError } from '../../locales/formats';
import { translate } from '../../locales/translate';
import IconButton from '../controls/IconButton';
import TextField from '../controls/TextField';
import Card from '../layout/Card';
import Row from '../layout/Row';

const STEP_BY_ACTION = { moveUp: -1, moveDown: 1 };
const ACTION_BY_KEY = { ArrowUp: 'moveUp', ArrowDown: 'moveDown' };

export default function PhraseEditor({
  phrase,
  index,
  phraseCount,
  errors,
  onChange,
  onMove,
  onRemove,
  onDragStart,
}) {
  const number = index + 1;
  const actionNames = Object.keys(STEP_BY_ACTION).filter((name) => {
    const toIndex = index + STEP_BY_ACTION[name];
    return toIndex >= 0 && toIndex < phraseCount;
  });

  function runMoveAction(name) {
    if (!actionNames.includes(name)) return;
    const toIndex = index + STEP_BY_ACTION[name];
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(
      translate('sequences.moved', { number: toIndex + 1, phraseCount }),
    );
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="menu"
        color="muted"
        label={translate('sequences.reorder', { number })}
        accessibilityActions={actionNames.map((name) => ({ name, label: translate(`sequences.${name}`) }))}
        onAccessibilityAction={(event) => runMoveAction(event.nativeEvent.actionName)}
        onKeyDown={(event) => runMoveAction(ACTION_BY_KEY[event.nativeEvent.key])}
        onPressIn={onDragStart}
        style={styles.handle}
      />
      <View style={styles.fields}>
        <TextField
          multiline
          label={translate('sequences.phraseText', { number })}
          value={phrase.text}
          errorMessage={formatFieldError(errors?.text)}
          onChangeText={(text) => onChange({ ...phrase, text })}
        />
        <Row style={styles.targetRow}>
          <TextField
            inputMode="numeric"
            selectTextOnFocus
            label={translate('sequences.phraseTarget', { number })}
            value={phrase.target}
            errorMessage={formatFieldError(errors?.target)}
            onChangeText={(target) => onChange({ ...phrase, target })}
            style={styles.target}
          />
          <IconButton
            icon="trash-2"
            color="muted"
            label={translate('sequences.removePhrase', { number })}
            disabled={phraseCount === 1}
            onPress={() => onRemove(phrase.id)}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: SPACE.sm, paddingStart: 0, marginBottom: SPACE.sm },
  // A browser would otherwise take the touch for scrolling.
  handle: { touchAction: 'none' },
  fields: { flex: 1, gap: SPACE.xs },
  targetRow: { alignItems: 'flex-end' },
  target: { flex: 1 },
});
