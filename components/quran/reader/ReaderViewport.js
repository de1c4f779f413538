import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * The area that holds `renderList(height)`. A browser collapses a covered screen, which corrupts the list's
 * measurements, so the list is mounted only while the area has a height.
 */
export default function ReaderViewport({ renderList, onTouchStart }) {
  const [height, setHeight] = useState(useWindowDimensions().height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onTouchStart={onTouchStart}
      onMouseDown={onTouchStart}
      style={styles.viewport}
    >
      {height > 0 && renderList(height)}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
