// Exports the iOS and Android release bundles and checks that they hold nothing from dev/ or test/.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportBundles } from './expo.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';
import { runScript } from './SetupError.mjs';
import { TEST_ADMIN } from './testAdmin.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.js$/;
// Expo ships Hermes's compiler for Linux on x64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));

async function checkBundle(platform, bundleFile) {
  const bundle = await readFile(bundleFile);
  const { sources } = await readJson(`${bundleFile}.map`);
  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle includes ${developmentSources.join(', ')}.`,
  );
  assert.ok(!bundle.includes(TEST_ADMIN.password), `The ${platform} bundle includes the test password.`);
  console.log(`${platform}: ${sources.length} modules, ${bundle.length} bytes, none from dev/ or test/`);
}

await runScript(async () => {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, '--source-maps', ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'])];
  await exportBundles(ROOT_DIRECTORY, OUTPUT_DIRECTORY, flags, {
    EXPO_PUBLIC_API_URL: 'https://ascent.example',
  });
  const { fileMetadata } = await readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  }
});
