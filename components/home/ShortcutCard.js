import { StyleSheet } from 'react-native';
import Card from '../layout/Card';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';

export default function ShortcutCard({ icon, label, onPress }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <Icon name={icon} color="accent" />
      <AppText style={styles.label}>{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
