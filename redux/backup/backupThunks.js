import { toIsoString } from '../../utils/dates';
import { backupRestored } from '../actions';
import { syncClock } from '../clockSync';
import { createStateFromRecords, isRecordName, parseRecord, STARTUP_RECORD_NAMES } from '../records';
import { selectToday } from '../sessionSlice';
import { serializeBackup } from './backupFile';

async function listAllRecordNames(persistence) {
  const storedNames = (await persistence.listRecordNames()).filter(isRecordName).sort();
  return [...new Set([...STARTUP_RECORD_NAMES, ...storedNames])];
}

export const exportBackup =
  () =>
  async (dispatch, getState, { clock, files, persistence }) => {
    const names = await listAllRecordNames(persistence);
    const values = await persistence.readRecords(names);
    const records = Object.fromEntries(names.map((name) => [name, parseRecord(name, values[name])]));
    const fileName = `aasal-${selectToday(getState())}.json`;
    await files.exportFile(fileName, serializeBackup(records, toIsoString(clock.now())));
  };

/** Replaces every record with those of `backup`. Rejects, having changed nothing, if storage refuses. */
export const restoreBackup =
  ({ records }) =>
  async (dispatch, getState, { persistence }) => {
    const existingNames = await listAllRecordNames(persistence);
    const removals = Object.fromEntries(existingNames.map((name) => [name, null]));
    await persistence.commitRecords({ ...removals, ...records });

    const loadedNames = [...STARTUP_RECORD_NAMES, `log:${selectToday(getState())}`];
    dispatch(backupRestored(createStateFromRecords(loadedNames, records)));
    // The restore is complete at this point; if this read fails, the next clock tick repeats it.
    await dispatch(syncClock()).catch(() => {});
  };
