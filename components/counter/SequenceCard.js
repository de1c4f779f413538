import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/scales';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { sumNumbers } from '../../utils/numbers';
import Button from '../controls/Button';
import RadioRow from '../controls/RadioRow';
import Card from '../layout/Card';
import Row from '../layout/Row';

export default function SequenceCard({ sequence, isActive, onActivate, onEdit, onCopy, onDelete }) {
  const { name, phrases, builtIn } = sequence;
  const subtitle = formatList([
    builtIn && translate('sequences.builtIn'),
    translate('units.phrases', { count: phrases.length }),
    translate('units.times', { count: sumNumbers(phrases.map((phrase) => phrase.target)) }),
  ]);
  const copyAction = { icon: 'copy', label: translate('sequences.copy'), onPress: onCopy };
  const actions = builtIn
    ? [copyAction]
    : [
        { icon: 'edit-2', label: translate('common.edit'), onPress: onEdit },
        copyAction,
        { icon: 'trash-2', label: translate('common.delete'), onPress: onDelete },
      ];

  return (
    <Card style={styles.card}>
      <RadioRow title={name} subtitle={subtitle} isSelected={isActive} onPress={onActivate} />
      <Row canWrap>
        {actions.map((action) => (
          <Button key={action.icon} variant="link" aria-label={`${action.label}: ${name}`} {...action} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
});
