import LoadingState from '../components/layout/LoadingState';
import { DAILY_CATEGORIES } from '../constants/adhkarCategories';
import { categoryResources } from '../constants/adhkarContent';
import { readingFontResource } from '../constants/fonts';
import { createResource } from '../constants/resource';
import { useResource } from '../hooks/useResource';

// One import() for all screens: Metro moves whatever two async chunks share into a chunk that loads at start-up.
const screenLoadersResource = createResource(async () => {
  const [screenLoaders] = await Promise.all([import('../screens/screenLoaders'), readingFontResource.load()]);
  return screenLoaders;
});

/** React.lazy is not used, because Suspense holds a fallback on screen for at least 300 ms. */
export function createDeferredScreen(name) {
  return function DeferredScreen(props) {
    const screenLoaders = useResource(screenLoadersResource);
    if (!screenLoaders) return <LoadingState />;

    const screenModule = screenLoaders.SCREEN_LOADERS[name]();
    return <screenModule.default {...props} />;
  };
}

/** Prepares the daily sets, the most likely destination from Home. */
export async function preloadDailySets() {
  const [screenLoaders] = await Promise.all([
    screenLoadersResource.load(),
    ...DAILY_CATEGORIES.map((category) => categoryResources[category].load()),
  ]);
  screenLoaders.preloadReaderCode();
}
