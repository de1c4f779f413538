import { addDays, getZonedDate } from '../../utils/dates';
import { createHistory, createReturningUser, toStorageEntries } from '../seeds';
import ControlGroup from './ControlGroup';

export default function SeedControls({ services: { clock, storage }, onRestart }) {
  async function loadSeed(records) {
    await storage.clear();
    await storage.multiSet(toStorageEntries(records));
    onRestart();
  }

  function loadHistory(dayCount, gapDays = 0) {
    const today = getZonedDate(clock.now(), clock);
    return loadSeed(createReturningUser(createHistory(addDays(today, -gapDays), dayCount)));
  }

  const actions = {
    Restart: onRestart,
    'First launch': () => loadSeed({}),
    'Returning user': () => loadSeed(createReturningUser()),
    '6-day streak': () => loadHistory(6),
    'Broken streak': () => loadHistory(12, 2),
    'Ten years': () => loadHistory(3653),
  };
  return <ControlGroup title="State" actions={actions} />;
}
