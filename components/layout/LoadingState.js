import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';

export default function LoadingState() {
  return (
    <ActivityIndicator
      aria-label={translate('common.loading')}
      color={usePalette().accent}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
