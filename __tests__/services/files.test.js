import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '../../services/files';

// expo-file-system runs on the in-memory native mock that it ships.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

test('a shared file reads back through the picker with its latest content', async () => {
  await files.exportFile('aasal.json', '"old"');
  await files.exportFile('aasal.json', '"آصال"');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/json');

  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  const file = await files.pickFile();
  expect([file.size, await file.readText()]).toEqual([10, '"آصال"']);
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});
