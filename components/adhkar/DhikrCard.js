import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { useDhikrState } from '../../hooks/adhkar/useDhikrState';
import { createThemedStyles } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';
import { isCountable } from '../../utils/adhkar/progress';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import Row from '../layout/Row';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';
import CountButton from './CountButton';
import DhikrText from './DhikrText';
import HadithList from './HadithList';

/** `handlers` is the stable `cardHandlers` object of useAdhkarReader. */
export default memo(function DhikrCard({ category, entry, handlers }) {
  const styles = useStyles();
  const { remainingCount, isFavourite } = useDhikrState(category, entry);
  const [isHadithOpen, setIsHadithOpen] = useState(false);
  const hasCounter = isCountable(entry);
  const createPressHandler = (handler) => handlers.guardTap((event) => handler(entry, event));
  const countTap = hasCounter ? createPressHandler(handlers.onCount) : undefined;

  return (
    // Keyboards and screen readers count through CountButton, so the card itself is not a control for them.
    <Pressable
      testID={`dhikr-card-${entry.id}`}
      accessible={false}
      tabIndex={-1}
      onPress={countTap}
      style={[styles.card, !hasCounter && styles.noteCard, remainingCount === 0 && styles.doneCard]}
    >
      <DhikrText entry={entry} />
      {entry.opensInReader && (
        <Button
          icon="book-open"
          label={translate('adhkar.openInQuran')}
          onPress={createPressHandler(handlers.onOpenQuran)}
        />
      )}
      <Row style={styles.summary}>
        <View style={styles.fill}>
          <Row>
            <AppText variant="bodyBold">
              {hasCounter ? translate('units.times', { count: entry.repeat }) : translate('adhkar.note')}
            </AppText>
            {isFavourite && <Icon name="heart" size={16} color="accent" />}
          </Row>
          <AppText variant="small" color="muted">
            {entry.source ?? translate('adhkar.custom.source')}
          </AppText>
        </View>
        {hasCounter && (
          <CountButton
            testID={`dhikr-tap-${entry.id}`}
            remainingCount={remainingCount}
            repeat={entry.repeat}
            onPress={countTap}
          />
        )}
      </Row>
      <Row style={styles.actions}>
        <View style={styles.hadithToggle}>
          {entry.hadith && (
            <Button
              variant="link"
              icon={isHadithOpen ? 'chevron-up' : 'chevron-down'}
              label={translate('adhkar.hadithText')}
              aria-expanded={isHadithOpen}
              onPress={createPressHandler(() => setIsHadithOpen(!isHadithOpen))}
            />
          )}
        </View>
        {remainingCount < entry.repeat && (
          <IconButton
            icon="corner-up-right"
            color="muted"
            label={translate('common.undo')}
            onPress={createPressHandler(handlers.onUndo)}
          />
        )}
        {entry.repeat > 1 && (
          <Button
            variant="link"
            label={translate('adhkar.finish')}
            disabled={remainingCount === 0}
            onPress={createPressHandler(handlers.onFinish)}
          />
        )}
        <IconButton
          icon="more-horizontal"
          color="muted"
          label={translate('adhkar.menu')}
          onPress={createPressHandler(handlers.onOpenMenu)}
        />
      </Row>
      {isHadithOpen && <HadithList citations={entry.hadith} />}
    </Pressable>
  );
});

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.card,
    userSelect: 'none',
  },
  noteCard: { borderStyle: 'solid', borderColor: palette.line },
  doneCard: { borderStyle: 'solid', borderColor: palette.done },
  summary: { marginTop: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: palette.line },
  fill: { flex: 1 },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 0 },
  hadithToggle: { flexGrow: 1, alignItems: 'flex-start' },
}));
