import { TextInput, View } from 'react-native';
import { FONTS } from '../../constants/fonts';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/scales';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { createThemedStyles, usePalette } from '../../hooks/useTheme';
import AppText from '../text/AppText';

const LINE_HEIGHT = 30;

export default function TextField({
  label,
  isLabelHidden = false,
  minLineCount = 1,
  errorMessage,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const palette = usePalette();
  const minHeight = MIN_TOUCH_SIZE + (minLineCount - 1) * LINE_HEIGHT;
  useAnnouncement(errorMessage);

  return (
    <View style={style}>
      {!isLabelHidden && (
        <AppText variant="small" color="muted" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        style={[
          styles.input,
          { minHeight },
          inputProps.multiline && styles.multiline,
          errorMessage && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText role="alert" variant="small" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.card,
    outlineColor: palette.accent,
    outlineOffset: -2,
    color: palette.ink,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // Unlike Text, a TextInput does not swap left and right in a right-to-left layout.
    textAlign: 'right',
    writingDirection: 'rtl',
  },
  multiline: { flexGrow: 1, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
}));
