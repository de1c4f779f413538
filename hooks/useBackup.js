import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { translate } from '../locales/translate';
import { readBackupFile } from '../redux/backup/backupFile';
import { exportBackup, restoreBackup } from '../redux/backup/backupThunks';
import { noticeShown } from '../redux/sessionSlice';
import { useServices } from './useServices';

export function useBackup() {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [pickedBackup, setPickedBackup] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  /** Runs `task`, and shows the message for `errorCode` if it rejects. */
  async function runTask(errorCode, task) {
    setErrorMessage(null);
    setIsBusy(true);
    try {
      await task();
    } catch {
      setErrorMessage(translate(`backup.errors.${errorCode}`));
    } finally {
      setIsBusy(false);
    }
  }

  async function readPickedFile() {
    const file = await files.pickFile();
    if (!file) return;
    const result = await readBackupFile(file);
    if (result.error) setErrorMessage(translate(`backup.errors.${result.error}`, result));
    else setPickedBackup(result.backup);
  }

  async function restorePickedBackup() {
    await dispatch(restoreBackup(pickedBackup));
    dispatch(noticeShown(translate('backup.restored')));
  }

  return {
    pickedBackup,
    errorMessage,
    isBusy,
    exportFile: () => runTask('exportFailed', () => dispatch(exportBackup())),
    pickFile: () => runTask('unreadable', readPickedFile),
    confirmRestore: () => runTask('restoreFailed', restorePickedBackup),
    closePreview: () => setPickedBackup(null),
  };
}
