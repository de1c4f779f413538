import { BUILT_IN_SEQUENCE } from '../../constants/builtInSequence';
import { expect, getButton, openApp, readRecord, test } from '../support/fixtures';
import { createTouchscreen, getCenter } from '../support/touch';

const [FIRST_PHRASE, SECOND_PHRASE, THIRD_PHRASE] = BUILT_IN_SEQUENCE.phrases.map(({ text }) => text);

async function touchCounter(page, touchCount) {
  const touchscreen = await createTouchscreen(page);
  const point = await getCenter(page.getByTestId('counter-tap'));
  for (let touch = 0; touch < touchCount; touch += 1) await touchscreen.tap(point, 40);
}

test('33 taps move to the second phrase with the count at 0', async ({ page }) => {
  await openApp(page, '/counter');
  await touchCounter(page, 33);
  await expect(page.getByTestId('counter-phrase')).toHaveText(SECOND_PHRASE);
  await expect(page.getByTestId('counter-count')).toHaveText('0');
});

test('500 touches of 40 ms make five rounds that survive a restart', async ({ page }) => {
  test.slow();
  await openApp(page, '/counter', { now: null });
  await touchCounter(page, 500);
  await page.reload();
  await expect(page.getByTestId('counter-rounds')).toHaveText('الدورات: 5');
  await expect(page.getByTestId('counter-count')).toHaveText('0');
});

test('overlapping touches of two thumbs count one each', async ({ page }) => {
  await openApp(page, '/counter');
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapWithOverlap(await getCenter(page.getByTestId('counter-tap')));
  await expect(page.getByTestId('counter-count')).toHaveText('2');
});

test('a touch and a mouse click count one each', async ({ page }) => {
  await openApp(page, '/counter');
  await page.getByTestId('counter-tap').tap();
  await page.getByTestId('counter-tap').click();
  await expect(page.getByTestId('counter-count')).toHaveText('2');
});

test('Space and Enter count from a keyboard', async ({ page }) => {
  await openApp(page, '/counter');
  await page.getByTestId('counter-tap').focus();
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('counter-count')).toHaveText('2');
});

test('deleting the active sequence falls back to the built-in one', async ({ page }) => {
  await openApp(page, '/sequences');
  await getButton(page, 'وِرد جديد').tap();
  await page.getByRole('textbox', { name: 'اسم الوِرد' }).fill('Istighfar');
  await page.getByRole('textbox', { name: 'العبارة 1', exact: true }).fill('أستغفر الله');
  await page.getByRole('textbox', { name: 'عدد مرات العبارة 1' }).fill('100');
  await getButton(page, 'حفظ').tap();
  await expect(page.getByRole('radio', { name: 'Istighfar' })).toBeChecked();

  await getButton(page, 'حذف: Istighfar').tap();
  await page.getByTestId('dialog-confirm').tap();
  await getButton(page, 'رجوع').tap();
  await expect(page.getByTestId('counter-phrase')).toHaveText(FIRST_PHRASE);
});

test('dragging a handle reorders the phrases', async ({ page }) => {
  await openApp(page, `/sequences/edit?templateId=${BUILT_IN_SEQUENCE.id}`, { now: null });
  const start = await getCenter(getButton(page, 'ترتيب العبارة 1'));
  const end = await getCenter(getButton(page, 'ترتيب العبارة 2'));
  await (await createTouchscreen(page)).swipe(start, end.y - start.y + 20, 400);

  await expect(page.getByRole('textbox', { name: 'العبارة 1', exact: true })).toHaveValue(SECOND_PHRASE);
  await getButton(page, 'حفظ').tap();
  await expect
    .poll(async () => (await readRecord(page, 'sequences'))?.[0].phrases.map(({ text }) => text))
    .toEqual([SECOND_PHRASE, FIRST_PHRASE, THIRD_PHRASE]);
});

test('the editor scrolls by touch outside the handles', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, `/sequences/edit?templateId=${BUILT_IN_SEQUENCE.id}`, { now: null });
  await expect(getButton(page, 'إضافة عبارة')).toBeAttached();
  await (await createTouchscreen(page)).swipe({ x: 150, y: 480 }, -400);
  await expect(getButton(page, 'إضافة عبارة')).toBeInViewport();
});
