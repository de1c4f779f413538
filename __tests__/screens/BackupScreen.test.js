import { screen } from '@testing-library/react-native';
import backup from '../fixtures/backup-format-1.json';
import { rejectAccess } from '../support/memoryStorage';
import { launchApp, pressButton, pressTestId } from '../support/renderApp';
import { TODAY } from '../support/testServices';

async function importText(text) {
  const services = await launchApp({ path: '/backup' });
  services.files.pickFile.mockResolvedValue({ size: text.length, readText: async () => text });
  await pressTestId('backup-import');
  return services;
}

test('the export of format 1 records holds all of them unchanged', async () => {
  const { files } = await launchApp({ path: '/backup', records: backup.records });
  await pressTestId('backup-export');
  const [fileName, text] = files.exportFile.mock.lastCall;
  expect(fileName).toBe(`aasal-${TODAY}.json`);
  expect(JSON.parse(text)).toEqual(backup);
});

test('a format 1 file restores without a restart', async () => {
  await importText(JSON.stringify(backup));
  await pressTestId('backup-confirm');
  await pressButton('رجوع');
  expect(screen.getByTestId('home-streak')).toHaveTextContent('4 أيام');
});

test('a newer file gets a message that names the cause', async () => {
  await importText(JSON.stringify({ ...backup, format: 2 }));
  expect(screen.getByTestId('backup-error')).toHaveTextContent(/إصدار أحدث/);
});

test('a restore that storage refuses says that the data is unchanged', async () => {
  const { storage } = await importText(JSON.stringify(backup));
  storage.beforeWrite = rejectAccess;
  await pressTestId('backup-confirm');
  expect(screen.getByTestId('backup-error')).toHaveTextContent(/بقيت بياناتك كما هي/);
});
