import { expectNoSeriousViolations } from '../support/axe';
import { devTest, expect, getButton, openApp, test } from '../support/fixtures';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The needle's clockwise rotation on screen, in degrees. */
function getNeedleAngle(page) {
  return page.getByTestId('qibla-needle').evaluate((needle) => {
    const { a, b } = new DOMMatrix(getComputedStyle(needle).transform);
    return (Math.atan2(b, a) * 180) / Math.PI;
  });
}

test('the bearing from Cairo reads 136°', async ({ page }) => {
  await openApp(page, '/prayer');
  await getButton(page, 'اتجاه القبلة').tap();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('136°');
});

test('a browser shows the static bearing and says that the compass is unavailable', async ({ page }) => {
  await openApp(page, '/qibla');
  await expect(page.getByTestId('qibla-status')).toHaveText('البوصلة غير متاحة');
  expect(await getNeedleAngle(page)).toBeCloseTo(136.1, 0);
});

test('the right-to-left layout does not mirror the dial', async ({ page }) => {
  await openApp(page, '/qibla');
  await expect(page.getByTestId('qibla-bearing')).toBeVisible();
  const [north, east, west] = await Promise.all(
    ['شمال', 'شرق', 'غرب'].map((label) => getCenter(page.getByText(label, { exact: true }))),
  );
  expect(east.x).toBeGreaterThan(west.x);
  expect(north.y).toBeLessThan(east.y);
});

devTest('turning the phone to the bearing brings the needle to the top', async ({ page }) => {
  await openApp(page, '/qibla');
  await expect(page.getByTestId('qibla-status')).toHaveText('استدر يمينًا');

  await getButton(page, 'Developer panel').tap();
  for (let turnCount = 0; turnCount < 3; turnCount += 1) await getButton(page, 'Right 45°').tap();

  await expect(page.getByTestId('qibla-status')).toHaveText('أنت باتجاه القبلة');
  await expect.poll(() => getNeedleAngle(page)).toBeCloseTo(1.1, 0);
});

devTest('the calibration hint appears without moving the dial', async ({ page }) => {
  await openApp(page, '/qibla');
  await expect(page.getByTestId('qibla-status')).toHaveText('استدر يمينًا');
  const { y } = await getCenter(page.getByTestId('qibla-needle'));

  await page.evaluate(() => window.standIns.compass.updateSample({ isAccurate: false }));

  await expect(page.getByRole('alert')).toContainText('دقة البوصلة منخفضة');
  expect((await getCenter(page.getByTestId('qibla-needle'))).y).toBeCloseTo(y, 0);
});

for (const theme of ['light', 'night']) {
  devTest(
    `the aligned compass with low accuracy has no serious axe violation (${theme})`,
    async ({ page }) => {
      await openApp(page, '/qibla', { records: { settings: { theme } } });
      await expect(page.getByTestId('qibla-bearing')).toBeVisible();
      await page.evaluate(() =>
        window.standIns.compass.updateSample({ trueHeading: 136, isAccurate: false }),
      );
      await expect(page.getByRole('alert')).toBeVisible();

      await expectNoSeriousViolations(page);
    },
  );
}
