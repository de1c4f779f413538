import { FULL_RECORDS } from '../__tests__/support/fullRecords';
import { expectNoSeriousViolations } from './support/axe';
import { expect, getButton, openApp, test } from './support/fixtures';
import { SCREEN_PATHS } from './support/screenPaths';

for (const theme of ['light', 'night']) {
  const openThemed = (page, path, settings) =>
    openApp(page, path, { records: { ...FULL_RECORDS, settings: { theme, ...settings } } });

  test.describe(`axe finds nothing serious in the ${theme} theme`, () => {
    for (const path of SCREEN_PATHS) {
      test(`on ${path}`, async ({ page }) => {
        await openThemed(page, path);
        await expectNoSeriousViolations(page);
      });
    }

    test('in onboarding', async ({ page }) => {
      await openThemed(page, '/', { onboarded: false });
      await expectNoSeriousViolations(page);
    });

    test('in a dialog', async ({ page }) => {
      await openThemed(page, '/counter');
      await getButton(page, 'تصفير').tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectNoSeriousViolations(page);
    });
  });
}
