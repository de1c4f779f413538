import { STACK_ROUTES, TAB_ROUTES } from '../../navigation/routes';

const SAMPLE_PARAMS = {
  category: 'morning',
  groupId: 'travel',
  chapterId: 'leaving-home',
  scopeId: 'kahf',
  surah: 2,
  ayah: 255,
};

/** A link to every route. */
export const SCREEN_PATHS = Object.values({ ...TAB_ROUTES, ...STACK_ROUTES }).map(
  ({ path }) => `/${path.replace(/:(\w+)/g, (placeholder, name) => SAMPLE_PARAMS[name])}`,
);
