import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, SPACE } from '../../constants/scales';
import { WEB_FOCUSABLE } from '../../hooks/useAccessibility';
import { translate } from '../../locales/translate';
import { removeVowelMarks } from '../../utils/vowelMarks';
import AppText from '../text/AppText';
import ReadingText from '../text/ReadingText';

const SHORT_PHRASE_LENGTH = 24;

/** A long phrase scrolls rather than squeezing the dial out. Tapping the phrase counts too. */
export default memo(function CurrentPhrase({ phrase, nextPhrase, onCount }) {
  return (
    <ScrollView style={styles.container} {...WEB_FOCUSABLE}>
      <Pressable accessible={false} tabIndex={-1} onPress={onCount} style={styles.content}>
        <ReadingText
          testID="counter-phrase"
          align="center"
          sizeRatio={phrase.text.length > SHORT_PHRASE_LENGTH ? 1 : 1.3}
        >
          {phrase.text}
        </ReadingText>
        {nextPhrase !== phrase && (
          <AppText
            variant="small"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {translate('counter.nextPhrase', { phrase: removeVowelMarks(nextPhrase.text) })}
          </AppText>
        )}
      </Pressable>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 0 },
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, userSelect: 'none' },
});
