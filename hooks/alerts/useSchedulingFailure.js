import { useDispatch, useSelector } from 'react-redux';
import { schedulingRetried, selectIsSchedulingFailing } from '../../redux/sessionSlice';

export function useSchedulingFailure() {
  const dispatch = useDispatch();
  return {
    isFailing: useSelector(selectIsSchedulingFailing),
    retryScheduling: () => dispatch(schedulingRetried()),
  };
}
