import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const JSON_MIME_TYPE = 'application/json';

function downloadFile(name, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: JSON_MIME_TYPE }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function shareFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

export const files = {
  /** Hands a JSON file to the share sheet, or downloads it in a browser. */
  async exportFile(name, text) {
    if (Platform.OS === 'web') downloadFile(name, text);
    else await shareFile(name, text);
  },

  /** Resolves to `{ size, readText() }`, or to null if the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({
      // Android providers often report a JSON file as application/octet-stream.
      type: '*/*',
      base64: false,
      // Android would copy a file of any size on the main thread. File reads its content URI directly.
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    if (canceled) return null;

    const file = Platform.OS === 'web' ? assets[0].file : new File(assets[0].uri);
    return { size: file.size, readText: () => file.text() };
  },
};
