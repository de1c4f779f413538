import Feather from '@expo/vector-icons/Feather';
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { loadAsync } from 'expo-font';
import { createResource } from './resource';

export const FONTS = { regular: 'CairoRegular', bold: 'CairoBold', reading: 'ScheherazadeNew' };

export function loadInterfaceFonts() {
  return loadAsync({ [FONTS.regular]: Cairo_400Regular, [FONTS.bold]: Cairo_700Bold, ...Feather.font });
}

/** Home does not use the reading font, so it loads after start-up. */
export const readingFontResource = createResource(async () => {
  await loadAsync({ [FONTS.reading]: ScheherazadeNew_400Regular });
  return FONTS.reading;
});
