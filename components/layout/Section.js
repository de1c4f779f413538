import { Children } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../text/AppText';
import Card from './Card';

/** Rows in one card, with a rule between them, under an optional `title` and over an optional `note`. */
export default function Section({ title, note, role, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="smallBold" color="accent" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card role={role} aria-label={role && title} style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.rule}>
            {child}
          </View>
        ))}
      </Card>
      {note && (
        <AppText variant="caption" color="muted" style={styles.caption}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { gap: SPACE.xs },
  caption: { paddingHorizontal: SPACE.xs },
  card: { paddingVertical: 0, gap: 0 },
  rule: { borderTopWidth: 1, borderColor: palette.line },
}));
