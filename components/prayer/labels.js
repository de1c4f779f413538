import { PRAYER_METHODS, TIME_NAMES } from '../../constants/prayerMethods';
import { formatList, formatSignedNumber } from '../../locales/formats';
import { translate } from '../../locales/translate';

/** Lists the non-zero entries of `minutesByName`. Returns an empty string if there are none. */
export function formatMinuteOffsets(minutesByName) {
  return formatList(
    TIME_NAMES.filter((name) => minutesByName[name]).map(
      (name) => `${translate(`prayerNames.${name}`)}\u00a0${formatSignedNumber(minutesByName[name])}`,
    ),
  );
}

/** Describes a method's Fajr and Isha rules and, on a second line, its offsets. */
export function formatMethodRules(methodId) {
  const method = PRAYER_METHODS[methodId];
  const angles = translate(
    'ishaAngle' in method ? 'calculation.angles' : 'calculation.angleAndInterval',
    method,
  );
  if (!method.offsets) return angles;
  return `${angles}\n${translate('calculation.offsets', { offsets: formatMinuteOffsets(method.offsets) })}`;
}
