import ControlGroup from './ControlGroup';

const TURN_STEPS_DEGREES = [45, 10, 1];

export default function CompassControls({ compass }) {
  const turnActions = TURN_STEPS_DEGREES.flatMap((degrees) => [
    [`Left ${degrees}°`, () => compass.turnPhone(-degrees)],
    [`Right ${degrees}°`, () => compass.turnPhone(degrees)],
  ]);
  const actions = {
    ...Object.fromEntries(turnActions),
    'Face north': () => compass.setHeading(0),
    'Low accuracy': () => compass.updateSample({ isAccurate: false }),
    'High accuracy': () => compass.updateSample({ isAccurate: true }),
    'No sensor': () => compass.setAvailable(false),
    'Restore sensor': () => compass.setAvailable(true),
  };
  return <ControlGroup title="Compass" actions={actions} />;
}
