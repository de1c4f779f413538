import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/controls/SearchField';
import Banner from '../../components/layout/Banner';
import EmptyState from '../../components/layout/EmptyState';
import ListRow from '../../components/layout/ListRow';
import LoadingState from '../../components/layout/LoadingState';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import DestinationList from '../../components/quran/DestinationList';
import VerseCard from '../../components/quran/VerseCard';
import VerseCardList from '../../components/quran/VerseCardList';
import AppText from '../../components/text/AppText';
import { quranSearchIndexResource, quranTextResource } from '../../constants/quranText';
import { SPACE } from '../../constants/scales';
import { useOpenReader } from '../../hooks/quran/useOpenReader';
import { useAnnouncement, WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import { useResource } from '../../hooks/useResource';
import { translate } from '../../locales/translate';
import { trimInput } from '../../utils/numbers';
import { findDestinations } from '../../utils/quran/destinations';
import { drawVerse } from '../../utils/quran/fragments';
import { searchVerses, splitAtMatch } from '../../utils/quran/search';

const HINT_NAMES = ['text', 'surah', 'verse', 'page'];

function SearchHints({ onChoose }) {
  return (
    <Section note={translate('quran.search.hintsNote')}>
      {HINT_NAMES.map((name) => {
        const example = translate(`quran.search.hints.${name}.example`);
        return (
          <ListRow
            key={name}
            title={translate(`quran.search.hints.${name}.title`)}
            subtitle={translate('quran.search.example', { example })}
            onPress={() => onChoose(example)}
          />
        );
      })}
    </Section>
  );
}

function SearchResults({ query, verseTexts, searchIndex }) {
  const openReader = useOpenReader();
  const { matches, isApproximate } = useMemo(() => searchVerses(searchIndex, query), [searchIndex, query]);
  const { destinations, rangeError } = useMemo(() => findDestinations(query), [query]);
  const isTextSearch = matches.length > 0 || (destinations.length === 0 && !rangeError);
  const countText = isTextSearch && translate('quran.search.count', { count: matches.length });
  useAnnouncement(countText);

  function renderMatch({ item: match }) {
    const verse = drawVerse(verseTexts, match.verseIndex);
    const textParts = splitAtMatch(verse.text, searchIndex[match.verseIndex], match);
    return <VerseCard verse={verse} textParts={textParts} onPress={() => openReader(verse)} />;
  }

  const header = (
    <View style={styles.header}>
      <DestinationList destinations={destinations} rangeError={rangeError} onOpen={openReader} />
      {isApproximate && <Banner message={translate('quran.search.approximate')} />}
      {countText && (
        <AppText testID="quran-search-count" variant="small" color="muted" {...WEB_LIVE_REGION}>
          {countText}
        </AppText>
      )}
    </View>
  );
  const noResults = (
    <EmptyState
      icon="search"
      title={translate('quran.search.noResultsTitle')}
      message={translate('quran.search.noResultsMessage')}
    />
  );

  return (
    <VerseCardList
      // A new list per query starts at the top and renders only its first rows.
      key={query}
      data={matches}
      keyExtractor={(match) => String(match.verseIndex)}
      renderItem={renderMatch}
      ListHeaderComponent={header}
      ListEmptyComponent={isTextSearch ? noResults : null}
    />
  );
}

export default function QuranSearchScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const verseTexts = useResource(quranTextResource);
  const searchIndex = useResource(quranSearchIndexResource);

  function renderContent() {
    if (trimInput(query) === '')
      return <VerseCardList data={[]} ListEmptyComponent={<SearchHints onChoose={setQuery} />} />;
    if (!verseTexts || !searchIndex) return <LoadingState />;
    return <SearchResults query={query} verseTexts={verseTexts} searchIndex={searchIndex} />;
  }

  return (
    <Screen hasOwnScroll title={translate('quran.search.title')} onBack={navigation.goBack}>
      <SearchField
        autoFocus
        testID="quran-search-input"
        label={translate('quran.search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
});
