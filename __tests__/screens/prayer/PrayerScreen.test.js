import { screen } from '@testing-library/react-native';
import { TIME_NAMES } from '../../../constants/prayerMethods';
import { AMMAN, BRUSSELS, MAKKAH, TROMSO } from '../../support/prayer';
import { launchApp, pressButton, pressTestId } from '../../support/renderApp';
import { TODAY } from '../../support/testServices';

const launchPrayerTab = (options) => launchApp({ path: '/prayer', ...options });
const expectText = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);

test('the six times are shown in 12 hours', async () => {
  await launchPrayerTab();
  const times = TIME_NAMES.map((name) => screen.getByTestId(`prayer-time-${name}`).props.children);
  expect(times).toEqual(['5:20 ص', '6:52 ص', '12:01 م', '2:52 م', '5:11 م', '6:33 م']);
});

describe('the highlighted row', () => {
  test('is the next prayer, with its countdown', async () => {
    await launchPrayerTab();
    expectText('prayer-row-next', /الظهر.*4:01:00/);
  });

  test("is tomorrow's Fajr after Isha", async () => {
    await launchPrayerTab({ now: `${TODAY}T22:00+02:00` });
    expectText('prayer-row-next', /الفجر \(غدًا\)/);
  });

  test("is yesterday's Isha until that has begun", async () => {
    await launchPrayerTab({ records: { location: BRUSSELS }, now: '2027-05-21T00:10+02:00' });
    expectText('prayer-row-next', /العشاء \(أمس\).*12:21 ص/);
  });
});

describe('another day', () => {
  test.each([
    ['اليوم التالي', '8 يناير 2027', '5:12 م'],
    ['اليوم السابق', '6 يناير 2027', '5:10 م'],
  ])('opens with the arrow %s', async (label, date, maghribTime) => {
    await launchPrayerTab();
    await pressButton(label);
    expect(screen.getByText(date)).toBeOnTheScreen();
    expectText('prayer-time-maghrib', maghribTime);
  });

  test('has a button back to today', async () => {
    await launchPrayerTab();
    await pressTestId('prayer-next-day');
    await pressButton('العودة إلى اليوم');
    expectText('prayer-time-maghrib', '5:11 م');
  });

  test('is not kept once the tab is left', async () => {
    await launchPrayerTab();
    for (const testID of ['prayer-next-day', 'tab-home', 'tab-prayer']) await pressTestId(testID);
    expectText('prayer-time-maghrib', '5:11 م');
  });
});

describe("a city in another zone than the phone's", () => {
  test('uses its own clock and says so', async () => {
    await launchPrayerTab({ records: { location: AMMAN }, timeZone: 'Asia/Dubai' });
    expectText('prayer-time-dhuhr', '12:42 م');
    expect(screen.getByText(/المواقيت بتوقيت عمّان.*9:00 ص/)).toBeOnTheScreen();
  });

  test('uses its own date and says so', async () => {
    await launchPrayerTab({
      records: { location: MAKKAH },
      timeZone: 'America/New_York',
      now: `${TODAY}T22:00-05:00`,
    });
    expect(screen.getByText('8 يناير 2027')).toBeOnTheScreen();
    expect(screen.getByText(/والتاريخ بتوقيت مكة المكرمة.*6:00 ص من يوم الجمعة/)).toBeOnTheScreen();
  });
});

test('every time of a polar night is marked as an estimate', async () => {
  await launchPrayerTab({ records: { location: TROMSO }, now: '2027-12-21T08:00Z' });
  for (const row of screen.getAllByTestId(/^prayer-row-/)) expect(row).toHaveTextContent(/وقت تقديري/);
});

test.each([
  ['2027-02-07', '7:44 م', 0],
  ['2027-02-08', '8:15 م', 1],
])("Makkah's Isha on %s is %s, with %d Ramadan notes", async (date, time, noteCount) => {
  await launchPrayerTab({ records: { location: MAKKAH }, now: `${date}T08:00Z` });
  expectText('prayer-time-isha', time);
  expect(screen.queryAllByText(/120 دقيقة/)).toHaveLength(noteCount);
});

test.each([
  ['05:19', 'ليلة الخميس'],
  ['05:20', 'ليلة الجمعة'],
])('at %s on Thursday, with Fajr at 05:20, the night shown is %s', async (time, title) => {
  await launchPrayerTab({ now: `${TODAY}T${time}+02:00` });
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each(['/prayer', '/prayer/month', '/prayer/mosque'])(
  'without a location, %s leads to the picker',
  async (path) => {
    await launchApp({ path, records: { location: null } });
    await pressButton('تحديد الموقع');
    expect(screen.getByTestId('city-search-input')).toBeOnTheScreen();
  },
);
