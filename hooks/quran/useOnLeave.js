import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Calls the stable `onLeave` when the screen is covered or closed, or the app leaves the foreground. */
export function useOnLeave(onLeave) {
  const navigation = useNavigation();
  const { appLifecycle } = useServices();

  useEffect(() => navigation.addListener('blur', onLeave), [navigation, onLeave]);
  // On a removal `blur` comes too late: the next screen has by then read the stored position.
  useEffect(() => navigation.addListener('beforeRemove', onLeave), [navigation, onLeave]);
  useEffect(() => appLifecycle.subscribe((isActive) => !isActive && onLeave()), [appLifecycle, onLeave]);
  useEffect(() => () => onLeave(), [onLeave]);
}
