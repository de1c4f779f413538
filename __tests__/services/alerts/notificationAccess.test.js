import { loadServices } from './nativeModules';

test("Android's notification switch denies the permission even while the runtime permission is held", async () => {
  const { modules, notificationAccess } = loadServices('android');
  modules.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: true,
  });
  expect(await notificationAccess.getPermission()).toBe('denied');
});

test('reading the permission does not ask the user', async () => {
  const { modules, notificationAccess } = loadServices();
  modules.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await notificationAccess.getPermission()).toBe('undetermined');
  expect(modules.ExpoNotificationPermissionsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['with the importance NONE', true, { importance: 2 }],
  ['that is only silenced', false, { importance: 4 }],
  ['on Android 7', false, null],
])('whether a channel %s is disabled is %s', async (description, expectedValue, channel) => {
  const { getChannel, notificationAccess } = loadServices('android');
  getChannel.mockResolvedValue(channel);
  expect(await notificationAccess.isChannelDisabled('prayers')).toBe(expectedValue);
});

test.each([
  ['android', 30, false],
  ['android', 31, true],
  ['ios', '31.0', false],
])('whether %s %s has an exact-alarm page is %s', (platform, version, expectedValue) => {
  expect(loadServices(platform, version).notificationAccess.hasAlarmSettings()).toBe(expectedValue);
});

test('the exact-alarm page opens by its intent', async () => {
  const { Linking, notificationAccess } = loadServices('android');
  Linking.sendIntent.mockResolvedValue();
  await notificationAccess.openAlarmSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test("the app's settings open if no activity handles the exact-alarm intent", async () => {
  const { Linking, notificationAccess } = loadServices('android');
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));
  await notificationAccess.openAlarmSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
