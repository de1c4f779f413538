import { createHistory } from '../../dev/seeds';
import { syncClock } from '../../redux/clockSync';
import { countBead } from '../../redux/counter/counterSlice';
import { openStore } from '../../redux/store';
import { addDays, DAY_MS } from '../../utils/dates';
import { createRange } from '../../utils/numbers';
import { finishSet } from '../support/adhkar';
import { rejectAccess, stopWritesAfter } from '../support/memoryStorage';
import { createTestServices, flushPromises, TODAY } from '../support/testServices';

const delayAccess = () => new Promise((resolve) => setTimeout(resolve, 500));

test('the first start records the format version', async () => {
  const services = createTestServices();
  services.storage.items.clear();
  await openStore(services);
  await flushPromises();
  expect(services.storage.items.get('aasal:format')).toBe('1');
});

test('taps made faster than slow storage accepts them are all kept', async () => {
  const services = createTestServices({ records: { counter: { count: 10 } } });
  Object.assign(services.storage, { beforeRead: delayAccess, beforeWrite: delayAccess });
  const launchStore = async () => (await Promise.all([openStore(services), jest.runAllTimersAsync()]))[0];

  const store = await launchStore();
  createRange(30).forEach(() => store.dispatch(countBead()));
  await jest.runAllTimersAsync();

  expect((await launchStore()).getState().counter).toMatchObject({ phraseIndex: 1, count: 7 });
});

test('a tap writes only the records that it changed', async () => {
  const services = createTestServices();
  const store = await openStore(services);
  services.storage.beforeWrite = jest.fn();
  store.dispatch(countBead());
  await flushPromises();
  expect(services.storage.beforeWrite.mock.calls.flat()).toEqual(['aasal:counter', `aasal:log:${TODAY}`]);
});

test('a failed write is retried without another tap', async () => {
  const services = createTestServices();
  const store = await openStore(services);
  services.storage.beforeWrite = jest.fn().mockImplementationOnce(rejectAccess);
  store.dispatch(countBead());
  await jest.runAllTimersAsync();
  expect(services.storage.readRecord('counter').count).toBe(1);
});

test('start-up reads no old log', async () => {
  const store = await openStore(createTestServices({ records: createHistory(TODAY, 400) }));
  expect(Object.keys(store.getState().log)).toEqual([TODAY]);
});

test('returning to an earlier date adds to its stored log', async () => {
  const name = `log:${addDays(TODAY, -1)}`;
  const services = createTestServices({ records: { [name]: { morningDone: true, beads: 40 } } });
  const store = await openStore(services);
  services.clock.advanceTime(-DAY_MS);
  await store.dispatch(syncClock());
  store.dispatch(countBead());
  await flushPromises();
  expect(services.storage.readRecord(name)).toMatchObject({ morningDone: true, beads: 41 });
});

test.each(createRange(7))(
  'log, streak and badges agree if the app stops after %i writes of a set',
  async (writeCount) => {
    const services = createTestServices({ records: createHistory(TODAY, 6) });
    const store = await openStore(services);
    finishSet(store, 'morning', 1);
    await flushPromises();

    const resumeWrites = stopWritesAfter(services.storage, writeCount);
    finishSet(store, 'morning');
    await flushPromises();
    resumeWrites();

    const { log, streak, badges } = (await openStore(services)).getState();
    expect([log[TODAY].morningDone, streak.current, badges.length]).toEqual(
      writeCount > 0 ? [true, 7, 2] : [false, 6, 1],
    );
  },
);
