import { MINUTE } from '@ronde/rules';
import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../ports/files';

export function createFiles(): Files {
  return {
    async pick() {
      const { assets } = await getDocumentAsync({
        type: ['.csv', '.tsv', '.txt', '.xlsx'],
        base64: false,
      });
      const file = assets?.[0]?.file;
      // A copy, because a browser refuses to read the original again once it has changed on disk.
      return file ? { name: file.name, content: new Blob([await file.arrayBuffer()]) } : null;
    },
    save({ name, type, bytes }) {
      const href = URL.createObjectURL(new Blob([bytes], { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), MINUTE);
      return Promise.resolve();
    },
  };
}
