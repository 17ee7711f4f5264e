import { createNfc } from '@ronde/mobile/src/adapters/nfc.web';
import { afterEach, expect, it, vi } from 'vitest';

function openIn({ hasWebNfc = true, refusal = null } = {}) {
  const browser = { statuses: [], tags: [], reader: null };
  class NDEFReader {
    async scan() {
      if (refusal) throw new DOMException('', refusal);
      browser.reader = this;
    }
  }
  vi.stubGlobal('document', new EventTarget());
  vi.stubGlobal('NDEFReader', hasWebNfc ? NDEFReader : undefined);
  const nfc = createNfc();
  nfc.watchStatus((status) => browser.statuses.push(status));
  const request = {
    prompt: '',
    onTag: (uid) => browser.tags.push(uid),
    signal: new AbortController().signal,
  };
  return { browser, session: nfc.listen(request) };
}

afterEach(() => vi.unstubAllGlobals());

it('passes on serial numbers, and takes an empty one for a failed read', () => {
  const { reader, tags } = openIn().browser;
  reader.onreading({ serialNumber: '04:a1:b2:c3:d4:e5:80' });
  reader.onreading({ serialNumber: '' });
  reader.onreadingerror();
  expect(tags).toEqual(['04:a1:b2:c3:d4:e5:80', null, null]);
});

it.each([
  [{ hasWebNfc: false }, 'missing'],
  [{ refusal: 'NotSupportedError' }, 'missing'],
  [{ refusal: 'NotReadableError' }, 'off'],
  [{ refusal: 'NotAllowedError' }, 'ready'],
])('ends the session for %o, with NFC %s', async (options, status) => {
  const { browser, session } = openIn(options);
  await session;
  expect(browser.statuses.at(-1)).toBe(status);
});
