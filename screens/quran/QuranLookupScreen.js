import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import { formatVerse } from '../../components/quran/labels';
import QuranReader from '../../components/quran/reader/QuranReader';
import { translate } from '../../locales/translate';
import { relocateFullScope } from '../../redux/quran/readingThunks';
import { selectScope } from '../../redux/quran/scopeSlice';
import { FULL_SCOPE_ID, isScopeStarted } from '../../utils/quran/scopes';
import { getVerseIndex, getVerseReference, parseVerseReference } from '../../utils/quran/verseReference';

export default function QuranLookupScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const fullScope = useSelector((state) => selectScope(state, FULL_SCOPE_ID));
  const [unconfirmedVerseIndex, setUnconfirmedVerseIndex] = useState(null);
  const lookupVerseIndex = getVerseIndex(parseVerseReference(route.params));

  function continueFullScopeAt(verseIndex) {
    dispatch(relocateFullScope(verseIndex));
    navigation.replace('QuranScope', { scopeId: FULL_SCOPE_ID });
  }

  // Replacing a position that the user has reached asks first.
  const handleContinue = isScopeStarted(fullScope) ? setUnconfirmedVerseIndex : continueFullScopeAt;

  return (
    <>
      <QuranReader
        key={lookupVerseIndex}
        lookupVerseIndex={lookupVerseIndex}
        renderToolbarAction={(verseIndex) => (
          <Button
            variant="secondary"
            icon="flag"
            label={translate('quran.reader.relocate')}
            onPress={() => handleContinue(verseIndex)}
          />
        )}
      />
      {unconfirmedVerseIndex !== null && (
        <ConfirmDialog
          title={translate('quran.reader.relocateTitle')}
          message={translate('quran.reader.relocateMessage', {
            from: formatVerse(fullScope),
            to: formatVerse(getVerseReference(unconfirmedVerseIndex)),
          })}
          confirmLabel={translate('quran.reader.relocateConfirm')}
          onConfirm={() => continueFullScopeAt(unconfirmedVerseIndex)}
          onClose={() => setUnconfirmedVerseIndex(null)}
        />
      )}
    </>
  );
}
