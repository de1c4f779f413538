import { useEffect } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { STARTUP_SYNC_DELAY_MS } from '../../constants/alerts';
import { createNotificationSync, listSyncDependencies } from '../../redux/alerts/notificationSync';
import { useServices } from '../useServices';

/** Syncs the phone's notifications after start-up, on every foreground and on every relevant change. */
export function useNotificationSync() {
  const store = useStore();
  const services = useServices();

  useEffect(() => {
    const { syncChanges, syncAll } = createNotificationSync(store, services);
    let dependencies = listSyncDependencies(store.getState());

    const startupTimer = setTimeout(syncAll, STARTUP_SYNC_DELAY_MS);
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe((isActive) => {
      if (isActive) syncAll();
    });
    const unsubscribeFromStore = store.subscribe(() => {
      const previousDependencies = dependencies;
      dependencies = listSyncDependencies(store.getState());
      if (!shallowEqual(dependencies, previousDependencies)) syncChanges();
    });

    return () => {
      clearTimeout(startupTimer);
      unsubscribeFromLifecycle();
      unsubscribeFromStore();
    };
  }, [services, store]);
}
