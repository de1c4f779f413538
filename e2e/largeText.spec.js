import { FULL_RECORDS } from '../__tests__/support/fullRecords';
import { FONT_SCALE } from '../constants/scales';
import { expect, openApp, test, waitForScreen } from './support/fixtures';
import { SCREEN_PATHS } from './support/screenPaths';

/** Imitates the system's font setting, which a browser lacks, but not the limits that a phone applies to it. */
function doubleInterfaceText(elements) {
  for (const element of elements) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (!fontFamily.includes('Cairo')) continue;
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

function listOffscreenTexts(elements) {
  return elements
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((element) => element.textContent);
}

for (const path of SCREEN_PATHS) {
  test(`doubled text stays within the screen on ${path}`, async ({ page }) => {
    await openApp(page, path, { records: { ...FULL_RECORDS, settings: { fontScale: FONT_SCALE.max } } });
    await waitForScreen(page);
    // react-native-web gives every outermost Text element dir="auto".
    const texts = page.locator('[dir="auto"]');

    await texts.evaluateAll(doubleInterfaceText);

    expect(await texts.count()).toBeGreaterThan(2);
    expect(await texts.evaluateAll(listOffscreenTexts)).toEqual([]);
  });
}
