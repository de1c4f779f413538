import backup from '../fixtures/backup-format-1.json';

/** A non-default value for every kind of record, as format 1 stores them. The fixture must never change. */
export const FULL_RECORDS = backup.records;
