import { Platform, StyleSheet, View } from 'react-native';

/** Lays out its subtree right to left, whatever the phone's language. */
export default function RtlView({ style, children }) {
  return (
    <View dir="rtl" style={[styles.rtl, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // react-native-web takes the `dir` prop and rejects this style.
  rtl: Platform.select({ web: {}, default: { direction: 'rtl' } }),
});
