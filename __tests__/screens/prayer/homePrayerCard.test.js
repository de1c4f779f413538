import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../../utils/dates';
import { AMMAN, BRUSSELS, TORONTO, TROMSO } from '../../support/prayer';
import { launchApp, pressTestId, runAndFlush } from '../../support/renderApp';
import { TODAY } from '../../support/testServices';

const expectText = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);
const setClock = (clock, isoTime) => runAndFlush(() => clock.setTime(Date.parse(isoTime)));

describe('dates', () => {
  test('are shown in both calendars', async () => {
    await launchApp();
    expectText('home-hijri', 'الخميس 29 رجب 1448');
    expect(screen.getByText('7 يناير 2027')).toBeOnTheScreen();
  });

  test('advance at midnight', async () => {
    const { clock } = await launchApp();
    await setClock(clock, '2027-01-08T00:00+02:00');
    expectText('home-hijri', 'الجمعة 30 رجب 1448');
  });

  test('follow the Hijri offset without changing the weekday', async () => {
    await launchApp({ records: { settings: { hijriOffset: 2 } } });
    expectText('home-hijri', 'الخميس 1 شعبان 1448');
  });
});

describe('the next prayer', () => {
  test('changes when the countdown ends', async () => {
    const { clock } = await launchApp({ now: `${TODAY}T12:00:59+02:00` });
    expectText('home-next-prayer', 'الظهر');
    expectText('home-countdown', '0:00:01');

    await runAndFlush(() => clock.advanceTime(SECOND_MS));
    expectText('home-next-prayer', 'العصر');
    expectText('home-countdown', '2:51:00');
  });

  test("stays tomorrow's Fajr across midnight", async () => {
    const { clock } = await launchApp({ now: '2027-03-10T22:00+02:00' });
    for (const elapsedMinutes of [0, 119, 1, 5]) {
      await runAndFlush(() => clock.advanceTime(elapsedMinutes * MINUTE_MS));
      expectText('home-next-prayer', 'الفجر');
      expect(screen.getByText('4:44 ص')).toBeOnTheScreen();
    }
  });

  test("is yesterday's Isha when that falls after midnight", async () => {
    await launchApp({
      records: { location: BRUSSELS },
      timeZone: BRUSSELS.tz,
      now: '2027-05-21T00:10+02:00',
    });
    expectText('home-next-prayer', 'العشاء');
    expectText('home-countdown', '0:11:00');
  });

  test("names the city's clock when it is not the phone's", async () => {
    await launchApp({ records: { location: AMMAN }, timeZone: 'Asia/Dubai' });
    expect(screen.getByText('12:42 م، بتوقيت عمّان')).toBeOnTheScreen();
  });

  test('is marked when it is an estimate', async () => {
    await launchApp({ records: { location: TROMSO } });
    expect(screen.getByText(/وقت تقديري/)).toBeOnTheScreen();
  });

  test('is not guessed without a location', async () => {
    await launchApp({ records: { location: null } });
    expect(screen.queryByTestId('home-next-prayer')).toBeNull();
    expect(screen.getByRole('button', { name: 'تحديد الموقع' })).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  test('counts elapsed time across a clock change', async () => {
    await launchApp({ records: { location: TORONTO }, timeZone: TORONTO.tz, now: '2027-03-14T00:30-05:00' });
    expect(screen.getByText('6:13 ص')).toBeOnTheScreen();
    expectText('home-countdown', '4:43:00');
  });

  test('is the only text that renders on a tick', async () => {
    const { clock } = await launchApp();
    const renderText = jest.spyOn(Text.prototype, 'render');
    await runAndFlush(() => clock.advanceTime(SECOND_MS));
    expect(renderText.mock.contexts.map((text) => text.props.children)).toEqual(['4:00:59']);
  });

  test('stops while another tab is open', async () => {
    const { clock } = await launchApp();
    await pressTestId('tab-counter');
    const renderText = jest.spyOn(Text.prototype, 'render').mockClear();
    await runAndFlush(() => clock.advanceTime(SECOND_MS));
    expect(renderText).not.toHaveBeenCalled();
  });

  test('is spoken in hours and minutes', async () => {
    await launchApp({ now: `${TODAY}T08:55:30+02:00` });
    expect(screen.getByTestId('home-countdown')).toHaveAccessibleName('3 ساعات و6 دقائق');
  });
});

test.each([
  ['05:19', ['home-card-bedtime']],
  ['05:20', ['home-card-morning']],
  ['13:00', []],
  ['14:52', ['home-card-evening']],
  ['18:00', ['home-card-evening']],
  ['18:33', ['home-card-bedtime']],
])('at %s the sets marked as due are %j', async (time, expectedTestIds) => {
  await launchApp({ now: `${TODAY}T${time}+02:00` });
  expect(screen.queryAllByLabelText(/حان وقتها/).map((card) => card.props.testID)).toEqual(expectedTestIds);
});
