import { useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import EmptyState from '../../components/layout/EmptyState';
import LoadingState from '../../components/layout/LoadingState';
import Screen from '../../components/layout/Screen';
import { formatVerse } from '../../components/quran/labels';
import VerseCard from '../../components/quran/VerseCard';
import VerseCardList from '../../components/quran/VerseCardList';
import { quranTextResource } from '../../constants/quranText';
import { useBookmarks } from '../../hooks/quran/useBookmarks';
import { useOpenReader } from '../../hooks/quran/useOpenReader';
import { useResource } from '../../hooks/useResource';
import { translate } from '../../locales/translate';
import { drawVerse } from '../../utils/quran/fragments';

export default function BookmarksScreen({ navigation }) {
  const openReader = useOpenReader();
  const verseTexts = useResource(quranTextResource);
  const { bookmarkedIndexes, toggleBookmark } = useBookmarks();
  const [verseToRemove, setVerseToRemove] = useState(null);

  function renderBookmark({ item: verseIndex }) {
    const verse = drawVerse(verseTexts, verseIndex);
    return (
      <VerseCard verse={verse} onPress={() => openReader(verse)}>
        <IconButton
          icon="trash-2"
          color="muted"
          label={translate('quran.bookmarks.removeVerse', { verse: formatVerse(verse) })}
          onPress={() => setVerseToRemove(verse)}
        />
      </VerseCard>
    );
  }

  const emptyState = (
    <EmptyState
      icon="bookmark"
      title={translate('quran.bookmarks.emptyTitle')}
      message={translate('quran.bookmarks.emptyMessage')}
    />
  );

  return (
    <Screen hasOwnScroll title={translate('quran.bookmarks.title')} onBack={navigation.goBack}>
      {verseTexts ? (
        <VerseCardList
          data={bookmarkedIndexes}
          keyExtractor={String}
          renderItem={renderBookmark}
          ListEmptyComponent={emptyState}
        />
      ) : (
        <LoadingState />
      )}
      {verseToRemove && (
        <ConfirmDialog
          title={translate('quran.bookmarks.removeTitle')}
          message={formatVerse(verseToRemove)}
          confirmLabel={translate('quran.bookmarks.remove')}
          onConfirm={() => toggleBookmark(verseToRemove.verseIndex)}
          onClose={() => setVerseToRemove(null)}
        />
      )}
    </Screen>
  );
}
