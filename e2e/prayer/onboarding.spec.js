import { expect, getButton, readRecord, test } from '../support/fixtures';

const CLOCK_TIME = /^\d{1,2}:\d\d\s[صم]$/;

// Storage starts empty, and Chromium denies every permission that a test does not grant.

test('with location denied, choosing Makkah gives six times and a qibla bearing', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'استخدام موقعي').tap();
  await expect(page.getByRole('alert')).toContainText('لم يُسمح للتطبيق بمعرفة موقعك');
  await page.getByTestId('city-search-input').fill('مكه');
  await page.getByTestId('city-result').first().tap();
  await getButton(page, 'ابدأ').tap();

  await page.getByTestId('tab-prayer').tap();
  await expect(page.getByTestId(/^prayer-time-/)).toHaveText(Array(6).fill(CLOCK_TIME));
  await getButton(page, 'اتجاه القبلة').tap();
  await expect(page.getByTestId('qibla-bearing')).toHaveText(/^\d+°$/);
  await expect(page.getByText('من الشمال الحقيقي، مكة المكرمة')).toBeVisible();
});

test('with everything refused, onboarding ends on a Home that asks for a location', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'استخدام موقعي').tap();
  await expect(page.getByTestId('city-search-input')).toBeVisible();
  await getButton(page, 'تخطّي هذه الخطوة').tap();
  await getButton(page, 'ابدأ').tap();
  await expect.poll(() => readRecord(page, 'settings')).toMatchObject({ onboarded: true });

  await page.reload();
  await expect(getButton(page, 'تحديد الموقع')).toBeVisible();
  await expect(page.getByTestId('home-next-prayer')).toHaveCount(0);
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 30.04, longitude: 31.24 } });

  test("the browser's position gives Cairo's qibla", async ({ page }) => {
    await page.goto('/');
    await getButton(page, 'استخدام موقعي').tap();
    await getButton(page, 'ابدأ').tap();
    await getButton(page, 'القبلة').tap();
    await expect(page.getByTestId('qibla-bearing')).toHaveText('136°');
  });
});
