import { useLocateButton } from '../../hooks/prayer/useLocateButton';
import Button from '../controls/Button';

export default function LocateButton({ label, onLocated, onRefused, ...buttonProps }) {
  return <Button {...useLocateButton({ label, onLocated, onRefused })} {...buttonProps} />;
}
