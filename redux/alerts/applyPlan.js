import { shallowEqual } from 'react-redux';
import { REMINDER_KINDS } from '../../constants/alerts';
import { MINUTE_MS } from '../../utils/dates';

/** Android can deliver an inexact alarm up to an hour late. Cancelling it meanwhile would lose the alert. */
const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;

const isAwaitingDelivery = ({ timestamp }, now) =>
  timestamp <= now && now - timestamp < MAX_DELIVERY_DELAY_MS;

function listChangedEntries(entries, appliedEntries) {
  return entries.filter((entry) => !appliedEntries.some((applied) => shallowEqual(entry, applied)));
}

/** Like Promise.all, but rejects only after every promise has settled. */
async function settleAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

async function scheduleAlert(alert, { alertScheduler, clock }) {
  try {
    await alertScheduler.schedule(alert);
  } catch (error) {
    // iOS rejects an alert that became due after it was planned; its earlier entry has fired.
    const hasBecomeDue = alert.timestamp <= clock.now();
    if (!hasBecomeDue) throw error;
  }
}

/** Makes the pending notifications equal to `plan`. Entries that are also in `appliedPlan` are not written again. */
export async function applyPlan(plan, appliedPlan, services) {
  const { alertScheduler, clock, reminderScheduler } = services;
  const plannedIds = new Set(plan.alerts.map(({ id }) => id));
  const obsoleteAlerts = (await alertScheduler.listPending()).filter(
    (alert) => !plannedIds.has(alert.id) && !isAwaitingDelivery(alert, clock.now()),
  );
  const obsoleteKinds = REMINDER_KINDS.filter(
    (kind) => !plan.reminders.some((reminder) => reminder.kind === kind),
  );

  // Cancelling first keeps the count within iOS's limit, and a set never has both of its reminders.
  await settleAll([
    ...obsoleteKinds.map((kind) => reminderScheduler.cancel(kind)),
    ...obsoleteAlerts.map(({ id }) => alertScheduler.cancel(id)),
  ]);
  await settleAll([
    ...listChangedEntries(plan.reminders, appliedPlan.reminders).map(({ kind, time }) =>
      reminderScheduler.schedule(kind, time),
    ),
    ...listChangedEntries(plan.alerts, appliedPlan.alerts).map((alert) => scheduleAlert(alert, services)),
  ]);
}
