import { test as baseTest, expect } from '@playwright/test';
import { createReturningUser, toStorageEntries } from '../../dev/seeds';
import { serveExport } from '../../scripts/web/serveExport.mjs';

export const TODAY = '2027-01-07';
export const WEB_EXPORT_DIRECTORY = process.env.WEB_EXPORT_DIRECTORY ?? 'dist';
const DEV_EXPORT_DIRECTORY = process.env.DEV_EXPORT_DIRECTORY ?? 'dev/dist';

function createTest(exportDirectory) {
  return baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async baseURL({}, provideFixture) {
      const server = await serveExport(exportDirectory);
      await provideFixture(server.baseURL);
      server.close();
    },
    async page({ page }, provideFixture) {
      const uncaughtErrors = [];
      page.on('pageerror', (error) => uncaughtErrors.push(error.message));
      await provideFixture(page);
      expect(uncaughtErrors).toEqual([]);
    },
  });
}

/** Runs against the production web export. */
export const test = createTest(WEB_EXPORT_DIRECTORY);
/** Runs against the dev entry, whose stand-ins are at `window.standIns`. */
export const devTest = createTest(DEV_EXPORT_DIRECTORY);
export { expect };

/** Opens `path` with `records` laid over a returning user. The clock starts at `now`; null keeps the real one. */
export async function openApp(page, path, { records, now = `${TODAY}T08:00:00+02:00` } = {}) {
  if (now) await page.clock.install({ time: new Date(now) });
  await page.addInitScript(
    (entries) => {
      // A reload must find what the app stored, not the seed. about:blank has no storage.
      if (location.protocol === 'about:' || localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    toStorageEntries(createReturningUser(records)),
  );
  await page.goto(path);
}

export function readRecord(page, name) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `aasal:${name}`);
}

export function getButton(parent, name) {
  return parent.getByRole('button', { name, exact: true });
}

/** Waits until a screen has loaded, and fails if it is the error screen. */
export async function waitForScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'جارٍ التحميل' })).toHaveCount(0);
  await expect(page.getByText('تعذّر عرض هذه الشاشة')).toHaveCount(0);
}
