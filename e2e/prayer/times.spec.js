import { expectNoSeriousViolations } from '../support/axe';
import { expect, getButton, openApp, test, TODAY } from '../support/fixtures';

const TROMSO = { lat: 69.65, lon: 18.96, name: 'ترومسو', source: 'manual', tz: 'Europe/Oslo' };

test('the middle and last third of the night follow the day shown', async ({ page }) => {
  await openApp(page, '/prayer');
  await expect(page.getByTestId(/^night-time-/)).toHaveText(['11:16 م', '1:17 ص']);
  await getButton(page, 'اليوم السابق').tap();
  await expect(page.getByTestId('night-time-middle')).toHaveText('11:15 م');
});

test.describe('with the browser in New York at 22:00', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("Cairo's times are those of its own date and clock", async ({ page }) => {
    await openApp(page, '/prayer', { now: `${TODAY}T22:00:00-05:00` });
    await expect(page.getByText('8 يناير 2027')).toBeVisible();
    await expect(page.getByTestId('prayer-time-maghrib')).toHaveText('5:12 م');
  });
});

test.describe('the month table', () => {
  test("opens at today's row, which has the Prayer tab's times", async ({ page }) => {
    await openApp(page, '/prayer', { now: '2027-01-28T08:00:00+02:00' });
    await expect(page.getByTestId(/^prayer-time-/)).toHaveCount(6);
    const times = await page.getByTestId(/^prayer-time-/).allTextContents();
    await getButton(page, 'جدول الشهر').tap();

    const todayRow = page.getByTestId('month-row-2027-01-28');
    await expect(todayRow).toBeInViewport();
    await expect(todayRow.getByRole('cell')).toHaveText(times);
  });

  test('pages through Hijri months', async ({ page }) => {
    await openApp(page, '/prayer/month');
    await page.getByRole('radio', { name: 'هجري' }).tap();
    await getButton(page, 'الشهر التالي').tap();
    await getButton(page, 'الشهر التالي').tap();
    await expect(page.getByText('رمضان 1448')).toBeVisible();
    await expect(page.getByTestId(/^month-row-/)).toHaveCount(29);
    await expect(page.getByTestId('month-row-2027-02-08')).toBeInViewport();
  });

  test('has no serious axe violation with estimates and their footnote', async ({ page }) => {
    await openApp(page, '/prayer/month', { records: { location: TROMSO } });
    await expect(page.getByText('* وقت تقديري')).toBeInViewport();
    await expectNoSeriousViolations(page);
  });
});

test.describe('a mosque match', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/prayer');
    await page.getByRole('button', { name: 'مطابقة مسجدي' }).tap();
    await getButton(page, 'زيادة الدقيقة: المغرب').tap();
    await getButton(page, 'زيادة الدقيقة: المغرب').tap();
    await getButton(page, 'إيجاد أقرب طريقة').tap();
    await expect(page.getByTestId('mosque-adjustment-maghrib')).toContainText('+2');
    await getButton(page, 'اعتماد').tap();
    await expect(page).toHaveURL(/\/prayer$/);
  });

  test('changes the times and survives a reload', async ({ page }) => {
    await expect(page.getByTestId('prayer-time-maghrib')).toHaveText('5:13 م');
    await page.reload();
    await expect(page.getByTestId('prayer-time-maghrib')).toHaveText('5:13 م');
  });

  test('is dropped with a notice in another city', async ({ page }) => {
    await getButton(page, 'تغيير الموقع').tap();
    await page.getByRole('button', { name: 'الإسكندرية' }).tap();
    await expect(page.getByText('فأُلغيت تعديلات المواقيت السابقة')).toBeVisible();
    await expect(page.getByText('مع تعديلاتك')).toHaveCount(0);
  });
});
