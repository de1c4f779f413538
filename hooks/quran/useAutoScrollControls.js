import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { settingsChanged } from '../../redux/settingsSlice';
import { clampNumber } from '../../utils/numbers';
import { SCROLL_SPEED } from '../../utils/quran/pacing';
import { useSetting } from '../useSetting';
import { useOnLeave } from './useOnLeave';

export function useAutoScrollControls() {
  const dispatch = useDispatch();
  const speed = useSetting('autoScrollSpeed');
  const [isActive, setIsActive] = useState(false);
  const pauseScroll = useCallback(() => setIsActive(false), []);
  useOnLeave(pauseScroll);

  return useMemo(() => {
    function stepSpeed(direction) {
      const autoScrollSpeed = clampNumber(speed + direction, SCROLL_SPEED.min, SCROLL_SPEED.max);
      dispatch(settingsChanged({ autoScrollSpeed }));
    }
    return { isActive, speed, stepSpeed, pauseScroll, toggleScroll: () => setIsActive(!isActive) };
  }, [dispatch, isActive, speed, pauseScroll]);
}
