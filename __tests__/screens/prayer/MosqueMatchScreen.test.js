import { screen } from '@testing-library/react-native';
import { MAKKAH } from '../../support/prayer';
import { launchApp, pressElement } from '../../support/renderApp';

const launchForm = (records) => launchApp({ path: '/prayer/mosque', records });
const pressLabel = (label) => pressElement(screen.getByLabelText(label));

async function findMatchAfter(...stepperLabels) {
  for (const label of stepperLabels) await pressLabel(label);
  await pressLabel('إيجاد أقرب طريقة');
}

test('the result shows the method and the minutes to add', async () => {
  await launchForm();
  await findMatchAfter('زيادة الدقيقة: المغرب');
  expect(screen.getByText(/أقرب طريقة إلى مسجدك: الهيئة المصرية/)).toBeOnTheScreen();
  expect(screen.getByTestId('mosque-adjustment-maghrib')).toHaveTextContent(/\+1$/);
});

test('an Umm al-Qura result mentions its Ramadan rule', async () => {
  await launchForm({ location: MAKKAH });
  await findMatchAfter();
  expect(screen.getByText(/120 دقيقة/)).toBeOnTheScreen();
});

test('cancelling the result changes no setting', async () => {
  const { storage } = await launchForm();
  await findMatchAfter('زيادة الدقيقة: المغرب');
  await pressLabel('إلغاء');
  expect(storage.readRecord('settings')).toEqual({ onboarded: true });
});

test('a match with the current rules stores only its adjustments', async () => {
  const { storage } = await launchForm({ settings: { asr: 'hanafi' } });
  await findMatchAfter('زيادة الدقيقة: المغرب');
  await pressLabel('اعتماد');
  expect(storage.readRecord('settings')).toMatchObject({
    method: 'auto',
    asr: 'hanafi',
    mosqueMatched: false,
    adjustments: { maghrib: 1 },
  });
});

test('an Asr an hour later stores the Hanafi rule as fitted', async () => {
  const { storage } = await launchForm();
  await findMatchAfter('زيادة الساعة: العصر');
  await pressLabel('اعتماد');
  expect(storage.readRecord('settings')).toMatchObject({ asr: 'hanafi', mosqueMatched: true });
  expect(screen.getByTestId('prayer-time-asr')).toHaveTextContent('3:52 م');
});

test('a time that no method comes near gets a message and cannot be applied', async () => {
  await launchForm();
  await findMatchAfter('زيادة الساعة: الظهر');
  expect(screen.getByText(/يزيد على 30 دقيقة في الظهر/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('اعتماد')).toBeNull();
});

test('leaving with entered times asks first', async () => {
  await launchForm();
  await pressLabel('زيادة الدقيقة: الفجر');
  await pressLabel('رجوع');
  expect(screen.getByText('الخروج دون حفظ؟')).toBeOnTheScreen();
});
