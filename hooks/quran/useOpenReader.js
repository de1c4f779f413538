import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the reader on `{ scopeId }`, or else looks up `{ surah, ayah }`. */
export function useOpenReader() {
  const navigation = useNavigation();
  return useCallback(
    ({ scopeId, surah, ayah }) =>
      scopeId
        ? navigation.navigate('QuranScope', { scopeId })
        : navigation.navigate('QuranLookup', { surah, ayah }),
    [navigation],
  );
}
