import { formatList } from '../../../locales/formats';
import { translate } from '../../../locales/translate';
import { findQuarterOnPage } from '../../../utils/quran/fragments';
import { getPageNumber, getPageRange } from '../../../utils/quran/verseReference';
import { formatPage } from '../labels';
import LabelledRule from './LabelledRule';

/** Follows a `fragment` that ends its page: the page number, its hizb quarter and the bounds of `portion`. */
export default function PageFooter({ fragment, portion }) {
  const page = getPageNumber(fragment.last);
  if (getPageRange(page).last !== fragment.last) return null;

  const division = findQuarterOnPage(page);
  const divisionLabel = division && translate(`quran.quarters.${division.quarter}`, division);
  return (
    <>
      <LabelledRule label={formatList([formatPage(page), divisionLabel])} />
      {page === portion?.lastPage && <LabelledRule isEmphasized label={translate('quran.plan.portionEnd')} />}
      {page + 1 === portion?.firstPage && (
        <LabelledRule isEmphasized label={translate('quran.plan.portionStart')} />
      )}
    </>
  );
}
