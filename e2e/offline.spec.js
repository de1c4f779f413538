import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { generateServiceWorker } from '../scripts/web/generateServiceWorker.mjs';
import { serveExport } from '../scripts/web/serveExport.mjs';
import { expect, openApp, test, waitForScreen, WEB_EXPORT_DIRECTORY } from './support/fixtures';
import { SCREEN_PATHS } from './support/screenPaths';

test.use({ serviceWorkers: 'allow' });

let exportDirectory;
let server;

// Each test installs the app from its own copy of the export, which it can then change or take offline.
test.beforeEach(async ({ page }, testInfo) => {
  exportDirectory = testInfo.outputPath('export');
  cpSync(WEB_EXPORT_DIRECTORY, exportDirectory, { recursive: true });
  server = await serveExport(exportDirectory);
  await openApp(page, `${server.baseURL}/counter`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test.afterEach(() => server.close());

test('every screen works with no network and requests nothing from outside', async ({ page, context }) => {
  test.slow();
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  server.close();
  await context.setOffline(true);

  for (const path of SCREEN_PATHS) {
    await page.goto(server.baseURL + path);
    await waitForScreen(page);
    await expect(page).toHaveURL(server.baseURL + path);
  }
  await page.goto(`${server.baseURL}/prayer`);

  await expect(page.getByTestId('prayer-time-fajr')).toHaveText('5:20 ص');
  expect([...requestedOrigins]).toEqual([server.baseURL]);
});

test('the export is installable as a web app', async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');

  expect(JSON.parse(data)).toMatchObject({ name: 'آصال', display: 'standalone' });
  expect([...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')]).toEqual(
    [],
  );
});

test('a new version is taken up at the next launch and keeps the data', async ({ page }) => {
  await page.getByTestId('counter-tap').tap();
  appendFileSync(join(exportDirectory, 'index.html'), '<meta name="next-version" />');
  await generateServiceWorker(exportDirectory);

  await expect(async () => {
    await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    await page.goto('about:blank');
    await page.goto(`${server.baseURL}/counter`);
    expect(await page.locator('meta[name="next-version"]').count()).toBe(1);
  }).toPass();
  await expect(page.getByTestId('counter-count')).toHaveText('1');
});
