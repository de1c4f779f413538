import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { translate } from '../../locales/translate';
import { locateDevice } from '../../redux/prayer/locationThunks';
import { useAnnouncement } from '../useAccessibility';

/**
 * Returns the props of a Button that stores the device's position, then calls `onLocated()` or
 * `onRefused(refusal)`. Unmounting aborts the request.
 */
export function useLocateButton({ label = translate('location.useDevice'), onLocated, onRefused }) {
  const dispatch = useDispatch();
  const [isLocating, setIsLocating] = useState(false);
  useAnnouncement(isLocating && translate('location.locating'));

  const finishRequest = useEffectEvent((action) => {
    if (action.meta.aborted) return;
    setIsLocating(false);
    if (locateDevice.fulfilled.match(action)) onLocated?.();
    else onRefused(action.payload ?? 'unavailable');
  });

  useEffect(() => {
    if (!isLocating) return undefined;
    const request = dispatch(locateDevice());
    request.then((action) => finishRequest(action));
    return () => request.abort();
  }, [dispatch, isLocating]);

  return {
    icon: 'crosshair',
    label: isLocating ? translate('location.locating') : label,
    'aria-busy': isLocating,
    onPress: () => setIsLocating(true),
  };
}
