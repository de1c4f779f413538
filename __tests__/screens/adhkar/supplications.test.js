import { screen, within } from '@testing-library/react-native';
import { categoryResources } from '../../../constants/adhkarContent';
import {
  chooseSheetAction,
  enterText,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  relaunchApp,
} from '../../support/renderApp';

const CUSTOM_DHIKR = { id: 'mine', text: 'اللهم بارك لي في وقتي', repeat: 3 };

async function chooseCardAction(id, name) {
  await pressElement(
    within(screen.getByTestId(`dhikr-card-${id}`)).getByRole('button', { name: 'خيارات الذكر' }),
  );
  await chooseSheetAction(name);
}

async function searchFor(query, records) {
  await launchApp({ path: '/adhkar/search', records });
  await enterText('كلمة من الذكر أو مناسبته', query);
  return screen.queryAllByTestId('adhkar-search-result');
}

test('a supplication is three taps from the tab', async () => {
  await launchApp({ path: '/adhkar' });
  await pressTestId('category-supplication');
  await pressButton(/السفر والركوب/);
  await pressButton(/^دعاء السفر/);
  expect((await screen.findAllByTestId(/^dhikr-tap-/)).length).toBeGreaterThan(0);
});

test('a note has no counter', async () => {
  const note = (await categoryResources.supplication.load()).find(
    ({ kind, order }) => kind === 'note' && order === 1,
  );
  await launchApp({ path: `/adhkar/chapter/${note.chapter}` });
  expect(screen.getByTestId(`dhikr-card-${note.id}`)).toBeOnTheScreen();
  expect(screen.queryByTestId(`dhikr-tap-${note.id}`)).toBeNull();
});

test.each(['/adhkar/chapter/none', '/adhkar/supplication/none'])('%s leads Home', async (path) => {
  await launchApp({ path });
  expect(screen.getByTestId('home-card-morning')).toBeOnTheScreen();
});

describe('search', () => {
  test.each(['آية الكرسي', 'ايه الكرسى', '  آيَةُ  الـكُرْسِیِّ '])('"%s" finds the title', async (query) => {
    expect((await searchFor(query))[0]).toHaveTextContent(/^آية الكرسي/);
  });

  test('everyday spelling finds a Quran passage', async () => {
    expect((await searchFor('وسع كرسيه السموات'))[0]).toHaveTextContent(/^آية الكرسي/);
  });

  test("the user's own supplications are included", async () => {
    expect((await searchFor('في وقتي', { customAdhkar: [CUSTOM_DHIKR] }))[0]).toHaveTextContent(/^أدعيتي/);
  });

  test('no match says so', async () => {
    await searchFor('حاسوب');
    expect(screen.getByText('لا توجد نتائج')).toBeOnTheScreen();
  });
});

describe("a card's menu", () => {
  test('adds a favourite that survives a restart', async () => {
    const services = await launchApp({ path: '/adhkar/morning' });
    await chooseCardAction('morning-al-ikhlas', 'إضافة إلى المفضلة');
    await relaunchApp(services, '/adhkar/favourites');
    expect(screen.getAllByTestId(/^dhikr-card-/).map((card) => card.props.testID)).toEqual([
      'dhikr-card-morning-al-ikhlas',
    ]);
  });

  test.each([
    ['نسخ', 'copyText'],
    ['مشاركة', 'shareText'],
  ])('"%s" passes the stored text and its source', async (label, method) => {
    const { sharing } = await launchApp({ path: '/adhkar/morning' });
    const [{ id, text, source }] = categoryResources.morning.getValue();
    await chooseCardAction(id, label);
    expect(sharing[method].mock.lastCall[0].split('\n')).toEqual(expect.arrayContaining([text, source]));
  });

  test('sends a dhikr to the counter', async () => {
    await launchApp({ path: '/adhkar/custom', records: { customAdhkar: [CUSTOM_DHIKR] } });
    await chooseCardAction(CUSTOM_DHIKR.id, 'عُدّه بالمسبحة');
    expect(screen.getByTestId('counter-phrase')).toHaveTextContent(CUSTOM_DHIKR.text);
    expect(screen.getByText('من 3')).toBeOnTheScreen();
  });

  test('refuses to cut a long dhikr for the counter', async () => {
    await launchApp({ path: '/adhkar/morning' });
    await chooseCardAction('morning-ayat-al-kursi', 'عُدّه بالمسبحة');
    expect(screen.getByTestId('notice')).toHaveTextContent(/أطول مما تسعه المسبحة/);
  });
});

describe("the user's own supplication", () => {
  async function addDhikr(text, repeat) {
    const services = await launchApp({ path: '/adhkar/custom' });
    await pressButton('إضافة دعاء');
    await enterText('نص الدعاء', text);
    await enterText('عدد المرات', repeat);
    await pressButton('حفظ');
    return services.storage.readRecord('customAdhkar');
  }

  async function openEditor() {
    const records = { customAdhkar: [CUSTOM_DHIKR], favourites: [CUSTOM_DHIKR.id] };
    const { storage } = await launchApp({ path: '/adhkar/custom', records });
    await chooseCardAction(CUSTOM_DHIKR.id, 'تعديل أو حذف');
    return storage;
  }

  test('is stored as typed, with Arabic digits for its count', async () => {
    expect(await addDhikr(' <b>يا رب</b> ', '٧')).toMatchObject([{ text: '<b>يا رب</b>', repeat: 7 }]);
  });

  test('is refused above 2,000 characters, and the text stays', async () => {
    expect(await addDhikr('ا'.repeat(2001), '1')).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent(/2000/);
    expect(screen.getByLabelText('نص الدعاء')).toHaveDisplayValue('ا'.repeat(2001));
  });

  test('can be edited', async () => {
    await openEditor();
    await enterText('نص الدعاء', 'رب زدني علما');
    await pressButton('حفظ');
    expect(screen.getByTestId(`dhikr-card-${CUSTOM_DHIKR.id}`)).toHaveTextContent(/^رب زدني علما/);
  });

  test('leaves the favourites too when deleted', async () => {
    const storage = await openEditor();
    await pressButton('حذف');
    await pressTestId('dialog-confirm');
    expect([storage.readRecord('customAdhkar'), storage.readRecord('favourites')]).toEqual([[], []]);
  });
});
