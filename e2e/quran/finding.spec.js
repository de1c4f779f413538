import { expect, getButton, openApp, test } from '../support/fixtures';
import { expectVerseAtTop, getVerse, goBack } from './readerHelpers';

test('start-up loads neither the text nor the search index', async ({ page }) => {
  const quranRequests = [];
  page.on(
    'request',
    (request) => /\/(text|search-index)-/.test(request.url()) && quranRequests.push(request),
  );
  await openApp(page, '/');
  await expect(page.getByTestId('home-continue')).toBeVisible();
  await page.clock.runFor(5000);
  expect(quranRequests).toHaveLength(0);

  await page.getByTestId('home-continue').tap();
  await expect.poll(() => quranRequests.length).toBe(1);
});

test('a search in everyday spelling counts its verses and opens one', async ({ page }) => {
  await openApp(page, '/quran/search');
  await page.getByTestId('quran-search-input').fill('ياايها الذين امنوا');
  await expect(page.getByTestId('quran-search-count')).toHaveText('عدد الآيات: 89');
  await page.getByText('سورة البقرة، الآية 153').tap();
  await expectVerseAtTop(page, 2, 153);
});

test('a long touch bookmarks a verse, and the bookmark opens it', async ({ page }) => {
  await openApp(page, '/quran/2/255');
  await expectVerseAtTop(page, 2, 255);
  const { x, y, width, height } = await getVerse(page, 2, 255).evaluate((verse) =>
    verse.getClientRects()[2].toJSON(),
  );
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
  });
  await expect(page.getByRole('heading', { name: 'سورة البقرة، الآية 255' })).toBeVisible();
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await getButton(page, 'ضع علامة').tap();

  await goBack(page);
  await getButton(page, 'العلامات').tap();
  await page.getByTestId('quran-verse-card').tap();
  await expectVerseAtTop(page, 2, 255);
});

test('a tap on a verse marker opens the actions of its verse', async ({ page }) => {
  await openApp(page, '/quran/112/1');
  await getVerse(page, 112, 2).getByText('\u06dd٢').tap();
  await expect(page.getByRole('heading', { name: 'سورة الإخلاص، الآية 2' })).toBeVisible();
});
