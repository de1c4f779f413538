import CappedRow from '../../components/adhkar/CappedRow';
import Screen from '../../components/layout/Screen';
import { SUPPLICATION_GROUPS } from '../../constants/supplicationGroups';
import { translate } from '../../locales/translate';

export default function SupplicationGroupsScreen({ navigation }) {
  return (
    <Screen
      title={translate('adhkar.categories.supplication')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'search',
          label: translate('adhkar.search.title'),
          onPress: () => navigation.navigate('AdhkarSearch'),
        },
      ]}
    >
      <CappedRow
        icon="edit-3"
        title={translate('adhkar.custom.title')}
        subtitle={translate('adhkar.custom.subtitle')}
        onPress={() => navigation.navigate('CustomAdhkar')}
      />
      {SUPPLICATION_GROUPS.map(({ id, icon, title, chapters }) => (
        <CappedRow
          key={id}
          icon={icon}
          title={title}
          subtitle={translate('units.chapters', { count: chapters.length })}
          onPress={() => navigation.navigate('SupplicationGroup', { groupId: id })}
        />
      ))}
    </Screen>
  );
}
