import Feather from '@expo/vector-icons/Feather';
import { usePalette } from '../../hooks/useTheme';
import BeadsIcon from './BeadsIcon';

/** A decorative icon. `name` is a Feather name or "beads"; `color` is a palette role. */
export default function Icon({ name, size = 22, color = 'ink' }) {
  const palette = usePalette();
  if (name === 'beads') return <BeadsIcon size={size} color={palette[color]} />;
  return <Feather name={name} size={size} color={palette[color]} aria-hidden />;
}
