import { expect, getButton, openApp, readRecord, test, TODAY } from '../support/fixtures';
import {
  expectScope,
  expectVerseAtTop,
  getList,
  getVerse,
  goBack,
  scrollToVerse,
  waitForReader,
} from './readerHelpers';

test('Continue reopens Al-Kahf at the verse reached before a force quit', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByTestId('scope-kahf').tap();
  await scrollToVerse(page, 18, 45);
  await expectScope(page, 'kahf', { surah: 18, ayah: 45 });

  await page.goto('/');
  await expect(page.getByText('آيات اليوم: 44')).toBeVisible();
  await page.getByTestId('home-continue').tap();
  await expectVerseAtTop(page, 18, 45);
});

test('a position reached by wheel and scrollIntoView survives a reload before the debounce', async ({
  page,
}) => {
  await openApp(page, '/quran/kahf');
  await getList(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await getVerse(page, 18, 45).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await getVerse(page, 18, 45).evaluate((verse) => verse.scrollIntoView());
  await expect(page.getByRole('progressbar', { name: 'التقدم في سورة الكهف' })).toHaveAttribute(
    'aria-valuenow',
    '44',
  );

  await page.goto('/');
  await page.getByTestId('home-continue').tap();
  await expectVerseAtTop(page, 18, 45);
});

test('the text scrolls from the keyboard', async ({ page }) => {
  await openApp(page, '/quran/kahf');
  await waitForReader(page);
  await getList(page).press('PageDown');
  await expect.poll(async () => (await readRecord(page, 'scope:kahf'))?.ayah).toBeGreaterThan(1);
});

for (const [surah, ayah] of [
  [1, 7],
  [2, 282],
  [26, 109],
  [55, 64],
  [114, 2],
  [114, 6],
]) {
  test(`the position ${surah}:${ayah} opens at the top and does not creep`, async ({ page }) => {
    await openApp(page, '/quran', { records: { 'scope:full': { surah, ayah } } });
    for (let visit = 0; visit < 3; visit += 1) {
      await page.getByTestId('scope-full').tap();
      await expectVerseAtTop(page, surah, ayah);
      await goBack(page);
    }
    await expectScope(page, 'full', { surah, ayah });
  });
}

test('the position holds through a change of font size and a restart', async ({ page }) => {
  await openApp(page, '/quran/baqarah', { records: { 'scope:baqarah': { surah: 2, ayah: 255 } } });
  await expectVerseAtTop(page, 2, 255);
  await getButton(page, 'حجم الخط').tap();
  for (let step = 0; step < 6; step += 1) await getButton(page, 'زيادة حجم الخط').tap();
  await expect(getVerse(page, 2, 255)).toHaveCSS('font-size', '42px');
  await expectVerseAtTop(page, 2, 255);

  await page.goto('/');
  await page.getByTestId('home-continue').tap();
  await expectVerseAtTop(page, 2, 255);
});

test('the position holds through a change of theme', async ({ page }) => {
  await openApp(page, '/quran/2/255');
  await scrollToVerse(page, 2, 258);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(getVerse(page, 2, 258)).toHaveCSS('color', 'rgb(194, 179, 149)');
  await expectVerseAtTop(page, 2, 258);
});

test('the position holds through a change of width', async ({ page }) => {
  await openApp(page, '/quran/2/255');
  await scrollToVerse(page, 2, 258);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectVerseAtTop(page, 2, 258);
});

test('the position holds while another screen covers the reader', async ({ page }) => {
  await openApp(page, '/quran/kahf');
  await scrollToVerse(page, 18, 18);
  await getButton(page, 'خيارات الآية').tap();
  await getButton(page, 'البحث والانتقال').tap();
  await expect(page.getByTestId('quran-search-input')).toBeVisible();
  await goBack(page);
  await expectVerseAtTop(page, 18, 18);
  await scrollToVerse(page, 18, 22);
  await expectScope(page, 'kahf', { ayah: 22 });
});

test('scrolling back over unmeasured pages moves the text by exactly the distance scrolled', async ({
  page,
}) => {
  await openApp(page, '/quran/90/2', { now: null });
  await waitForReader(page);
  const movements = await getList(page).evaluate(async (list) => {
    const distances = [];
    while (distances.length < 40) {
      const paragraph = [...list.querySelectorAll('[data-testid="quran-paragraph"]')].find((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        return bottom > 0 && top < list.clientHeight - 200;
      });
      const startTop = paragraph.getBoundingClientRect().top;
      list.scrollTop -= 200;
      for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
      distances.push(paragraph.getBoundingClientRect().top - startTop);
    }
    return distances;
  });
  expect(movements.filter((distance) => Math.abs(distance - 200) > 1)).toEqual([]);
});

test('a jump through the list saves the new position and passes no verse', async ({ page }) => {
  await openApp(page, '/quran/full');
  await waitForReader(page);
  await getList(page).evaluate((list) => list.scrollTo(0, list.scrollHeight / 2));
  await expect.poll(async () => (await readRecord(page, 'scope:full'))?.surah).toBeGreaterThan(10);
  expect(await readRecord(page, `log:${TODAY}`)).toBeNull();
});
