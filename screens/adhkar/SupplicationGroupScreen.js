import RedirectHome from '../../components/app/RedirectHome';
import ListRow from '../../components/layout/ListRow';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { SUPPLICATION_GROUPS } from '../../constants/supplicationGroups';

export default function SupplicationGroupScreen({ navigation, route }) {
  const group = SUPPLICATION_GROUPS.find(({ id }) => id === route.params.groupId);
  if (!group) return <RedirectHome />;

  return (
    <Screen title={group.title} onBack={navigation.goBack}>
      <Section>
        {group.chapters.map(({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            onPress={() => navigation.navigate('SupplicationChapter', { chapterId: id })}
          />
        ))}
      </Section>
    </Screen>
  );
}
