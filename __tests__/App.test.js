import { screen } from '@testing-library/react-native';
import { STARTUP_RECORD_NAMES } from '../redux/records';
import { FULL_RECORDS } from './support/fullRecords';
import { rejectAccess } from './support/memoryStorage';
import { advanceTimers, launchApp, pressButton, pressTestId } from './support/renderApp';
import { createTestServices } from './support/testServices';

const TAB_IDS = ['tab-adhkar', 'tab-counter', 'tab-quran', 'tab-prayer', 'tab-home'];

function moveOutOfRange(key, value) {
  if (typeof value === 'number') return 99_999;
  return typeof value === 'string' ? '2027-13-45' : value;
}

const DAMAGES = {
  garbage: () => '{"\u0000 not json',
  'the wrong type': (record) => (Array.isArray(record) ? '{"length":3}' : '[1,"two"]'),
  'out of range': (record) => JSON.stringify(record ?? 1, moveOutOfRange),
};

test('the sample records cover every start-up record', () => {
  expect(Object.keys(FULL_RECORDS)).toEqual(expect.arrayContaining(STARTUP_RECORD_NAMES));
});

describe.each(Object.entries(DAMAGES))('with one record as %s', (description, damageRecord) => {
  test.each(['format', 'journal', ...Object.keys(FULL_RECORDS)])(
    '%s: every tab opens and the rest is whole',
    async (name) => {
      const { [name]: record, ...otherRecords } = FULL_RECORDS;
      const services = createTestServices({ records: FULL_RECORDS });
      services.storage.items.set(`aasal:${name}`, damageRecord(record));

      await launchApp({ services });

      const hasLostOnboarding = name === 'settings' && description !== 'out of range';
      if (!hasLostOnboarding) for (const testID of TAB_IDS) await pressTestId(testID);
      expect(screen.queryByText(/تعذّر/)).toBeNull();
      expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
      expect(Object.keys(otherRecords).map(services.storage.readRecord)).toEqual(Object.values(otherRecords));
    },
  );
});

describe('when storage cannot be read', () => {
  async function launchUnreadable() {
    const services = createTestServices({ records: { counter: { count: 9 } } });
    Object.assign(services.storage, { beforeRead: rejectAccess, beforeWrite: jest.fn() });
    return launchApp({ services, path: '/counter' });
  }

  test('the app says so and writes nothing', async () => {
    const { storage } = await launchUnreadable();
    expect(screen.getByText('تعذّر فتح بياناتك')).toBeOnTheScreen();
    expect(storage.beforeWrite).not.toHaveBeenCalled();
  });

  test('a retry opens the stored data', async () => {
    const { storage } = await launchUnreadable();
    storage.beforeRead = () => {};
    await pressButton('إعادة المحاولة');
    expect(await screen.findByTestId('counter-count')).toHaveTextContent('9');
  });
});

describe('when writes keep failing', () => {
  async function tapWithFailingWrites() {
    const { storage } = await launchApp({ path: '/counter' });
    storage.beforeWrite = rejectAccess;
    await pressTestId('counter-tap');
    await advanceTimers(1000);
    return storage;
  }

  test('the user is told', async () => {
    await tapWithFailingWrites();
    expect(screen.getByText(/تعذّر حفظ تقدّمك/)).toBeOnTheScreen();
  });

  test('the warning goes and the tap is stored once storage recovers', async () => {
    const storage = await tapWithFailingWrites();
    storage.beforeWrite = () => {};
    await advanceTimers(3000);
    expect(screen.queryByText(/تعذّر حفظ تقدّمك/)).toBeNull();
    expect(storage.readRecord('counter').count).toBe(1);
  });
});

test('an error in a screen shows a message with a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  services.wakeLock.acquire.mockImplementation(() => {
    throw new Error('Injected wakeLock.acquire failure');
  });

  await launchApp({ services, path: '/counter' });
  expect(screen.getByText('تعذّر عرض هذه الشاشة')).toBeOnTheScreen();
  await pressButton('العودة إلى الرئيسية');
  expect(screen.getByTestId('home-card-morning')).toBeOnTheScreen();
  consoleError.mockRestore();
});
