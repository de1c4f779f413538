import { useSelector } from 'react-redux';
import { selectSettings } from '../redux/settingsSlice';

export function useSetting(name) {
  return useSelector((state) => selectSettings(state)[name]);
}
