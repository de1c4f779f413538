import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { quranTextResource } from '../../../constants/quranText';
import { useAutoScrollControls } from '../../../hooks/quran/useAutoScrollControls';
import { useReadingPosition } from '../../../hooks/quran/useReadingPosition';
import { useFontScaleStepper } from '../../../hooks/useFontScale';
import { useResource } from '../../../hooks/useResource';
import { useSetting } from '../../../hooks/useSetting';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { translate } from '../../../locales/translate';
import { getMinutesLeftInSurah } from '../../../utils/quran/pacing';
import { FULL_SCOPE_ID, getScopeRange } from '../../../utils/quran/scopes';
import { getSurah, getVerseReference } from '../../../utils/quran/verseReference';
import StepperRow from '../../controls/StepperRow';
import LoadingState from '../../layout/LoadingState';
import Screen from '../../layout/Screen';
import { formatJuzAndPage } from '../labels';
import ReadingProgress from '../ReadingProgress';
import CompletionPrompt from './CompletionPrompt';
import ReaderToolbar from './ReaderToolbar';
import ReaderViewport from './ReaderViewport';
import VerseActions from './VerseActions';
import VerseList from './VerseList';

/** Changes whenever the text would wrap differently. */
function useTextLayoutKey() {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  return `${width}:${systemFontScale}:${useSetting('fontScale')}`;
}

/**
 * Reads the scope `scopeId`, or looks up `lookupVerseIndex`. `portion` is marked in the text, and
 * `renderToolbarAction(verseIndex)` adds a control to the toolbar.
 */
export default function QuranReader({ scopeId = null, lookupVerseIndex, portion, renderToolbarAction }) {
  const navigation = useNavigation();
  const verseTexts = useResource(quranTextResource);
  const range = useMemo(() => getScopeRange(scopeId ?? FULL_SCOPE_ID), [scopeId]);
  const { verseIndex, ...position } = useReadingPosition(scopeId, lookupVerseIndex);
  const autoScroll = useAutoScrollControls();
  const fontScaleStepper = useFontScaleStepper();
  const textLayoutKey = useTextLayoutKey();
  const [selectedVerseIndex, setSelectedVerseIndex] = useState(null);
  const [isFontStepperOpen, setIsFontStepperOpen] = useState(false);
  useWakeLock();

  const { surah, ayah } = getVerseReference(verseIndex);
  // A verse can start anywhere on the top line, so it is highlighted until the reader scrolls.
  const openedVerseIndex = ayah > 1 && !position.hasScrolled ? verseIndex : null;

  function selectTopVerse() {
    autoScroll.pauseScroll();
    setSelectedVerseIndex(verseIndex);
  }

  const actions = [
    {
      icon: 'type',
      label: fontScaleStepper.label,
      'aria-expanded': isFontStepperOpen,
      onPress: () => setIsFontStepperOpen(!isFontStepperOpen),
    },
    {
      icon: 'more-vertical',
      label: translate('quran.reader.more'),
      disabled: !verseTexts,
      onPress: selectTopVerse,
    },
  ];

  const renderList = (viewportHeight) => (
    <VerseList
      key={`${position.jumpCount}:${textLayoutKey}`}
      verseTexts={verseTexts}
      range={range}
      verseIndex={verseIndex}
      highlightedVerseIndex={selectedVerseIndex ?? openedVerseIndex}
      portion={portion}
      viewportHeight={viewportHeight}
      autoScroll={autoScroll}
      onViewportChange={position.handleViewportChange}
      onSelectVerse={setSelectedVerseIndex}
    >
      {scopeId && position.isLastVerseVisible && (
        <CompletionPrompt scopeId={scopeId} onAccept={position.countCompletion} />
      )}
    </VerseList>
  );

  return (
    <Screen
      hasOwnScroll
      title={getSurah(surah).nameAr}
      subtitle={formatJuzAndPage(verseIndex)}
      actions={actions}
      onBack={navigation.goBack}
    >
      {verseTexts ? (
        <>
          <ReaderViewport renderList={renderList} onTouchStart={autoScroll.pauseScroll} />
          <ReadingProgress target={{ scopeId, surah, ayah }} style={styles.progress} />
          <ReaderToolbar
            autoScroll={autoScroll}
            minutesLeft={getMinutesLeftInSurah(verseTexts, verseIndex, autoScroll.speed)}
          >
            {isFontStepperOpen ? <StepperRow {...fontScaleStepper} /> : renderToolbarAction?.(verseIndex)}
          </ReaderToolbar>
        </>
      ) : (
        <LoadingState />
      )}
      {selectedVerseIndex !== null && (
        <VerseActions
          verseIndex={selectedVerseIndex}
          verseText={verseTexts[selectedVerseIndex]}
          onOpenSearch={() => navigation.navigate('QuranSearch')}
          onClose={() => setSelectedVerseIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: 3, borderRadius: 0, overflow: 'hidden' },
});
