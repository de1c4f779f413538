import { formatDuration, formatHijriDate, formatTime } from '../../locales/formats';
import { translate } from '../../locales/translate';

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم'],
  [103, '103 أيام'],
])('%i days read "%s"', (count, expectedText) => {
  expect(translate('units.days', { count })).toBe(expectedText);
});

test("a user's text is inserted literally", () => {
  expect(translate('sequences.deleteTitle', { name: '$& {name} <b>' })).toBe('حذف «$& {name} <b>»؟');
});

test.each([
  ['00:05', '12:05 ص'],
  ['12:00', '12:00 م'],
  ['17:11', '5:11 م'],
])('%s reads "%s"', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText);
});

test('a duration reads H:MM:SS', () => {
  expect(formatDuration(5048)).toBe('1:24:08');
});

test('the Hijri date includes the weekday and the offset', () => {
  expect(formatHijriDate('2027-01-07', -1)).toBe('الخميس 28 رجب 1448');
});
