import { flushPromises } from '../../support/testServices';
import { loadServices } from './nativeModules';

async function subscribeHandler(scheduler) {
  const handler = jest.fn();
  const unsubscribe = scheduler.onOpen(handler);
  await flushPromises();
  return { handler, unsubscribe };
}

test('the interface has exactly four calls', () => {
  expect(Object.keys(loadServices().reminderScheduler)).toEqual([
    'schedule',
    'cancel',
    'requestPermission',
    'onOpen',
  ]);
});

test('importing the services does not evaluate the library', () => {
  expect(loadServices().onLibraryLoad).not.toHaveBeenCalled();
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  async function scheduleEvening() {
    const services = loadServices(platform);
    await services.reminderScheduler.schedule('evening', '17:05');
    return { ...services, request: services.listRequests()[0] };
  }

  test('a reminder is a daily trigger with Arabic text and a sound', async () => {
    expect((await scheduleEvening()).request).toMatchObject({
      content: { title: 'أذكار المساء', body: 'اختم نهارك بذكر الله.', sound: true },
      trigger: { type: 'daily', hour: 17, minute: 5, channelId: 'reminders' },
    });
  });

  test('a new time replaces the earlier entry', async () => {
    const { reminderScheduler, listRequests } = await scheduleEvening();
    await reminderScheduler.schedule('evening', '00:00');
    expect(listRequests()).toMatchObject([{ trigger: { hour: 0, minute: 0 } }]);
  });

  test('cancelling one kind keeps the other', async () => {
    const { reminderScheduler, listRequests, request } = await scheduleEvening();
    await reminderScheduler.schedule('morning', '05:30');
    await reminderScheduler.cancel('morning');
    expect(listRequests()).toEqual([request]);
  });

  test('a reminder is presented in the foreground', async () => {
    const { modules, request } = await scheduleEvening();
    modules.ExpoNotificationsHandlerModule.emit('onHandleNotification', {
      id: '1',
      notification: { request },
    });
    await flushPromises();
    expect(modules.ExpoNotificationsHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
      '1',
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true }),
    );
  });

  test('each tap on the same daily reminder is reported', async () => {
    const { reminderScheduler, request, storeTap } = await scheduleEvening();
    const { handler } = await subscribeHandler(reminderScheduler);
    storeTap(request).emitEvent();
    storeTap(request).emitEvent();
    expect(handler.mock.calls).toEqual([['evening'], ['evening']]);
  });

  test('the launching tap is reported once, even if its event arrives afterwards', async () => {
    const { reminderScheduler, request, storeTap } = await scheduleEvening();
    const { emitEvent } = storeTap(request);
    const { handler } = await subscribeHandler(reminderScheduler);
    expect(handler).toHaveBeenCalledWith('evening');
    emitEvent();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('the launching tap is not replayed to a later subscriber', async () => {
    const { reminderScheduler, request, storeTap } = await scheduleEvening();
    storeTap(request);
    (await subscribeHandler(reminderScheduler)).unsubscribe();
    expect((await subscribeHandler(reminderScheduler)).handler).not.toHaveBeenCalled();
  });

  test('unsubscribing before the library is ready leaves the tap for the next subscriber', async () => {
    const { reminderScheduler, request, storeTap } = await scheduleEvening();
    storeTap(request);
    const unsubscribe = reminderScheduler.onOpen(jest.fn());
    unsubscribe();
    expect((await subscribeHandler(reminderScheduler)).handler).toHaveBeenCalledWith('evening');
  });

  test("the alert scheduler does not consume a reminder's tap", async () => {
    const { alertScheduler, reminderScheduler, request, storeTap } = await scheduleEvening();
    storeTap(request);
    expect((await subscribeHandler(alertScheduler)).handler).not.toHaveBeenCalled();
    expect((await subscribeHandler(reminderScheduler)).handler).toHaveBeenCalledWith('evening');
  });

  test('no push token is requested', async () => {
    const { modules } = await scheduleEvening();
    await flushPromises();
    expect(modules.ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['undetermined', 'denied'],
])('a request that ends with the status "%s" resolves to "%s"', async (status, expectedPermission) => {
  const { modules, reminderScheduler } = loadServices();
  modules.ExpoNotificationPermissionsModule.requestPermissionsAsync.mockResolvedValue({ status });
  expect(await reminderScheduler.requestPermission()).toBe(expectedPermission);
});

test("Android's channels exist before permission is requested", async () => {
  const { modules, reminderScheduler, setChannel } = loadServices('android');
  let channelIds;
  modules.ExpoNotificationPermissionsModule.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = setChannel.mock.calls.map(([id]) => id);
    return { status: 'granted' };
  });
  await reminderScheduler.requestPermission();
  expect(channelIds).toEqual(['reminders', 'prayers']);
});

test('the web reports "unsupported" and never loads the library', async () => {
  const { notificationAccess, onLibraryLoad, reminderScheduler } = loadServices('web');
  await subscribeHandler(reminderScheduler);
  expect(await reminderScheduler.requestPermission()).toBe('unsupported');
  expect(await notificationAccess.getPermission()).toBe('unsupported');
  expect(onLibraryLoad).not.toHaveBeenCalled();
});
