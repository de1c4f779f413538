import { formatSignedNumber } from '../../locales/formats';
import { clampNumber } from '../../utils/numbers';
import StepperRow from '../controls/StepperRow';

/** A StepperRow for a signed integer in [-limit, limit]. */
export default function OffsetRow({ value, limit, onChange, ...rowProps }) {
  return (
    <StepperRow
      valueText={formatSignedNumber(value)}
      canDecrease={value > -limit}
      canIncrease={value < limit}
      onStep={(direction) => onChange(clampNumber(value + direction, -limit, limit))}
      {...rowProps}
    />
  );
}
