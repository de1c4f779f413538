import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/scales';
import { translate } from '../../../locales/translate';
import { FULL_SCOPE_ID } from '../../../utils/quran/scopes';
import Button from '../../controls/Button';
import Card from '../../layout/Card';
import Row from '../../layout/Row';
import AppText from '../../text/AppText';

/** Follows the last verse in the list. A dialog would cover the verses that are still being read. */
export default function CompletionPrompt({ scopeId, onAccept }) {
  const [isDeclined, setIsDeclined] = useState(false);
  const acceptProps = { testID: 'completion-accept', onPress: onAccept };

  if (isDeclined) {
    return (
      <Button
        variant="secondary"
        icon="check"
        label={translate('quran.completion.acceptLater')}
        style={styles.prompt}
        {...acceptProps}
      />
    );
  }
  return (
    <Card style={styles.prompt}>
      <AppText variant="small" color="muted" align="center">
        {translate(`quran.completion.${scopeId === FULL_SCOPE_ID ? 'endOfQuran' : 'endOfSurah'}`)}
      </AppText>
      <AppText role="heading" variant="largeBold" align="center">
        {translate('quran.completion.question')}
      </AppText>
      <Row>
        <Button label={translate('quran.completion.accept')} style={styles.button} {...acceptProps} />
        <Button
          variant="secondary"
          label={translate('quran.completion.decline')}
          onPress={() => setIsDeclined(true)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: SPACE.sm, marginHorizontal: SPACE.xs },
  button: { flex: 1 },
});
