import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { runExpo } from '@ronde/production/expo.ts';

const HERMES_MAGIC = 'c61fbc03c103191f';
const PLATFORMS = ['android', 'ios'];

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

async function checkBundle(bundle, platform) {
  expect((await readFile(bundle)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);

  const { sources } = await readJson(`${bundle}.map`);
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
}

test('each phone’s bundle is Hermes bytecode, with the real devices and no stand-in', async () => {
  test.setTimeout(1_200_000);
  const folder = test.info().outputPath();
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo('apps/mobile', ['export', ...platforms, '--source-maps', '--output-dir', folder]);

  const { fileMetadata } = await readJson(join(folder, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const bundle = join(folder, fileMetadata[platform].bundle);
    await test.step(platform, () => checkBundle(bundle, platform));
  }
});
