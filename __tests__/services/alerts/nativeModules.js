import { EventEmitter } from 'node:events';

function createEmitterModule(name, methods) {
  const emitter = new EventEmitter();
  return {
    __expo_module_name__: name,
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    ...methods,
  };
}

/** Android returns `data` as a JSON `dataString`. */
function serializeContent({ data, ...content }, platform) {
  return platform === 'android' ? { ...content, dataString: JSON.stringify(data) } : { ...content, data };
}

/** Fakes of expo-notifications' native modules, written from its Kotlin and Swift source. */
function createNativeModules(platform) {
  const requests = new Map();
  let lastResponse = null;

  const modules = {
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        requests.set(identifier, { identifier, content: serializeContent(content, platform), trigger });
        return identifier;
      },
      cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
      getAllScheduledNotificationsAsync: async () => [...requests.values()],
    },
    ExpoNotificationsEmitter: createEmitterModule('ExpoNotificationsEmitter', {
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse() {
        lastResponse = null;
      },
    }),
    ExpoNotificationsHandlerModule: createEmitterModule('ExpoNotificationsHandlerModule', {
      handleNotificationAsync: jest.fn(),
    }),
    ExpoNotificationPermissionsModule: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
    ExpoPushTokenManager: createEmitterModule('ExpoPushTokenManager', { getDevicePushTokenAsync: jest.fn() }),
  };

  /** Stores a tap on `request`, whose event reaches JavaScript only on `emitEvent()`. */
  function storeTap(request) {
    const response = { notification: { request } };
    lastResponse = response;
    return {
      emitEvent: () => modules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response),
    };
  }
  return { modules, storeTap, listRequests: () => [...requests.values()] };
}

/** Loads the real services afresh, over the library's real JavaScript and fake native modules. */
export function loadServices(platform = 'ios', version = 34) {
  jest.resetModules();
  const native = createNativeModules(platform);
  Object.assign(globalThis.expo.modules, native.modules);

  // jest-expo's mocks look like Expo Go, in which the library behaves differently.
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

  // Jest resolves the library's iOS files, in which the channel functions do nothing.
  const getChannel = jest.fn();
  const setChannel = jest.fn();
  const onLibraryLoad = jest.fn();
  jest.doMock('expo-notifications', () => {
    onLibraryLoad();
    return {
      ...jest.requireActual('expo-notifications'),
      getNotificationChannelAsync: getChannel,
      setNotificationChannelAsync: setChannel,
    };
  });

  const { Linking, Platform } = require('react-native');
  Object.defineProperties(Platform, { OS: { value: platform }, Version: { value: version } });
  return {
    ...require('../../../services/alerts/alertScheduler'),
    ...require('../../../services/alerts/notificationAccess'),
    ...require('../../../services/alerts/reminderScheduler'),
    ...native,
    Linking,
    onLibraryLoad,
    getChannel,
    setChannel,
  };
}
