import RedirectHome from '../../components/app/RedirectHome';
import ListRow from '../../components/layout/ListRow';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { categoryResources } from '../../constants/adhkarContent';
import { SUPPLICATION_GROUPS } from '../../constants/supplicationGroups';
import { useResource } from '../../hooks/useResource';

export default function SupplicationGroupScreen({ navigation, route }) {
  const group = SUPPLICATION_GROUPS.find(({ id }) => id === route.params.groupId);
  // Every row leads to the supplications, so they load while the user chooses.
  useResource(categoryResources.supplication);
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
