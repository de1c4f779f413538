import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import SupplicationReader from '../../components/adhkar/SupplicationReader';
import LoadingState from '../../components/layout/LoadingState';
import { useAllEntries } from '../../hooks/adhkar/useAllEntries';
import { translate } from '../../locales/translate';
import { selectFavouriteIds } from '../../redux/adhkar/favouritesSlice';

export default function FavouritesScreen({ navigation }) {
  const allEntries = useAllEntries();
  const favouriteIds = useSelector(selectFavouriteIds);
  const entries = useMemo(
    () => allEntries && favouriteIds.flatMap((id) => allEntries.find((entry) => entry.id === id) ?? []),
    [allEntries, favouriteIds],
  );
  if (!entries) return <LoadingState />;

  return (
    <SupplicationReader
      title={translate('adhkar.favourites.title')}
      entries={entries}
      onBack={navigation.goBack}
      emptyState={{
        icon: 'heart',
        title: translate('adhkar.favourites.emptyTitle'),
        message: translate('adhkar.favourites.emptyMessage'),
        action: {
          label: translate('adhkar.favourites.browse'),
          onPress: () => navigation.navigate('SupplicationGroups'),
        },
      }}
    />
  );
}
