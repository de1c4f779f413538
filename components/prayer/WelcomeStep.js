import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/scales';
import { translate } from '../../locales/translate';
import Button from '../controls/Button';
import BrandSurface from '../ornaments/BrandSurface';
import Icon from '../ornaments/Icon';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';
import LocateButton from './LocateButton';

/** Onboarding's first step: introduces the app and explains the location request. */
export default function WelcomeStep({ onLocated, onRefused, onOpenPicker, onSkip }) {
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();

  return (
    <View testID="onboarding-welcome" style={[styles.page, { paddingTop, paddingBottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <BrandSurface style={styles.hero}>
          <Star size={88} color="onBrand">
            <Icon name="sunset" size={34} color="brandDeep" />
          </Star>
          <AppText role="heading" variant="display" color="onBrand" align="center">
            {translate('app.name')}
          </AppText>
          <AppText color="onBrand" align="center">
            {translate('onboarding.tagline')}
          </AppText>
        </BrandSurface>
        <View style={styles.request}>
          <View>
            <AppText role="heading" variant="title" align="center">
              {translate('onboarding.locationTitle')}
            </AppText>
            <AppText color="muted" align="center">
              {translate('onboarding.locationMessage')}
            </AppText>
          </View>
          <LocateButton onLocated={onLocated} onRefused={onRefused} />
          <Button
            variant="secondary"
            icon="search"
            label={translate('onboarding.chooseCity')}
            onPress={onOpenPicker}
          />
          <Button variant="link" label={translate('onboarding.skip')} onPress={onSkip} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  request: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.sm },
});
