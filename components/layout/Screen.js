import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import Header from './Header';

/**
 * A header over content that clears the keyboard and the safe areas. Other props go to Header.
 * The content is padded and scrolls, unless `hasOwnScroll`. `footer` stays below it.
 */
export default function Screen({ hasOwnScroll = false, footer, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.page, !isAboveTabBar && { paddingBottom: insets.bottom }]}>
      {/* Android draws edge to edge, so on both platforms the window keeps its size under the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...headerProps} />
        {hasOwnScroll ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.md, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
}));
