import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  enterText,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  relaunchApp,
} from '../../support/renderApp';
import { TODAY } from '../../support/testServices';
import { launchReader, scrollToVerse } from './nativeReader';

/** Two pages a day from page 3. */
const RECORDS = {
  'scope:full': { surah: 2, ayah: 6 },
  readingPlan: {
    startDate: TODAY,
    endDate: '2027-11-03',
    nextPage: 3,
    dailyPageCount: 2,
    dayStart: { date: TODAY, page: 3 },
  },
};

const launchPlan = (records) => launchApp({ path: '/quran/plan', records });

async function savePageReached(pageText) {
  await pressButton(/الصفحة التي وصلت إليها/);
  await enterText('رقم الصفحة في مصحف المدينة', pageText);
  await pressButton('حفظ');
}

describe('starting a plan', () => {
  test('takes a number of days in Persian digits', async () => {
    await launchPlan();
    await enterText('عدد الأيام', ' ۶۰ ');
    await pressButton('ابدأ الخطة');
    expect(screen.getByText('الصفحات من 1 إلى 11')).toBeOnTheScreen();
  });

  test('refuses a number of days that is out of range', async () => {
    await launchPlan();
    await enterText('عدد الأيام', '٠');
    expect(screen.getByText(/604/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'ابدأ الخطة' })).toBeDisabled();
  });

  test('takes an end date', async () => {
    const { storage } = await launchPlan();
    await pressElement(screen.getByText('حتى تاريخ'));
    await pressButton('زيادة الشهر');
    await pressButton('ابدأ الخطة');
    expect(storage.readRecord('readingPlan')).toMatchObject({ startDate: TODAY, endDate: '2027-03-05' });
  });

  test('for Ramadan takes one tap', async () => {
    const { storage } = await launchPlan();
    await pressButton(/في رمضان/);
    expect(storage.readRecord('readingPlan')).toMatchObject({
      startDate: '2027-02-08',
      endDate: '2027-03-08',
    });
  });
});

describe('the page reached in a printed mushaf', () => {
  test('moves the position and counts towards the portion', async () => {
    const { storage } = await launchPlan(RECORDS);
    await savePageReached('٥٠');
    expect(storage.readRecord('scope:full')).toMatchObject({ surah: 3, ayah: 1 });
    expect(screen.getByText('أتممت ورد اليوم')).toBeOnTheScreen();
  });

  test('is refused above 604', async () => {
    const { storage } = await launchPlan(RECORDS);
    await savePageReached('605');
    expect(screen.getByText(/604/)).toBeOnTheScreen();
    expect(storage.readRecord('scope:full')).toEqual(RECORDS['scope:full']);
  });
});

test('reading to the mark in the reader finishes the portion on Home', async () => {
  const services = await launchReader('/quran/full', RECORDS);
  await scrollToVerse(2, 24);
  expect(screen.getByText('نهاية ورد اليوم')).toBeOnTheScreen();
  await advanceTimers(1000);
  await relaunchApp(services);
  expect(screen.getByTestId('home-portion')).toHaveTextContent(/أتممت ورد اليوم/);
});

test('reading the same pages in another scope leaves the plan unchanged', async () => {
  const { storage } = await launchReader('/quran/baqarah', RECORDS);
  await scrollToVerse(2, 24);
  await advanceTimers(1000);
  expect(storage.readRecord('readingPlan')).toEqual(RECORDS.readingPlan);
});

test('Home spreads missed days over the remaining ones', async () => {
  await launchApp({ records: RECORDS, now: '2027-01-20T08:00:00+02:00' });
  expect(screen.getByTestId('home-portion')).toHaveTextContent(/الصفحات من 3 إلى 5/);
});

test('ending the plan keeps the position', async () => {
  const { storage } = await launchPlan(RECORDS);
  await pressButton(/إنهاء الخطة/);
  await pressTestId('dialog-confirm');
  expect(storage.readRecord('readingPlan')).toBeNull();
  expect(storage.readRecord('scope:full')).toEqual(RECORDS['scope:full']);
});
