import { CAIRO, createConfig } from '../../support/prayer';

const COUNTRIES_BY_METHOD = {
  umm_al_qura: ['SA'],
  egyptian: ['EG', 'LB'],
  karachi: ['PK', 'IN', 'BD', 'AF', 'PS', 'LY'],
  isna: ['US', 'CA'],
  uae: ['AE'],
  qatar: ['QA'],
  kuwait: ['KW'],
  morocco: ['MA'],
  turkey: ['TR'],
  singapore: ['SG'],
  malaysia: ['MY'],
  indonesia: ['ID'],
  jordan: ['JO'],
  algeria: ['DZ'],
  tunisia: ['TN'],
  oman: ['OM'],
  mwl: ['FR', 'IQ', 'YE'],
};

test.each(Object.entries(COUNTRIES_BY_METHOD))('the automatic method is %s in %j', (method, countries) => {
  for (const country of countries) expect(createConfig({ ...CAIRO, country }).method).toBe(method);
});

test.each([
  ['hanafi', ['PK', 'IN', 'BD', 'AF']],
  ['standard', ['PS', 'LY', 'TR', 'SA', 'GB']],
])('the automatic Asr rule is %s in %j', (asr, countries) => {
  for (const country of countries) expect(createConfig({ ...CAIRO, country }).asr).toBe(asr);
});

test.each([
  ['Asia/Riyadh', 'umm_al_qura'],
  ['Asia/Kuwait', 'kuwait'],
  ['Europe/Paris', 'mwl'],
])('a location in %s without a country uses %s', (tz, method) => {
  expect(createConfig({ ...CAIRO, tz, country: null }).method).toBe(method);
});

test("a chosen method and Asr rule override the country's", () => {
  const settings = { method: 'isna', asr: 'standard' };
  expect(createConfig({ ...CAIRO, country: 'PK' }, settings)).toMatchObject(settings);
});
