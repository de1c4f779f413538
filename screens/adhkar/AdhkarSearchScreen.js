import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import SearchResultCard from '../../components/adhkar/SearchResultCard';
import SearchField from '../../components/controls/SearchField';
import EmptyState from '../../components/layout/EmptyState';
import LoadingState from '../../components/layout/LoadingState';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/text/AppText';
import { SPACE } from '../../constants/scales';
import { CHAPTER_TITLES } from '../../constants/supplicationGroups';
import { useAllEntries } from '../../hooks/adhkar/useAllEntries';
import { useAnnouncement, WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import { translate } from '../../locales/translate';
import { createAdhkarIndex, searchAdhkar } from '../../utils/adhkar/search';

function getHeading(entry) {
  if (entry.isCustom) return translate('adhkar.custom.title');
  return CHAPTER_TITLES.get(entry.chapter) ?? translate(`adhkar.categories.${entry.category}`);
}

function getReaderRoute({ id: dhikrId, category, chapter, isCustom }) {
  if (isCustom) return ['CustomAdhkar', { dhikrId }];
  return chapter
    ? ['SupplicationChapter', { chapterId: chapter, dhikrId }]
    : ['AdhkarSet', { category, dhikrId }];
}

function NoResults({ hasQuery }) {
  const state = hasQuery ? 'noResults' : 'noQuery';
  return (
    <EmptyState
      icon="search"
      title={translate(`adhkar.search.${state}Title`)}
      message={translate(`adhkar.search.${state}Message`)}
    />
  );
}

export default function AdhkarSearchScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const entries = useAllEntries();
  const index = useMemo(() => createAdhkarIndex(entries ?? [], getHeading), [entries]);
  const results = useMemo(() => searchAdhkar(index, query), [index, query]);
  const countText = results.length > 0 ? translate('units.results', { count: results.length }) : '';
  useAnnouncement(countText);

  return (
    <Screen hasOwnScroll title={translate('adhkar.search.title')} onBack={navigation.goBack}>
      <SearchField
        autoFocus
        testID="adhkar-search-input"
        label={translate('adhkar.search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      <AppText variant="small" color="muted" style={styles.count} {...WEB_LIVE_REGION}>
        {countText}
      </AppText>
      <FlatList
        // A new list per query starts at the top and renders only its first rows.
        key={query}
        data={results}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
        ListEmptyComponent={entries ? <NoResults hasQuery={query.trim() !== ''} /> : <LoadingState />}
        renderItem={({ item }) => (
          <SearchResultCard
            entry={item}
            heading={getHeading(item)}
            onPress={() => navigation.navigate(...getReaderRoute(item))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACE.lg },
  results: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.xs },
});
