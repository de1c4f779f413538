import { useEffect } from 'react';
import { useOpenTab } from '../../hooks/useOpenTab';

/** Rendered by a screen whose link parameter names content that does not exist. */
export default function RedirectHome() {
  const openTab = useOpenTab();
  useEffect(() => openTab('Home'), [openTab]);
  return null;
}
