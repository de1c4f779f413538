import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const sharing = {
  /** Resolves to whether the clipboard accepted `text`. */
  copyText: (text) => setStringAsync(text).catch(() => false),

  /** Resolves to false if there is no share sheet. Dismissing the sheet is not a failure. */
  async shareText(text) {
    try {
      await Share.share({ message: text });
      return true;
    } catch (error) {
      return error.name === 'AbortError';
    }
  },
};
