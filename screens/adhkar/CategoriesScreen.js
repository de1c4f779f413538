import { shallowEqual, useSelector } from 'react-redux';
import CappedRow from '../../components/adhkar/CappedRow';
import Screen from '../../components/layout/Screen';
import Icon from '../../components/ornaments/Icon';
import AppText from '../../components/text/AppText';
import { SET_CATEGORIES } from '../../constants/adhkarCategories';
import { SUPPLICATION_COUNT } from '../../constants/adhkarContent';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { selectSetSummary } from '../../redux/adhkar/adhkarSelectors';

function SetRow({ category, onPress }) {
  const summary = useSelector((state) => selectSetSummary(state, category), shallowEqual);
  const title = translate(`adhkar.categories.${category}`);
  const subtitle = translate(category === 'ruqyah' ? 'units.texts' : 'units.adhkar', {
    count: summary.totalCount,
  });
  const status = summary.isComplete ? translate('home.status.done') : translate('adhkar.progress', summary);

  return (
    <CappedRow
      testID={`category-${category}`}
      label={formatList([title, subtitle, status])}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    >
      {summary.isComplete ? (
        <Icon name="check-circle" color="done" />
      ) : (
        <AppText variant="small" color={summary.doneCount > 0 ? 'accent' : 'muted'}>
          {status}
        </AppText>
      )}
    </CappedRow>
  );
}

export default function CategoriesScreen({ navigation }) {
  return (
    <Screen
      title={translate('tabs.adhkar')}
      startAction={{
        icon: 'heart',
        label: translate('adhkar.favourites.title'),
        onPress: () => navigation.navigate('Favourites'),
      }}
      actions={[
        {
          icon: 'search',
          label: translate('adhkar.search.title'),
          onPress: () => navigation.navigate('AdhkarSearch'),
        },
      ]}
    >
      {SET_CATEGORIES.map((category) => (
        <SetRow
          key={category}
          category={category}
          onPress={() => navigation.navigate('AdhkarSet', { category })}
        />
      ))}
      <CappedRow
        testID="category-supplication"
        title={translate('adhkar.categories.supplication')}
        subtitle={translate('units.supplications', { count: SUPPLICATION_COUNT })}
        onPress={() => navigation.navigate('SupplicationGroups')}
      />
    </Screen>
  );
}
