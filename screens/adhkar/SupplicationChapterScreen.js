import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import SupplicationReader from '../../components/adhkar/SupplicationReader';
import RedirectHome from '../../components/app/RedirectHome';
import LoadingState from '../../components/layout/LoadingState';
import { categoryResources } from '../../constants/adhkarContent';
import { CHAPTER_TITLES } from '../../constants/supplicationGroups';
import { useResource } from '../../hooks/useResource';
import { translate } from '../../locales/translate';
import { selectAllowedEntries } from '../../redux/adhkar/adhkarSelectors';

export default function SupplicationChapterScreen({ navigation, route }) {
  const { chapterId, dhikrId } = route.params;
  const supplications = useResource(categoryResources.supplication);
  const allowedEntries = useSelector((state) => supplications && selectAllowedEntries(state, supplications));
  const entries = useMemo(
    () => allowedEntries?.filter((entry) => entry.chapter === chapterId),
    [allowedEntries, chapterId],
  );
  if (!CHAPTER_TITLES.has(chapterId)) return <RedirectHome />;
  if (!entries) return <LoadingState />;

  return (
    <SupplicationReader
      key={chapterId}
      title={translate('adhkar.categories.supplication')}
      heading={CHAPTER_TITLES.get(chapterId)}
      entries={entries}
      initialDhikrId={dhikrId}
      onBack={navigation.goBack}
      emptyState={{
        icon: 'eye-off',
        title: translate('adhkar.allHiddenTitle'),
        message: translate('adhkar.allHiddenMessage'),
        action: { label: translate('settings.title'), onPress: () => navigation.navigate('Settings') },
      }}
    />
  );
}
