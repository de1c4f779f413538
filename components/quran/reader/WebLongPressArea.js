import { Platform, Pressable, StyleSheet } from 'react-native';

/** Lifting the finger would otherwise click whatever the long press has opened beneath it. */
function preventNextClick(element) {
  element.addEventListener('touchend', (event) => event.preventDefault(), { once: true });
}

/** react-native-web's Text has no onLongPress, so there the verse is read from the pressed element. */
export default function WebLongPressArea({ onSelectVerse, children }) {
  if (Platform.OS !== 'web') return children;

  function handleLongPress({ nativeEvent }) {
    const verse = nativeEvent.target.closest('[data-verse-index]');
    if (!verse) return;
    preventNextClick(verse);
    onSelectVerse(Number(verse.dataset.verseIndex));
  }

  return (
    <Pressable tabIndex={-1} onLongPress={handleLongPress} style={styles.area}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { cursor: 'auto', userSelect: 'none', outlineWidth: 0 },
});
