import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressTestId } from '../../support/renderApp';

const FRIDAY_OFFER = /اليوم الجمعة: اقرأ سورة الكهف/;
const AFTER_LOOKUP = {
  'scope:full': { surah: 5, ayah: 20 },
  lastRead: { scopeId: null, surah: 67, ayah: 15 },
};

const expectReaderTitle = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

test('a new user starts the whole-Quran scope', async () => {
  const { storage } = await launchApp();
  await pressButton('ابدأ');
  expect(storage.readRecord('lastRead')).toEqual({ scopeId: 'full', surah: 1, ayah: 1 });
});

test('Continue resumes a look-up that was read last', async () => {
  await launchApp({ records: AFTER_LOOKUP });
  expect(screen.getByText('سورة الملك، الآية 15')).toBeOnTheScreen();
  await pressTestId('home-continue');
  expectReaderTitle('الملك');
});

test('the whole-Quran scope stays one tap away after a look-up', async () => {
  await launchApp({ records: AFTER_LOOKUP });
  await pressButton(/سورة المائدة، الآية 20/);
  expectReaderTitle('المائدة');
});

test('without a lastRead record, Continue resumes the scope that was updated last', async () => {
  await launchApp({
    records: {
      'scope:full': { surah: 5, ayah: 20, updatedAt: '2027-01-01T08:00:00.000Z' },
      'scope:kahf': { surah: 18, ayah: 45, updatedAt: '2027-01-02T08:00:00.000Z' },
    },
  });
  await pressTestId('home-continue');
  expectReaderTitle('الكهف');
});

test('Friday offers the Al-Kahf scope', async () => {
  const { storage } = await launchApp({ now: '2027-01-08T08:00:00+02:00' });
  await pressButton(FRIDAY_OFFER);
  expect(storage.readRecord('lastRead').scopeId).toBe('kahf');
});

test('Thursday does not offer Al-Kahf', async () => {
  await launchApp({ now: '2027-01-07T08:00:00+02:00' });
  expect(screen.queryByText(FRIDAY_OFFER)).toBeNull();
});
