import { is } from 'valibot';
import { MAX_BACKUP_FILE_BYTES } from '../../constants/limits';
import { FORMAT_VERSION, isRecordName, parseRecord } from '../records';
import { dateTimeSchema } from '../schemaFields';

const APP_ID = 'aasal';
/** A restore is journaled in one storage row, and Android cannot read back a row above 2 MB. */
const MAX_RECORDS_BYTES = 1_900_000;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export function serializeBackup(records, exportedAt) {
  return JSON.stringify({ app: APP_ID, format: FORMAT_VERSION, exportedAt, records });
}

/** True if parsing kept every value of `input`. Fields that `input` lacks may have taken defaults. */
function isPreserved(input, parsed) {
  if (Array.isArray(input)) {
    return (
      Array.isArray(parsed) &&
      input.length === parsed.length &&
      input.every((item, index) => isPreserved(item, parsed[index]))
    );
  }
  if (isObject(input)) {
    return isObject(parsed) && Object.keys(input).every((key) => isPreserved(input[key], parsed[key]));
  }
  return input === parsed;
}

function parseRecords(values) {
  const records = {};
  for (const [name, value] of Object.entries(values)) {
    if (!isRecordName(name)) return { error: 'invalidRecord', recordName: name };
    records[name] = parseRecord(name, value);
    // Unlike a stored record, a damaged one here must not fall back to defaults: it would replace good data.
    if (!isPreserved(value, records[name])) return { error: 'invalidRecord', recordName: name };
  }
  const byteCount = new TextEncoder().encode(JSON.stringify(records)).length;
  return byteCount > MAX_RECORDS_BYTES ? { error: 'tooMuchData' } : { records };
}

/** Returns `{ backup: { exportedAt, records } }`, or `{ error }` with a key under "backup.errors" in ar.json. */
export function parseBackup(fileText) {
  // String.trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { error: 'empty' };

  let file;
  try {
    file = JSON.parse(text);
  } catch {
    return { error: text.startsWith('{') ? 'truncated' : 'foreign' };
  }

  if (file?.app !== APP_ID) return { error: 'foreign' };
  if (file.format > FORMAT_VERSION) return { error: 'newer' };
  // Every export has a settings record, so a file without one is not a complete backup.
  if (
    file.format !== FORMAT_VERSION ||
    !is(dateTimeSchema, file.exportedAt) ||
    !isObject(file.records?.settings)
  ) {
    return { error: 'incomplete' };
  }

  const { records, ...failure } = parseRecords(file.records);
  return records ? { backup: { exportedAt: file.exportedAt, records } } : failure;
}

/** `file` is `{ size, readText() }`. An oversized file is refused without being read. */
export async function readBackupFile(file) {
  return file.size > MAX_BACKUP_FILE_BYTES ? { error: 'tooLarge' } : parseBackup(await file.readText());
}
