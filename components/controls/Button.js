import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';
import Touchable from './Touchable';

const LABEL_STYLES = {
  primary: { color: 'onBrand', variant: 'bodyBold' },
  gold: { color: 'brandDeep', variant: 'bodyBold' },
  secondary: { color: 'ink', variant: 'body' },
  link: { color: 'accent', variant: 'smallBold' },
};

export default function Button({ label, icon, variant = 'primary', style, ...touchableProps }) {
  const styles = useStyles();
  const labelStyle = LABEL_STYLES[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={labelStyle.color} />}
      <AppText align="center" style={styles.label} {...labelStyle}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand },
  gold: { backgroundColor: palette.onBrand },
  secondary: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  link: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
}));
