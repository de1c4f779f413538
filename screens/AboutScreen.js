import Card from '../components/layout/Card';
import EmptyState from '../components/layout/EmptyState';
import Screen from '../components/layout/Screen';
import AppText from '../components/text/AppText';
import { WEB_FOCUSABLE } from '../hooks/useAccessibility';
import { translate } from '../locales/translate';

const TOPICS = ['privacy', 'review', 'adhkar', 'quran', 'prayer', 'licences'];

export default function AboutScreen({ navigation }) {
  return (
    <Screen title={translate('settings.pages.About.title')} onBack={navigation.goBack}>
      <EmptyState icon="sunset" title={translate('app.name')} message={translate('about.meaning')} />
      {TOPICS.map((topic) => (
        <Card key={topic} {...WEB_FOCUSABLE}>
          <AppText role="heading" variant="bodyBold" color="accent">
            {translate(`about.${topic}.title`)}
          </AppText>
          <AppText variant="small">{translate(`about.${topic}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
