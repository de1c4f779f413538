import { CAIRO_POSITION } from '../standIns/locationProvider';
import ControlGroup from './ControlGroup';

export default function LocationControls({ locationProvider }) {
  const actions = {
    'Fix in Cairo': () => locationProvider.setResult(CAIRO_POSITION),
    'Fix in New York': () => locationProvider.setResult({ lat: 40.71, lon: -74.01 }),
    'Deny location': () => locationProvider.setResult({ refusal: 'denied' }),
    'Location off': () => locationProvider.setResult({ refusal: 'unavailable' }),
    'Time out': () => locationProvider.setResult({ refusal: 'timeout' }),
  };
  return <ControlGroup title="Next location request" actions={actions} />;
}
