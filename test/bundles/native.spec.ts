import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { runExpo } from '@ronde/production/expo.ts';

const HERMES_MAGIC = 'c61fbc03c103191f';

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is Hermes bytecode, with the real devices and no stand-in`, async () => {
    test.setTimeout(600_000);
    const folder = test.info().outputPath();
    await runExpo('apps/mobile', [
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      folder,
    ]);

    const files = await readdir(folder, { recursive: true });
    const bundle = join(
      folder,
      files.find((name) => name.endsWith('.hbc')),
    );
    expect((await readFile(bundle)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);

    const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
    const own = sources.filter((source) => !source.includes('node_modules'));
    expect(own).toEqual(
      expect.arrayContaining(
        ['nfc', 'storage', 'secrets'].map((name) => `/apps/mobile/src/adapters/${name}.ts`),
      ),
    );
    expect(
      own.filter((source) => /^\/(dev|test|apps\/server)\/|\.(web|test)\.tsx?$/.test(source)),
    ).toEqual([]);
    const holds = (library) => sources.some((source) => source.includes(`/${library}/`));
    expect(holds('expo-location')).toBe(platform === 'ios');
    expect(holds('react-native-background-actions')).toBe(platform === 'android');
  });
}
