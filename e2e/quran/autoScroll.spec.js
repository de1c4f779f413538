import { expect, getButton, openApp, readRecord, test } from '../support/fixtures';
import { expectVerseAtTop, getList, measureVerseOffset } from './readerHelpers';

const START_LABEL = 'تمرير تلقائي';
const STOP_LABEL = 'إيقاف التمرير';

async function startAutoScroll(page, ayah, settings) {
  await openApp(page, '/quran/kahf', { records: { settings, 'scope:kahf': { surah: 18, ayah } } });
  await expectVerseAtTop(page, 18, ayah);
  await getButton(page, START_LABEL).tap();
  await expect(getButton(page, STOP_LABEL)).toBeVisible();
}

test('speed 1 advances by at most one pixel a frame', async ({ page }) => {
  await startAutoScroll(page, 10, { autoScrollSpeed: 1 });
  const offsets = await getList(page).evaluate(async (list) => {
    const samples = [list.scrollTop];
    while (samples.at(-1) - samples[0] < 10) {
      await new Promise(requestAnimationFrame);
      samples.push(list.scrollTop);
    }
    return samples;
  });
  const steps = offsets.slice(1).map((offset, index) => offset - offsets[index]);
  expect(steps.filter((step) => step < 0 || step > 1)).toEqual([]);
});

test('the position is saved while the text keeps scrolling', async ({ page }) => {
  await startAutoScroll(page, 10, { autoScrollSpeed: 10 });
  await expect
    .poll(async () => (await readRecord(page, 'scope:kahf')).ayah, { timeout: 60_000 })
    .toBeGreaterThan(10);
  await expect(getButton(page, STOP_LABEL)).toBeVisible();
});

test('a touch pauses, and one tap resumes', async ({ page }) => {
  await startAutoScroll(page, 10, { autoScrollSpeed: 10 });
  await getList(page).tap();
  await expect(getButton(page, START_LABEL)).toBeVisible();
  const pausedOffset = await measureVerseOffset(page, 18, 10);
  await page.clock.runFor(2000);
  expect(await measureVerseOffset(page, 18, 10)).toBe(pausedOffset);

  await getButton(page, START_LABEL).tap();
  await expect.poll(() => measureVerseOffset(page, 18, 10)).toBeLessThan(pausedOffset);
});

test('it stops at the end of the scope, with the completion question in view', async ({ page }) => {
  await startAutoScroll(page, 109, { autoScrollSpeed: 10 });
  await expect(getButton(page, START_LABEL)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByTestId('completion-accept')).toBeInViewport({ ratio: 1 });
});
