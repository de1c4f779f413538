import { expect, getButton, readRecord } from '../support/fixtures';

const OFFSET_TOLERANCE_PX = 2;

export const getList = (page) => page.getByTestId('quran-text').filter({ visible: true });
export const getVerse = (page, surah, ayah) => getList(page).getByTestId(`verse-${surah}-${ayah}`);
export const goBack = (page) => getButton(page, 'رجوع').tap();

/** Returns the distance from the top of the list to the verse's first line, or null while it is hidden. */
export function measureVerseOffset(page, surah, ayah) {
  return getVerse(page, surah, ayah).evaluate((verse) => {
    if (!verse.checkVisibility({ opacityProperty: true })) return null;
    const list = verse.closest('[data-testid="quran-text"]');
    return verse.getClientRects()[0].top - list.getBoundingClientRect().top;
  });
}

export async function expectVerseAtTop(page, surah, ayah) {
  await expect(async () => {
    const offset = await measureVerseOffset(page, surah, ayah);
    expect(offset).toBeGreaterThan(-OFFSET_TOLERANCE_PX);
    expect(offset).toBeLessThan(OFFSET_TOLERANCE_PX);
  }).toPass({ timeout: 30_000 });
}

export async function waitForReader(page) {
  await expect
    .poll(() => getList(page).evaluate((list) => list.checkVisibility({ opacityProperty: true })))
    .toBe(true);
}

/** Scrolls forward as a reader would, less than a screen at a time, until the verse is at the top. */
export async function scrollToVerse(page, surah, ayah) {
  await waitForReader(page);
  await getList(page).evaluate(async (list, testId) => {
    function measureDistance() {
      const firstLine = list.querySelector(`[data-testid="${testId}"]`)?.getClientRects()[0];
      return (firstLine?.top ?? Infinity) - list.getBoundingClientRect().top;
    }

    while (measureDistance() >= 1) {
      list.scrollTop += Math.min(measureDistance(), list.clientHeight / 2);
      await new Promise((resolve) => list.addEventListener('scroll', resolve, { once: true }));
      await new Promise(requestAnimationFrame);
    }
  }, `verse-${surah}-${ayah}`);
}

export async function expectScope(page, scopeId, expected) {
  await expect.poll(() => readRecord(page, `scope:${scopeId}`)).toMatchObject(expected);
}
