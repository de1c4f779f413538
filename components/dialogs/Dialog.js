import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/scales';
import { WEB_FOCUSABLE } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../hooks/useTheme';
import Button from '../controls/Button';
import Row from '../layout/Row';
import RtlView from '../layout/RtlView';
import AppText from '../text/AppText';

/**
 * A modal card, shown while mounted. `buttons` are Button props. The backdrop, Android's back button and the
 * Escape key call `onClose`. Other props go to Modal.
 */
export default function Dialog({ title, buttons, onClose, children, ...modalProps }) {
  const styles = useStyles();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      {...modalProps}
    >
      <RtlView style={[styles.backdrop, { paddingTop, paddingBottom }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          <View onAccessibilityEscape={onClose} style={styles.card}>
            <AppText role="heading" variant="largeBold">
              {title}
            </AppText>
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.body} {...WEB_FOCUSABLE}>
              {children}
            </ScrollView>
            <Row canWrap>
              {buttons.map((button) => (
                <Button key={button.label} style={styles.button} {...button} />
              ))}
            </Row>
          </View>
        </KeyboardAvoidingView>
      </RtlView>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, paddingHorizontal: SPACE.lg, backgroundColor: palette.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '92%',
    padding: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  body: { flexGrow: 0 },
  button: { flexGrow: 1 },
}));
