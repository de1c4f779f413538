import { devTest, expect, openApp, waitForScreen } from '../support/fixtures';
import { getHeading, pressPanelButton } from './notificationHelpers';

const RECORDS = { 'scope:full': { id: 'full', surah: 5, ayah: 20 } };

/** For each kind of notification, a locator that only its screen matches. */
const LOCATOR_BY_KIND = {
  morning: (page) => getHeading(page, 'أذكار الصباح'),
  evening: (page) => getHeading(page, 'أذكار المساء'),
  bedtime: (page) => getHeading(page, 'أذكار النوم'),
  kahf: (page) => page.getByTestId('verse-18-1'),
  reading: (page) => page.getByTestId('verse-5-20'),
  prayer: (page) => page.getByTestId('prayer-time-fajr'),
  lead: (page) => page.getByTestId('prayer-time-fajr'),
  renewal: (page) => page.getByTestId('home-hijri'),
};

for (const [kind, getLocator] of Object.entries(LOCATOR_BY_KIND)) {
  devTest(`a tap on the ${kind} notification opens its screen`, async ({ page }) => {
    await openApp(page, '/sequences', { records: RECORDS });
    await waitForScreen(page);
    await pressPanelButton(page, `Fire ${kind}`);
    await expect(getLocator(page)).toBeInViewport();
  });
}

devTest(
  'a reminder that launches the app opens its reader, and the next launch opens Home',
  async ({ page }) => {
    await openApp(page, '/');
    await waitForScreen(page);
    await pressPanelButton(page, 'Launch evening');
    await expect(getHeading(page, 'أذكار المساء')).toBeVisible();

    await page.goto('/');
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('الرئيسية');
  },
);
