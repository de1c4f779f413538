import { PRAYER_ALERT_KINDS } from '../../constants/alerts';
import { formatList, formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { MINUTE_MS } from '../../utils/dates';

/** The body states the prayer's time, so it stays correct if the alert is delivered or read late. */
function formatPrayerBody(event, location) {
  const time = formatZonedTime(event.timestamp, location.tz);
  return formatList([
    translate(`notifications.prayerTime.${location.source}`, { time, city: location.name }),
    event.isEstimate && translate('home.estimate'),
  ]);
}

/** Turns an alert of utils/alerts/plan into the form that alertScheduler takes. */
export function addAlertContent({ event, ...alert }, location) {
  const key = `notifications.${alert.kind}`;
  if (!PRAYER_ALERT_KINDS.includes(alert.kind)) {
    return { ...alert, title: translate(`${key}.title`), body: translate(`${key}.body`) };
  }

  const prayer = translate(`prayerNames.${event.name}`);
  const title = translate(`${key}.title`, { prayer, count: (event.timestamp - alert.timestamp) / MINUTE_MS });
  return { ...alert, title, body: formatPrayerBody(event, location) };
}
