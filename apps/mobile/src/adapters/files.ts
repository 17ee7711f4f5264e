import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../ports/files';

export function createFiles(): Files {
  return {
    async pick() {
      // Any type, since Android's providers disagree on a CSV's and would grey good files out.
      const asset = (await getDocumentAsync()).assets?.[0];
      // Expo's fetch takes this File as a form's part, but not React Native's `{ uri }`.
      return asset ? { name: asset.name, content: new File(asset.uri) } : null;
    },
    async save({ name, type, bytes }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
    },
  };
}
