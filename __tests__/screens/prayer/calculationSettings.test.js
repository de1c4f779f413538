import { screen } from '@testing-library/react-native';
import { METHOD_IDS, NO_ADJUSTMENTS } from '../../../constants/prayerMethods';
import { CAIRO, MAKKAH } from '../../support/prayer';
import { launchApp, pressButton, pressElement, pressTestId, relaunchApp } from '../../support/renderApp';

async function expectTimeAfterRelaunch(services, name, time) {
  await relaunchApp(services, '/prayer');
  expect(screen.getByTestId(`prayer-time-${name}`)).toHaveTextContent(time);
}

describe('the calculation page', () => {
  const path = '/settings/prayer';

  test("selects the country's Asr rule until one is chosen", async () => {
    await launchApp({ path, records: { location: { ...CAIRO, country: 'PK' } } });
    expect(screen.getByRole('radio', { name: /المذهب الحنفي/ })).toBeChecked();
  });

  test('stores a chosen Asr rule', async () => {
    const { storage } = await launchApp({ path });
    await pressElement(screen.getByRole('radio', { name: /المذهب الحنفي/ }));
    expect(storage.readRecord('settings').asr).toBe('hanafi');
  });

  test('has a switch that keeps Isha at 90 minutes in Ramadan', async () => {
    const services = await launchApp({ path, records: { location: MAKKAH }, now: '2027-02-08T08:00Z' });
    await pressElement(screen.getByRole('switch', { name: /تأخير العشاء/ }));
    await expectTimeAfterRelaunch(services, 'isha', '7:45 م');
  });

  test('moves the Hijri date by at most two days', async () => {
    await launchApp({ path, records: { settings: { hijriOffset: -1 } } });
    await pressButton('إنقاص الفرق بالأيام');
    expect(screen.getByText('الخميس 27 رجب 1448')).toBeOnTheScreen();
    expect(screen.getByLabelText('إنقاص الفرق بالأيام')).toBeDisabled();
  });
});

describe('the method page', () => {
  const path = '/settings/prayer/method';

  test('lists every method after the automatic choice', async () => {
    await launchApp({ path });
    const testIds = screen.getAllByTestId(/^method-/).map((row) => row.props.testID);
    expect(testIds).toEqual(['auto', ...METHOD_IDS].map((id) => `method-${id}`));
  });

  test("shows a method's angles and offsets", async () => {
    await launchApp({ path });
    expect(screen.getByTestId('method-jordan')).toHaveTextContent(/الفجر 18 درجة.*المغرب .\+5/);
  });

  test('applies a chosen method', async () => {
    const services = await launchApp({ path });
    await pressTestId('method-umm_al_qura');
    await expectTimeAfterRelaunch(services, 'isha', '6:41 م');
  });
});

describe('the adjustments page', () => {
  const path = '/settings/prayer/adjustments';

  test('applies a step', async () => {
    const services = await launchApp({ path });
    await pressButton('زيادة الفجر');
    await expectTimeAfterRelaunch(services, 'fajr', '5:21 ص');
  });

  test('stops at 30 minutes', async () => {
    await launchApp({ path, records: { settings: { adjustments: { fajr: 30 } } } });
    expect(screen.getByLabelText('زيادة الفجر')).toBeDisabled();
  });

  test('resets only after a confirmation', async () => {
    const { storage } = await launchApp({ path, records: { settings: { adjustments: { fajr: 3 } } } });
    await pressButton('تصفير التعديلات');
    expect(storage.readRecord('settings').adjustments.fajr).toBe(3);
    await pressButton('تصفير');
    expect(storage.readRecord('settings').adjustments).toEqual(NO_ADJUSTMENTS);
  });
});
