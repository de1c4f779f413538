import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useAdhkarReader } from '../../hooks/adhkar/useAdhkarReader';
import { useDhikrActions } from '../../hooks/adhkar/useDhikrActions';
import { useFontScaleActions } from '../../hooks/useFontScale';
import { useWakeLock } from '../../hooks/useWakeLock';
import { translate } from '../../locales/translate';
import ActionSheet from '../dialogs/ActionSheet';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import ProgressBar from '../layout/ProgressBar';
import Row from '../layout/Row';
import Screen from '../layout/Screen';
import AppText from '../text/AppText';
import CompletionBanner from './CompletionBanner';
import DhikrCard from './DhikrCard';

function DhikrMenu({ entry, onClose }) {
  return <ActionSheet title={translate('adhkar.menu')} actions={useDhikrActions(entry)} onClose={onClose} />;
}

/** The reader for any list of `entries`. Counts go to the progress of `category`. `heading` is for a long title. */
export default function AdhkarReader({ title, heading, category, entries, initialDhikrId, footer, onBack }) {
  const { summary, list, cardHandlers, menuEntry, closeMenu, resetCounts } = useAdhkarReader(
    category,
    entries,
    initialDhikrId,
  );
  const [isResetPending, setIsResetPending] = useState(false);
  const fontScaleActions = useFontScaleActions();
  const windowHeight = useWindowDimensions().height;
  useWakeLock();

  const hasCounters = summary.totalCount > 0;
  const resetAction = {
    icon: 'rotate-ccw',
    label: translate('adhkar.reset'),
    onPress: () => setIsResetPending(true),
  };

  return (
    <Screen
      hasOwnScroll
      title={title}
      onBack={onBack}
      actions={hasCounters ? [...fontScaleActions, resetAction] : fontScaleActions}
      footer={footer}
    >
      {heading && (
        <AppText role="heading" variant="bodyBold" style={styles.topLine}>
          {heading}
        </AppText>
      )}
      {hasCounters && (
        <Row style={styles.topLine}>
          <ProgressBar
            value={summary.doneCount}
            max={summary.totalCount}
            label={translate('adhkar.progressLabel')}
            style={styles.fill}
          />
          <AppText testID="adhkar-progress" variant="small" color="muted">
            {translate('adhkar.progress', summary)}
          </AppText>
        </Row>
      )}
      <ScrollView
        {...list.scrollViewProps}
        contentContainerStyle={[styles.cards, !list.isPositioned && styles.hidden]}
      >
        {entries.slice(0, list.mountedCount).map((entry) => (
          <View key={entry.id} onLayout={(event) => list.measureCard(entry, event)} style={styles.cardSlot}>
            <DhikrCard category={category} entry={entry} handlers={cardHandlers} />
          </View>
        ))}
        {/* The spacer lets the opening card reach the top before the cards after it have mounted. */}
        {list.mountedCount < entries.length && <View style={{ height: windowHeight }} />}
      </ScrollView>
      {summary.isComplete && <CompletionBanner category={category} onClose={cardHandlers.guardTap(onBack)} />}
      {menuEntry && <DhikrMenu entry={menuEntry} onClose={closeMenu} />}
      {isResetPending && (
        <ConfirmDialog
          title={translate('adhkar.resetTitle')}
          message={translate('adhkar.resetMessage')}
          confirmLabel={translate('adhkar.reset')}
          onConfirm={resetCounts}
          onClose={() => setIsResetPending(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topLine: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
  fill: { flex: 1 },
  cards: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  cardSlot: { paddingTop: SPACE.sm },
  hidden: { opacity: 0 },
});
