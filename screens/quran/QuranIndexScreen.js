import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import SegmentedControl from '../../components/controls/SegmentedControl';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import IndexRow from '../../components/quran/IndexRow';
import { formatJuz, formatShortVerse } from '../../components/quran/labels';
import ReadingOverview from '../../components/quran/ReadingOverview';
import { JUZ_STARTS, SURAHS } from '../../constants/quranMetadata';
import { quranTextResource } from '../../constants/quranText';
import { SPACE } from '../../constants/scales';
import { useOpenReader } from '../../hooks/quran/useOpenReader';
import { useResource } from '../../hooks/useResource';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { selectScope } from '../../redux/quran/scopeSlice';
import { FULL_SCOPE_ID, getSurahTarget } from '../../utils/quran/scopes';
import { getVerseReference } from '../../utils/quran/verseReference';

const LIST_NAMES = ['surahs', 'juzs'];
/** In screen heights: enough to keep every row mounted, so that a fling shows no blank rows. */
const WINDOW_SIZE = 41;

function listSurahRows(fullScopeSurah) {
  return SURAHS.map(({ number, nameAr, ayahCount, type }) => ({
    testID: `surah-${number}`,
    number,
    title: nameAr,
    details: formatList([translate(`quran.types.${type}`), translate('units.verses', { count: ayahCount })]),
    target: getSurahTarget(number, fullScopeSurah),
  }));
}

function listJuzRows() {
  return JUZ_STARTS.map(getVerseReference).map((reference, index) => ({
    testID: `juz-${index + 1}`,
    number: index + 1,
    title: formatJuz(index + 1),
    details: formatShortVerse(reference),
    target: reference,
  }));
}

export default function QuranIndexScreen({ navigation }) {
  const openReader = useOpenReader();
  const [listName, setListName] = useState('surahs');
  const fullScopeSurah = useSelector((state) => selectScope(state, FULL_SCOPE_ID).surah);
  const rows = useMemo(
    () => (listName === 'surahs' ? listSurahRows(fullScopeSurah) : listJuzRows()),
    [listName, fullScopeSurah],
  );
  const openSearch = () => navigation.navigate('QuranSearch');
  // Every control here leads to the text, so it loads while the user chooses.
  useResource(quranTextResource);

  const header = (
    <View style={styles.header}>
      <ReadingOverview onOpenPlan={() => navigation.navigate('ReadingPlan')} />
      <Row canWrap>
        <SegmentedControl
          label={translate('quran.index.lists')}
          options={LIST_NAMES.map((value) => ({ value, label: translate(`quran.index.${value}`) }))}
          value={listName}
          onChange={setListName}
          style={styles.lists}
        />
        <Button
          variant="secondary"
          icon="corner-down-left"
          label={translate('quran.index.goTo')}
          onPress={openSearch}
        />
      </Row>
    </View>
  );

  return (
    <Screen
      hasOwnScroll
      title={translate('quran.title')}
      startAction={{
        icon: 'bookmark',
        label: translate('quran.bookmarks.title'),
        onPress: () => navigation.navigate('Bookmarks'),
      }}
      actions={[{ icon: 'search', label: translate('quran.search.title'), onPress: openSearch }]}
    >
      <FlatList
        data={rows}
        keyExtractor={(row) => row.testID}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) => <IndexRow row={item} isLast={item === rows.at(-1)} onOpen={openReader} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md },
  header: { gap: SPACE.sm, marginBottom: SPACE.sm },
  lists: { flexGrow: 1, flexBasis: 170 },
});
