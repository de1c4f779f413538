import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every pushed screen and shows the tab `name`. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback((name) => navigation.popTo('Tabs', { screen: name }), [navigation]);
}
