import { readFile } from 'node:fs/promises';
import { FULL_RECORDS } from '../__tests__/support/fullRecords';
import { createReturningUser, toStorageEntries } from '../dev/seeds';
import { expect, getButton, openApp, test } from './support/fixtures';

const readStorage = (page) => page.evaluate(() => ({ ...localStorage }));

/** Exports a backup of FULL_RECORDS, then reloads the page as a fresh install. Returns the file's content. */
async function exportAndReinstall(page) {
  await openApp(page, '/backup', { records: FULL_RECORDS });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('backup-export').tap(),
  ]);
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, toStorageEntries(createReturningUser()));
  await page.reload();
  return readFile(await download.path());
}

async function importFile(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('backup-import').tap(),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('a restore on a fresh install brings every record back', async ({ page }) => {
  await importFile(page, await exportAndReinstall(page));
  await expect(page.getByRole('dialog')).toContainText(/7 يناير 2027.*أطول مداومة4 أيام/);
  await page.getByTestId('backup-confirm').tap();
  await expect(page.getByTestId('notice')).toHaveText('تمت استعادة النسخة');

  await getButton(page, 'رجوع').tap();
  await expect(page.getByTestId('home-streak')).toHaveText('4 أيام');
  expect(await readStorage(page)).toEqual(
    Object.fromEntries(toStorageEntries({ format: 1, ...FULL_RECORDS })),
  );
});

test('a declined restore changes nothing', async ({ page }) => {
  const backup = await exportAndReinstall(page);
  const storageBefore = await readStorage(page);
  await importFile(page, backup);
  await getButton(page, 'إلغاء').tap();
  expect(await readStorage(page)).toEqual(storageBefore);
});

test('half a file gets a message and changes nothing', async ({ page }) => {
  const backup = await exportAndReinstall(page);
  const storageBefore = await readStorage(page);
  await importFile(page, backup.subarray(0, backup.length / 2));
  await expect(page.getByRole('alert')).toContainText('الملف ناقص أو تالف');
  expect(await readStorage(page)).toEqual(storageBefore);
});
