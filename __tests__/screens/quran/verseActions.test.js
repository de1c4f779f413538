import { screen, within } from '@testing-library/react-native';
import verseTexts from '../../../assets/data/quran/text.json';
import { getVerseIndex } from '../../../utils/quran/verseReference';
import {
  chooseSheetAction,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
} from '../../support/renderApp';
import { expectVerseAtTop, getList, launchReader, longPressVerse, settleReader } from './nativeReader';

// The real Text, which is what gives a pressable span its role.
jest.unmock('react-native/Libraries/Text/Text');

const VERSE = { surah: 2, ayah: 255 };
const SHARED_TEXT = `﴿${verseTexts[getVerseIndex(VERSE)]}﴾\n[سورة البقرة، الآية 255]`;

async function chooseVerseAction(label, records) {
  const services = await launchReader('/quran/2/254', records);
  await longPressVerse(2, 255);
  await chooseSheetAction(label);
  return services;
}

describe('a long press on a verse', () => {
  test('bookmarks it', async () => {
    const { storage } = await chooseVerseAction('ضع علامة');
    expect(storage.readRecord('bookmarks')).toEqual([VERSE]);
  });

  test('removes its bookmark and keeps the others', async () => {
    const otherVerse = { surah: 1, ayah: 1 };
    const { storage } = await chooseVerseAction('أزل العلامة', { bookmarks: [VERSE, otherVerse] });
    expect(storage.readRecord('bookmarks')).toEqual([otherVerse]);
  });

  test('copies the stored text with its reference', async () => {
    const { sharing } = await chooseVerseAction('نسخ');
    expect(sharing.copyText).toHaveBeenCalledWith(SHARED_TEXT);
  });

  test('shares the stored text with its reference', async () => {
    const { sharing } = await chooseVerseAction('مشاركة');
    expect(sharing.shareText).toHaveBeenCalledWith(SHARED_TEXT);
  });
});

describe('a screen reader', () => {
  test("finds one link a verse, which opens that verse's actions", async () => {
    const { storage } = await launchReader('/quran/2/254');
    expect(within(getList()).getAllByRole('link')).toHaveLength(screen.getAllByTestId(/^verse-/).length);
    await pressElement(screen.getByRole('link', { name: /٢٥٥/ }));
    await chooseSheetAction('ضع علامة');
    expect(storage.readRecord('bookmarks')).toEqual([VERSE]);
  });

  test('reaches the actions of the top verse from the header', async () => {
    await launchReader('/quran/2/255');
    await pressButton('خيارات الآية');
    expect(screen.getByRole('heading', { name: 'سورة البقرة، الآية 255' })).toBeOnTheScreen();
  });

  test("reads the scope's progress", async () => {
    await launchReader('/quran/kahf', { 'scope:kahf': { surah: 18, ayah: 45 } });
    expect(screen.getByRole('progressbar', { name: 'التقدم في سورة الكهف' })).toHaveAccessibilityValue({
      now: 44,
      max: 110,
    });
  });
});

describe('the bookmark list', () => {
  const launchBookmarks = () => launchApp({ path: '/quran/bookmarks', records: { bookmarks: [VERSE] } });

  test('opens a bookmark as a look-up', async () => {
    const { storage } = await launchBookmarks();
    await pressTestId('quran-verse-card');
    await settleReader();
    expectVerseAtTop(2, 255);
    expect(storage.readRecord('lastRead')).toEqual({ scopeId: null, ...VERSE });
  });

  test('asks before removing the last bookmark, then says how to add one', async () => {
    const { storage } = await launchBookmarks();
    await pressButton('أزل علامة سورة البقرة، الآية 255');
    expect(storage.readRecord('bookmarks')).toEqual([VERSE]);
    await pressTestId('dialog-confirm');
    expect(screen.getByText(/^اضغط مطولًا/)).toBeOnTheScreen();
  });
});
