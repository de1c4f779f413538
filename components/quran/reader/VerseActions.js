import { useBookmarks } from '../../../hooks/quran/useBookmarks';
import { useTextSharing } from '../../../hooks/useTextSharing';
import { translate } from '../../../locales/translate';
import { getVerseReference } from '../../../utils/quran/verseReference';
import ActionSheet from '../../dialogs/ActionSheet';
import { formatVerse } from '../labels';

/** `verseText` is the stored text: the drawing map never reaches the clipboard. */
export default function VerseActions({ verseIndex, verseText, onOpenSearch, onClose }) {
  const { bookmarkedIndexes, toggleBookmark } = useBookmarks();
  const createSharingActions = useTextSharing();
  const title = formatVerse(getVerseReference(verseIndex));

  const actions = [
    {
      icon: 'bookmark',
      label: translate(`quran.bookmarks.${bookmarkedIndexes.includes(verseIndex) ? 'remove' : 'add'}`),
      onPress: () => toggleBookmark(verseIndex),
    },
    ...createSharingActions(`﴿${verseText}﴾\n[${title}]`),
    { icon: 'search', label: translate('quran.search.title'), onPress: onOpenSearch },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
