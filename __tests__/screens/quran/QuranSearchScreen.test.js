import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { enterText, launchApp, pressButton } from '../../support/renderApp';

async function enterQuery(query) {
  const services = await launchApp({ path: '/quran/search' });
  await enterText('كلمة، أو سورة، أو رقم آية أو صفحة', query);
  return services;
}

test('a search shows and announces its number of verses', async () => {
  await enterQuery('ياايها الذين امنوا');
  expect(screen.getByTestId('quran-search-count')).toHaveTextContent('عدد الآيات: 89');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('عدد الآيات: 89');
});

test('a search without a match says what to try', async () => {
  await enterQuery('حاسوب');
  expect(screen.getByTestId('quran-search-count')).toHaveTextContent('عدد الآيات: 0');
  expect(screen.getByText('راجع الإملاء، أو جرّب كلمات أقل.')).toBeOnTheScreen();
});

test('approximate matches are labelled as such', async () => {
  await enterQuery('على كل شئ قدير');
  expect(screen.getByText(/^لا تطابق تامًا/)).toBeOnTheScreen();
});

test.each([
  ['آمنوا بالله ورسوله', /سورة النساء، الآية 136/, 4, 136],
  ['٢:٢٥٥', /سورة البقرة، الآية 255/, 2, 255],
  ['\ufeff الكَهف  ۴۵ ', /سورة الكهف، الآية 45/, 18, 45],
  ['صفحة ٥٠', /الصفحة 50/, 3, 1],
  ['سورة الملك', /سورة الملك/, 67, 1],
])('%j offers %s as a look-up', async (query, buttonName, surah, ayah) => {
  const { storage } = await enterQuery(query);
  await pressButton(buttonName);
  expect(storage.readRecord('lastRead')).toEqual({ scopeId: null, surah, ayah });
});

test.each([
  ['الكهف ١١١', 'أرقام الآيات في سورة الكهف من 1 إلى 110.'],
  ['صفحة ۶۰۵', 'أرقام الصفحات من 1 إلى 604.'],
])('%j gets a message that names the range', async (query, message) => {
  await enterQuery(query);
  expect(screen.getByText(message)).toBeOnTheScreen();
});
