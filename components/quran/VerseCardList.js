import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/scales';

/** A FlatList that mounts few VerseCards at a time, because shaping their text is slow. */
export default function VerseCardList(listProps) {
  return (
    <FlatList
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
});
