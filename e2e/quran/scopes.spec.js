import { foldSearchText } from '../../utils/searchText';
import { expect, getButton, openApp, readRecord, test } from '../support/fixtures';
import {
  expectScope,
  expectVerseAtTop,
  getVerse,
  goBack,
  scrollToVerse,
  waitForReader,
} from './readerHelpers';

test('accepting the completion of Al-Kahf counts once and resets the position', async ({ page }) => {
  await openApp(page, '/quran/kahf', { records: { 'scope:kahf': { surah: 18, ayah: 98 } } });
  await waitForReader(page);
  await expect(page.getByTestId('completion-accept')).toHaveCount(0);

  await scrollToVerse(page, 18, 110);
  await page.getByTestId('completion-accept').dblclick();
  await page.clock.runFor(5000);
  await goBack(page);

  await expect(page.getByTestId('scope-kahf')).toContainText('مرات الإتمام: 1');
  await expectScope(page, 'kahf', { surah: 18, ayah: 1, completions: 1 });
});

test('looking up surahs moves no scope and offers no completion', async ({ page }) => {
  await openApp(page, '/quran', { records: { 'scope:full': { surah: 5, ayah: 20 } } });
  await page.getByTestId('surah-67').tap();
  await scrollToVerse(page, 67, 15);
  await goBack(page);
  await page.getByTestId('surah-114').tap();
  await scrollToVerse(page, 114, 6);
  await expect.poll(() => readRecord(page, 'lastRead')).toMatchObject({ scopeId: null, surah: 114, ayah: 6 });

  await expect(page.getByTestId('completion-accept')).toHaveCount(0);
  await expectScope(page, 'full', { surah: 5, ayah: 20 });
});

for (const [surah, basmalaCount] of [
  [1, 1],
  [2, 1],
  [9, 0],
  [95, 1],
  [97, 1],
]) {
  test(`surah ${surah} opens with ${basmalaCount} basmala`, async ({ page }) => {
    await openApp(page, `/quran/${surah}/1`);
    const heading = page.getByTestId(`heading-${surah}`);
    await expect(heading).toBeInViewport({ ratio: 1 });

    const openingText = foldSearchText(
      `${await heading.innerText()} ${await getVerse(page, surah, 1).innerText()}`,
    );
    expect([...openingText.matchAll(/بسم الله الرحمن الرحيم/g)]).toHaveLength(basmalaCount);
  });
}

test("a plan's portion is shown on Home, marked in the reader and finished by reading", async ({ page }) => {
  await openApp(page, '/quran', { records: { 'scope:full': { surah: 2, ayah: 7 } } });
  await getButton(page, 'ضع خطة لختمتك').tap();
  await page.getByLabel('عدد الأيام').fill('٣٠١');
  await getButton(page, 'ابدأ الخطة').tap();
  await goBack(page);
  await page.getByTestId('tab-home').tap();
  await expect(page.getByTestId('home-portion')).toContainText('الصفحات من 3 إلى 4');

  await page.getByTestId('home-portion').tap();
  await expectVerseAtTop(page, 2, 7);
  await scrollToVerse(page, 2, 24);
  await expect(page.getByText('نهاية ورد اليوم')).toBeInViewport();
  await goBack(page);
  await expect(page.getByTestId('home-portion')).toContainText('أتممت ورد اليوم');
});
