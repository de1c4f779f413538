import { View } from 'react-native';
import { SPACE } from '../../../constants/scales';
import { createThemedStyles } from '../../../hooks/useTheme';
import Row from '../../layout/Row';
import AppText from '../../text/AppText';

/** A horizontal rule around `label`: the foot of a page or, emphasized, a bound of today's portion. */
export default function LabelledRule({ label, isEmphasized = false }) {
  const styles = useStyles();
  const line = <View style={[styles.line, isEmphasized && styles.emphasizedLine]} />;
  return (
    <Row style={styles.rule}>
      {line}
      <AppText
        variant={isEmphasized ? 'smallBold' : 'caption'}
        color={isEmphasized ? 'done' : 'muted'}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {line}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  rule: { padding: SPACE.xs },
  label: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: palette.line },
  emphasizedLine: { height: 2, backgroundColor: palette.done },
}));
