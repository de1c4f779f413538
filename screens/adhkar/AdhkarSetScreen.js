import { useSelector } from 'react-redux';
import AdhkarReader from '../../components/adhkar/AdhkarReader';
import LoadingState from '../../components/layout/LoadingState';
import { categoryResources } from '../../constants/adhkarContent';
import { useResource } from '../../hooks/useResource';
import { translate } from '../../locales/translate';
import { selectSetEntries } from '../../redux/adhkar/adhkarSelectors';

export default function AdhkarSetScreen({ navigation, route }) {
  const { category, dhikrId } = route.params;
  const allEntries = useResource(categoryResources[category]);
  const entries = useSelector((state) => allEntries && selectSetEntries(state, allEntries, dhikrId));
  if (!entries) return <LoadingState />;

  return (
    <AdhkarReader
      key={category}
      title={translate(`adhkar.categories.${category}`)}
      category={category}
      entries={entries}
      initialDhikrId={dhikrId}
      onBack={navigation.goBack}
    />
  );
}
