import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { allAdhkarResource } from '../../constants/adhkarContent';
import { selectAllowedEntries } from '../../redux/adhkar/adhkarSelectors';
import { selectCustomEntries } from '../../redux/adhkar/customAdhkarSlice';
import { useResource } from '../useResource';

/** Returns every entry that the settings allow, the user's own included, or undefined while loading. */
export function useAllEntries() {
  const bundledEntries = useResource(allAdhkarResource);
  const allowedEntries = useSelector(
    (state) => bundledEntries && selectAllowedEntries(state, bundledEntries),
  );
  const customEntries = useSelector(selectCustomEntries);
  return useMemo(
    () => allowedEntries && [...allowedEntries, ...customEntries],
    [allowedEntries, customEntries],
  );
}
