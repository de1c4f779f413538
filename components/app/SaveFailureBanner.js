import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';
import Banner from '../layout/Banner';

export default function SaveFailureBanner() {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} style={styles.container}>
      <Banner isError message={translate('errors.saveFailing')} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { padding: SPACE.xs, backgroundColor: palette.card },
}));
