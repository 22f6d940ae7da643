// Exports the iOS and Android release bundles and checks that they hold nothing from dev/ or test/.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportReleaseBundles } from './expo.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';
import { runScript } from './SetupError.mjs';
import { TEST_ADMIN } from './testAdmin.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.js$/;

async function checkBundle(platform, bundleFile) {
  const bundle = await readFile(bundleFile);
  const { sources } = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8'));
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
  for (const [platform, { bundle }] of Object.entries(await exportReleaseBundles(OUTPUT_DIRECTORY))) {
    await checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
  }
});
