import { getStateForPath } from '../../navigation/linking';

function listRouteNames(path) {
  const [tabs, ...screens] = getStateForPath(path).routes;
  return [tabs.state.routes[0], ...screens].map(({ name }) => name);
}

test.each([
  ['/', ['Home']],
  ['/counter', ['Counter']],
  ['/adhkar/evening', ['Adhkar', 'AdhkarSet']],
  ['/adhkar/supplication', ['Adhkar', 'SupplicationGroups']],
  ['/adhkar/search', ['Adhkar', 'AdhkarSearch']],
  ['/sequences', ['Counter', 'Sequences']],
  ['/quran/18/45', ['Quran', 'QuranLookup']],
  ['/qibla', ['Prayer', 'Qibla']],
  ['/backup', ['Home', 'Backup']],
])('%s opens %j', (path, expectedNames) => {
  expect(listRouteNames(path)).toEqual(expectedNames);
});

test.each([
  '/nowhere',
  '/adhkar/noon',
  '/adhkar/constructor',
  '/adhkar/%E0%A4%A',
  '/quran/115/1',
  '/quran/1/8',
  '/quran/x/y',
])('%s leads Home', (path) => {
  expect(listRouteNames(path)).toEqual(['Home']);
});
