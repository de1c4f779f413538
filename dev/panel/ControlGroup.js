import { Pressable, StyleSheet, Text, View } from 'react-native';

/** `actions` maps a button label to its handler. */
export default function ControlGroup({ title, actions }) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {Object.entries(actions).map(([label, onPress]) => (
        <Pressable key={label} role="button" onPress={onPress} style={styles.button}>
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, padding: 10 },
  title: { width: '100%', color: '#fff', fontWeight: 'bold' },
  button: { padding: 7, borderRadius: 4, backgroundColor: '#444' },
  label: { color: '#fff', fontSize: 12 },
});
