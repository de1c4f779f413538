import { translate } from '../../locales/translate';
import { getReadingProgress } from '../../utils/quran/scopes';
import ProgressBar from '../layout/ProgressBar';
import { formatScopeName, formatSurah } from './labels';

/** How far `target`, `{ scopeId, surah, ayah }`, is into its scope, or into its surah for a look-up. */
export default function ReadingProgress({ target, style }) {
  const { readCount, verseCount } = getReadingProgress(target);
  const name = target.scopeId ? formatScopeName(target.scopeId) : formatSurah(target.surah);
  return (
    <ProgressBar
      value={readCount}
      max={verseCount}
      label={translate('quran.progress', { name })}
      style={style}
    />
  );
}
