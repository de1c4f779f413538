import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { alertScheduler } from './alerts/alertScheduler';
import { notificationAccess } from './alerts/notificationAccess';
import { reminderScheduler } from './alerts/reminderScheduler';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { compass } from './compass';
import { files } from './files';
import { haptics } from './haptics';
import { locationProvider } from './locationProvider';
import { sharing } from './sharing';
import { wakeLock } from './wakeLock';

/** Everything through which the app reaches the device. Each module documents its interface. */
export const deviceServices = {
  storage: AsyncStorage,
  createId: () => randomUUID(),
  alertScheduler,
  appLifecycle,
  clock,
  compass,
  files,
  haptics,
  locationProvider,
  notificationAccess,
  reminderScheduler,
  sharing,
  wakeLock,
};
