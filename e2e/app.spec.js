import { createHistory } from '../dev/seeds';
import { devTest, expect, getButton, openApp, test, TODAY } from './support/fixtures';

const LIGHT_PAGE = 'rgb(246, 241, 226)';
const NIGHT_PAGE = 'rgb(11, 18, 16)';

/** The colour painted in the margin of the visible screen. */
function readPageColor(page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(3, 400)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color !== 'rgba(0, 0, 0, 0)'),
  );
}

test('the night theme covers every tab and survives a restart', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'ليلي' }).tap();
  await page.goto('/');
  for (const tab of ['adhkar', 'counter', 'quran', 'prayer', 'home']) {
    await page.getByTestId(`tab-${tab}`).tap();
    await expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute('aria-selected', 'true');
    expect(await readPageColor(page)).toBe(NIGHT_PAGE);
  }
});

test('the system theme is followed live', async ({ page }) => {
  await openApp(page, '/');
  await expect.poll(() => readPageColor(page)).toBe(LIGHT_PAGE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => readPageColor(page)).toBe(NIGHT_PAGE);
});

test.describe('on a phone set to English', () => {
  test.use({ locale: 'en-US' });

  test('the tabs run right to left from Home', async ({ page }) => {
    await openApp(page, '/');
    expect((await page.getByTestId('tab-home').boundingBox()).x).toBeGreaterThan(300);
  });
});

test('Back from a linked screen leads to its tab', async ({ page }) => {
  await openApp(page, '/adhkar/ruqyah');
  await getButton(page, 'رجوع').tap();
  await expect(page.getByTestId('tab-adhkar')).toHaveAttribute('aria-selected', 'true');
});

test('a bad link leads Home', async ({ page }) => {
  await openApp(page, '/adhkar/noon');
  await expect(page.getByTestId('home-card-morning')).toBeVisible();
});

test("counted beads appear in the day's details and the chart", async ({ page }) => {
  await openApp(page, '/counter', { records: createHistory(TODAY, 2) });
  for (let tap = 0; tap < 3; tap += 1) await page.getByTestId('counter-tap').tap();
  await page.getByTestId('tab-home').tap();
  await page.getByTestId('home-streak').tap();
  await expect(page.getByTestId('day-details')).toContainText('3 تسبيحات');
  await page.getByRole('radio', { name: 'التسبيح' }).tap();
  await expect(page.getByRole('img', { name: 'أسبوع 2 يناير 2027: 103' })).toBeVisible();
});

devTest('the dev panel seeds a state and moves the clock', async ({ page }) => {
  await openApp(page, '/');
  await getButton(page, 'Developer panel').tap();
  await getButton(page, '6-day streak').tap();
  await expect(page.getByTestId('home-streak')).toHaveText('6 أيام');
  await getButton(page, '+1 day').tap();
  await expect(page.getByTestId('home-streak')).toHaveText('0 يوم');
});
