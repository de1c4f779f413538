import * as fc from 'fast-check';
import { createHistory, createReturningUser, toStorageEntries } from '../../dev/seeds';
import { parseRecord } from '../../redux/records';
import { FULL_RECORDS } from '../support/fullRecords';
import { TODAY } from '../support/testServices';

const recordName = fc.constantFrom(...Object.keys(FULL_RECORDS));

test('an invalid field takes its default and the other fields are kept', () => {
  const settings = parseRecord('settings', {
    theme: 'night',
    fontScale: 9,
    morningReminder: { on: false, time: '25:00' },
  });
  expect(settings).toMatchObject({
    theme: 'night',
    fontScale: 1,
    morningReminder: { on: false, time: '05:30' },
  });
});

test('an invalid list item is dropped and the other items are kept', () => {
  const dhikr = { id: 'a', text: 'رب اغفر لي', repeat: 3 };
  expect(parseRecord('customAdhkar', [null, dhikr, { id: 'b', text: 7 }, dhikr])).toEqual([dhikr]);
});

test.each([{ lat: 91 }, { lon: '31' }, { tz: 'Mars/Olympus' }, { tz: 'constructor' }])(
  'a location with %j is no location',
  (changes) => {
    expect(parseRecord('location', { ...FULL_RECORDS.location, ...changes })).toBeNull();
  },
);

test('any JSON value parses to a record that parses to itself', () => {
  fc.assert(
    fc.property(recordName, fc.jsonValue(), (name, value) => {
      const record = parseRecord(name, value);
      expect(parseRecord(name, record)).toEqual(record);
    }),
    { numRuns: 1000 },
  );
});

test('a record with any one field replaced parses to a record that parses to itself', () => {
  fc.assert(
    fc.property(recordName, fc.nat(), fc.jsonValue(), (name, keyIndex, value) => {
      const damagedRecord = JSON.parse(JSON.stringify(FULL_RECORDS[name]));
      const keys = Object.keys(damagedRecord);
      damagedRecord[keys[keyIndex % keys.length]] = value;

      const record = parseRecord(name, damagedRecord);
      expect(parseRecord(name, record)).toEqual(record);
    }),
    { numRuns: 2000 },
  );
});

test('ten years of daily use take under 2 MB', () => {
  const entries = toStorageEntries(createReturningUser({ ...FULL_RECORDS, ...createHistory(TODAY, 3653) }));
  expect(Buffer.byteLength(entries.flat().join(''), 'utf16le')).toBeLessThan(2e6);
});
