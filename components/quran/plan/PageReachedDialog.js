import { useState } from 'react';
import { PAGE_COUNT } from '../../../constants/quranMetadata';
import { translate } from '../../../locales/translate';
import { parseInteger } from '../../../utils/numbers';
import TextField from '../../controls/TextField';
import Dialog from '../../dialogs/Dialog';

export default function PageReachedDialog({ initialPage, onSave, onClose }) {
  const [pageText, setPageText] = useState(String(initialPage));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const page = parseInteger(pageText, 1, PAGE_COUNT);

  function submitPage() {
    setHasSubmitted(true);
    if (page === null) return;
    onClose();
    // Saving the same page would move the position back to the top of that page.
    if (page !== initialPage) onSave(page);
  }

  const buttons = [
    { label: translate('common.save'), onPress: submitPage },
    { label: translate('common.cancel'), variant: 'secondary', onPress: onClose },
  ];
  return (
    <Dialog title={translate('quran.plan.pageReached')} buttons={buttons} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={translate('quran.plan.pageNumber')}
        value={pageText}
        errorMessage={
          hasSubmitted && page === null && translate('validation.outOfRange', { max: PAGE_COUNT })
        }
        onChangeText={setPageText}
        onSubmitEditing={submitPage}
      />
    </Dialog>
  );
}
