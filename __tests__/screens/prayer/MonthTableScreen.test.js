import { screen } from '@testing-library/react-native';
import { MAKKAH, TROMSO } from '../../support/prayer';
import { launchApp, pressElement } from '../../support/renderApp';
import { TODAY } from '../../support/testServices';

const launchTable = (options) => launchApp({ path: '/prayer/month', ...options });
const getRow = (date) => screen.getByTestId(`month-row-${date}`);

function getDateRange() {
  const dates = screen.getAllByTestId(/^month-row-/).map((row) => row.props.testID.replace('month-row-', ''));
  return [dates[0], dates.at(-1)];
}

test("a row's label names the day and each time", async () => {
  await launchTable();
  expect(getRow(TODAY)).toHaveAccessibleName(
    'اليوم، الخميس 7، الفجر 5:20 ص، الشروق 6:52 ص، الظهر 12:01 م، العصر 2:52 م، المغرب 5:11 م، العشاء 6:33 م',
  );
});

test.each([
  ['الشهر التالي', ['2027-02-01', '2027-02-28']],
  ['الشهر السابق', ['2026-12-01', '2026-12-31']],
])('the arrow %s shows %j', async (label, expectedRange) => {
  await launchTable();
  await pressElement(screen.getByLabelText(label));
  expect(getDateRange()).toEqual(expectedRange);
});

test('the Hijri month follows the Hijri offset', async () => {
  await launchTable({ records: { settings: { hijriOffset: -1 } }, now: '2027-02-20T08:00Z' });
  await pressElement(screen.getByText('هجري'));
  expect(screen.getByText('رمضان 1448')).toBeOnTheScreen();
  expect(getDateRange()).toEqual(['2027-02-09', '2027-03-09']);
});

test('each row uses the clock of its own day', async () => {
  await launchTable({ now: '2027-04-10T08:00Z' });
  expect(getRow('2027-04-29')).toHaveAccessibleName(/الظهر 11:52 ص/);
  expect(getRow('2027-04-30')).toHaveAccessibleName(/الظهر 12:52 م/);
});

test('estimates are starred and explained', async () => {
  await launchTable({ records: { location: TROMSO } });
  expect(getRow(TODAY)).toHaveTextContent(/\*/);
  expect(screen.getByText('* وقت تقديري')).toBeOnTheScreen();
});

test("Ramadan's later Isha is explained", async () => {
  await launchTable({ records: { location: MAKKAH }, now: '2027-02-01T08:00Z' });
  expect(screen.getByText(/120 دقيقة/)).toBeOnTheScreen();
});

test("the header names a clock that is not the phone's", async () => {
  await launchTable({ records: { location: MAKKAH } });
  expect(screen.getByText('بتوقيت مكة المكرمة')).toBeOnTheScreen();
});
