import { SET_SUMMARIES } from '../../constants/adhkarContent';
import { createHistory, createNearlyDoneSet } from '../../dev/seeds';
import { expect, getButton, openApp, readRecord, test, TODAY } from '../support/fixtures';
import { createTouchscreen, getCenter } from '../support/touch';

const THREEFOLD_ID = 'morning-al-ikhlas';
const NEXT_ID = 'morning-al-falaq';

const getCard = (page, id) => page.getByTestId(`dhikr-card-${id}`);
const getCountButton = (page, id) => page.getByTestId(`dhikr-tap-${id}`);
const tapFirstCard = (page) =>
  page
    .getByTestId(/^dhikr-tap-/)
    .first()
    .tap();

async function expectCardAtTop(page, id) {
  await expect.poll(async () => Math.abs((await getCard(page, id).boundingBox()).y - 120)).toBeLessThan(30);
}

async function readWholeSet(page, category) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  for (const { id, repeat } of SET_SUMMARIES[category]) {
    await (repeat === 1 ? getCountButton(page, id) : getButton(getCard(page, id), 'أتممتُه')).tap();
    // The time that reciting the next dhikr takes.
    await page.clock.fastForward(2000);
  }
  await expect(page.getByTestId('adhkar-complete')).toBeVisible();
}

test('reading the morning set continues the streak, and a restart keeps it', async ({ page }) => {
  await openApp(page, '/', { records: createHistory(TODAY, 4) });
  await page.getByTestId('home-card-morning').tap();
  await readWholeSet(page, 'morning');

  await page.goto('/');
  await expect(page.getByTestId('home-streak')).toHaveText('5 أيام');
  await expect(page.getByTestId('home-card-morning')).toContainText('تمّت');
  expect((await readRecord(page, 'streak')).best).toBe(5);
});

test('a broken streak shows 0, and the evening set starts it again', async ({ page }) => {
  await openApp(page, '/', { records: { streak: { current: 9, best: 9, lastCountedDate: '2027-01-04' } } });
  await expect(page.getByTestId('home-streak')).toHaveText('0 يوم');
  await page.getByTestId('home-card-evening').tap();
  await readWholeSet(page, 'evening');
  await getButton(page, 'تم').tap();
  await expect(page.getByTestId('home-streak')).toHaveText('يوم واحد');
});

test("the seventh day earns its badge with today's date", async ({ page }) => {
  const records = {
    ...createHistory(TODAY, 6),
    ...createNearlyDoneSet('morning', `${TODAY}T08:00:00+02:00`),
  };
  await openApp(page, '/adhkar/morning', { records });
  await tapFirstCard(page);
  await expect(page.getByTestId('adhkar-complete')).toContainText('وسام 7 أيام');
  await page.goto('/streak');
  await expect(page.getByTestId('badge-d7')).toContainText('7 يناير 2027');
});

test('a scroll that starts on the round button counts nothing', async ({ page }) => {
  await openApp(page, `/adhkar/morning?dhikrId=${THREEFOLD_ID}`);
  await expectCardAtTop(page, THREEFOLD_ID);
  const start = await getCenter(getCountButton(page, THREEFOLD_ID));
  await (await createTouchscreen(page)).swipe(start, -200);

  expect((await getCenter(getCountButton(page, THREEFOLD_ID))).y).toBeLessThan(start.y - 100);
  expect(await readRecord(page, 'progress:morning')).toBeNull();
});

test('five quick taps on a card of three leave the card that scrolls under the finger untouched', async ({
  page,
}) => {
  await openApp(page, `/adhkar/morning?dhikrId=${THREEFOLD_ID}`);
  await expectCardAtTop(page, THREEFOLD_ID);
  await expect(page.getByTestId(/^dhikr-card-/)).toHaveCount(SET_SUMMARIES.morning.length);
  const point = await getCenter(getCountButton(page, THREEFOLD_ID));

  // The page's clock is stepped, so the taps are 300 ms apart however slow the machine is.
  await page.clock.pauseAt(new Date(`${TODAY}T08:10:00+02:00`));
  for (let tap = 0; tap < 5; tap += 1) {
    await page.touchscreen.tap(point.x, point.y);
    await page.clock.runFor(300);
  }

  await expectCardAtTop(page, NEXT_ID);
  expect((await readRecord(page, 'progress:morning')).remaining).toEqual({ [THREEFOLD_ID]: 0 });
});

test('the reader opens at the first unfinished card', async ({ page }) => {
  const remaining = Object.fromEntries(SET_SUMMARIES.morning.slice(0, 12).map(({ id }) => [id, 0]));
  await openApp(page, '/adhkar/morning', { records: { 'progress:morning': { date: TODAY, remaining } } });
  await expectCardAtTop(page, SET_SUMMARIES.morning[12].id);
});

test('a change of font size keeps the current card at the top', async ({ page }) => {
  const { id } = SET_SUMMARIES.morning[12];
  await openApp(page, `/adhkar/morning?dhikrId=${id}`);
  await expectCardAtTop(page, id);
  for (let step = 0; step < 4; step += 1) await getButton(page, 'تكبير الخط').tap();
  await expectCardAtTop(page, id);
});

test('an evening set begun at 23:55 and finished at 00:05 counts for the day that it began', async ({
  page,
}) => {
  const now = `${TODAY}T23:55:00+02:00`;
  await openApp(page, '/adhkar/evening', { now, records: createNearlyDoneSet('evening', now) });
  await expect(page.getByTestId('adhkar-progress')).toBeVisible();
  await page.clock.fastForward('10:00');
  await tapFirstCard(page);
  await expect(page.getByTestId('adhkar-complete')).toBeVisible();
  expect((await readRecord(page, 'streak')).lastCountedDate).toBe(TODAY);
});

test('a search result opens at its card', async ({ page }) => {
  await openApp(page, '/adhkar/search');
  await page.getByTestId('adhkar-search-input').fill('سيد الاستغفار');
  await page.getByTestId('adhkar-search-result').first().tap();
  await expectCardAtTop(page, 'morning-sayyid-al-istighfar');
});
