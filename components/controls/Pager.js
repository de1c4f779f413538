import { StyleSheet, View } from 'react-native';
import { useAnnouncementAfterInput, WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import Row from '../layout/Row';
import AppText from '../text/AppText';
import IconButton from './IconButton';

/** A title between "previous" and "next" arrows. `previous` and `next` are IconButton props. */
export default function Pager({ title, subtitle, previous, next }) {
  const startAnnouncing = useAnnouncementAfterInput(title);

  function turnPage({ onPress }) {
    startAnnouncing();
    onPress();
  }

  return (
    <Row>
      <IconButton icon="chevron-right" {...previous} onPress={() => turnPage(previous)} />
      <View style={styles.titles} {...WEB_LIVE_REGION}>
        <AppText variant="bodyBold" align="center">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="muted" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="chevron-left" {...next} onPress={() => turnPage(next)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
