import RestoreDialog from '../components/backup/RestoreDialog';
import Button from '../components/controls/Button';
import Banner from '../components/layout/Banner';
import Card from '../components/layout/Card';
import Screen from '../components/layout/Screen';
import AppText from '../components/text/AppText';
import { useBackup } from '../hooks/useBackup';
import { translate } from '../locales/translate';

function TaskCard({ task, ...buttonProps }) {
  return (
    <Card>
      <AppText role="heading" variant="largeBold">
        {translate(`backup.${task}.title`)}
      </AppText>
      <AppText variant="small" color="muted">
        {translate(`backup.${task}.text`)}
      </AppText>
      <Button testID={`backup-${task}`} label={translate(`backup.${task}.button`)} {...buttonProps} />
    </Card>
  );
}

export default function BackupScreen({ navigation }) {
  const { pickedBackup, errorMessage, isBusy, exportFile, pickFile, confirmRestore, closePreview } =
    useBackup();

  return (
    <Screen
      title={translate('settings.pages.Backup.title')}
      onBack={navigation.goBack}
      footer={errorMessage && <Banner isError testID="backup-error" message={errorMessage} />}
    >
      <TaskCard task="export" icon="upload" disabled={isBusy} onPress={exportFile} />
      <TaskCard task="import" icon="download" variant="secondary" disabled={isBusy} onPress={pickFile} />
      {pickedBackup && (
        <RestoreDialog backup={pickedBackup} onConfirm={confirmRestore} onClose={closePreview} />
      )}
    </Screen>
  );
}
