import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useCitySearch } from '../../hooks/prayer/useCitySearch';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';
import SearchField from '../controls/SearchField';
import Banner from '../layout/Banner';
import EmptyState from '../layout/EmptyState';
import ListRow from '../layout/ListRow';
import LoadingState from '../layout/LoadingState';
import AppText from '../text/AppText';
import LocateButton from './LocateButton';

function CityRow({ city, onPress }) {
  const styles = useStyles();
  return (
    <ListRow
      testID="city-result"
      title={city.name}
      titleVariant="bodyBold"
      subtitle={city.countryName}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="small" color="muted" style={styles.latinName}>
        {city.latinName}
      </AppText>
    </ListRow>
  );
}

function NoResults() {
  useAnnouncement(translate('location.noResultsTitle'));
  return (
    <EmptyState
      icon="search"
      title={translate('location.noResultsTitle')}
      message={translate('location.noResultsMessage')}
    />
  );
}

/** City search, with a button for the device's position. `initialRefusal` is why an earlier request failed. */
export default function CityPicker({ initialRefusal, onChooseCity, onLocated }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [refusal, setRefusal] = useState(initialRefusal);
  const cities = useCitySearch(query);

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const deviceControls = (
    <View style={styles.deviceControls}>
      {refusal && <Banner isError message={translate(`location.refusals.${refusal}`)} />}
      <LocateButton variant="secondary" onLocated={onLocated} onRefused={setRefusal} />
    </View>
  );

  return (
    <>
      <SearchField
        testID="city-search-input"
        label={translate('location.search')}
        value={query}
        onChangeText={changeQuery}
      />
      <FlatList
        ref={listRef}
        data={cities}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={query === '' || cities?.length === 0 ? deviceControls : null}
        ListEmptyComponent={cities ? NoResults : LoadingState}
        renderItem={({ item }) => <CityRow city={item} onPress={() => onChooseCity(item)} />}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  deviceControls: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  row: {
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  latinName: { maxWidth: '45%', writingDirection: 'ltr' },
}));
