import { translate } from '../../locales/translate';
import { getVerseIndex } from '../../utils/quran/verseReference';
import Banner from '../layout/Banner';
import ListRow from '../layout/ListRow';
import Section from '../layout/Section';
import { formatJuz, formatJuzAndPage, formatPage, formatSurah, formatVerse } from './labels';

function describeDestination({ kind, number, reference }) {
  if (kind === 'page') return { title: formatPage(number), subtitle: formatVerse(reference) };
  if (kind === 'juz') return { title: formatJuz(number), subtitle: formatVerse(reference) };

  const title = kind === 'surah' ? formatSurah(number) : formatVerse(reference);
  return { title, subtitle: formatJuzAndPage(getVerseIndex(reference)) };
}

/** Shows the result of utils/quran/destinations. */
export default function DestinationList({ destinations, rangeError, onOpen }) {
  if (rangeError) {
    const { kind, max, surah } = rangeError;
    return (
      <Banner
        isError
        message={translate(`quran.search.rangeErrors.${kind}`, { max, surah: surah && formatSurah(surah) })}
      />
    );
  }
  if (destinations.length === 0) return null;

  return (
    <Section>
      {destinations.map((destination) => {
        const texts = describeDestination(destination);
        return (
          <ListRow
            key={texts.title}
            icon="book-open"
            titleVariant="bodyBold"
            onPress={() => onOpen(destination.reference)}
            {...texts}
          />
        );
      })}
    </Section>
  );
}
