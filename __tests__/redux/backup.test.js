import * as fc from 'fast-check';
import { createHistory } from '../../dev/seeds';
import { parseBackup, readBackupFile } from '../../redux/backup/backupFile';
import { exportBackup, restoreBackup } from '../../redux/backup/backupThunks';
import { openStore } from '../../redux/store';
import { createRange } from '../../utils/numbers';
import { FULL_RECORDS } from '../support/fullRecords';
import { rejectAccess } from '../support/memoryStorage';
import { createTestServices, flushPromises, TODAY } from '../support/testServices';
import { runUserAction, userActionArbitrary } from '../support/userActions';

async function openInstallation(records, services = createTestServices({ records })) {
  const store = await openStore(services);
  async function exportText() {
    await store.dispatch(exportBackup());
    return services.files.exportFile.mock.lastCall[1];
  }
  return { services, store, exportText };
}

const reverseKeys = (key, value) =>
  value?.constructor?.name === 'Object' ? Object.fromEntries(Object.entries(value).reverse()) : value;

let backupText;
const changeBackup = (changes) => JSON.stringify({ ...JSON.parse(backupText), ...changes });

beforeAll(async () => {
  backupText = await (await openInstallation(FULL_RECORDS)).exportText();
});

test('any state survives export and restore over other data', () =>
  fc.assert(
    fc.asyncProperty(fc.array(userActionArbitrary, { maxLength: 60, size: 'max' }), async (actions) => {
      const source = await openInstallation(createHistory(TODAY, 2));
      actions.forEach((action) => runUserAction(source.store, action));
      const text = await source.exportText();

      const target = await openInstallation(FULL_RECORDS);
      await target.store.dispatch(restoreBackup(parseBackup(text).backup));

      expect({ ...target.store.getState(), session: null }).toEqual({
        ...source.store.getState(),
        session: null,
      });
      expect(await (await openInstallation(undefined, target.services)).exportText()).toBe(text);
    }),
    { numRuns: 30 },
  ));

test.each(createRange(14).map((index) => index * 3))(
  'a restore is all or nothing if storage fails after %i writes',
  async (writeCount) => {
    const { services, store, exportText } = await openInstallation(createHistory('2026-06-01', 5));
    const originalText = await exportText();
    services.storage.beforeWrite = jest.fn(rejectAccess);
    createRange(writeCount).forEach(() => services.storage.beforeWrite.mockResolvedValueOnce());

    const [{ status }] = await Promise.allSettled([
      store.dispatch(restoreBackup(parseBackup(backupText).backup)),
    ]);
    await flushPromises();
    store.close();

    const textAfterRestart = await (await openInstallation(undefined, services)).exportText();
    expect([status, textAfterRestart]).toEqual(
      writeCount > 0 ? ['fulfilled', backupText] : ['rejected', originalText],
    );
  },
);

test.each([
  ['a byte order mark', () => `\ufeff${backupText}`],
  ['indentation and CRLF', () => JSON.stringify(JSON.parse(backupText), null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', () => JSON.stringify(JSON.parse(backupText, reverseKeys))],
])('a file saved with %s reads the same', (description, createText) => {
  expect(parseBackup(createText()).backup.records).toEqual(JSON.parse(backupText).records);
});

test.each([
  ['empty', () => ' \n'],
  ['truncated', () => backupText.slice(0, backupText.length / 2)],
  ['foreign', () => '{"name":"another app"}'],
  ['foreign', () => '%PDF-1.7'],
  ['foreign', () => Buffer.from(`\ufeff${backupText}`, 'utf16le').toString()],
  ['newer', () => changeBackup({ format: 2 })],
  ['incomplete', () => changeBackup({ records: {} })],
  ['invalidRecord', () => changeBackup({ records: { settings: {}, streak: { current: -4 } } })],
  ['invalidRecord', () => changeBackup({ records: { settings: {}, journal: {} } })],
  ['tooMuchData', () => changeBackup({ records: { settings: {}, ...createHistory(TODAY, 16_000) } })],
])('a bad file is refused as "%s"', (error, createText) => {
  expect(parseBackup(createText())).toMatchObject({ error });
});

test('a file above 20 MB is refused without being read', async () => {
  const readText = jest.fn();
  expect(await readBackupFile({ size: 21 * 1024 * 1024, readText })).toEqual({ error: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('a file with any run of characters replaced is refused or restores to a state that exports', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(6),
      fc.oneof(fc.string(), fc.json()),
      async (offset, length, insertion) => {
        const start = offset % backupText.length;
        const { backup, error } = parseBackup(
          backupText.slice(0, start) + insertion + backupText.slice(start + length),
        );
        if (error) return;

        const { store, exportText } = await openInstallation();
        await store.dispatch(restoreBackup(backup));
        expect(parseBackup(await exportText()).error).toBeUndefined();
      },
    ),
    { numRuns: 1500 },
  ));
