// Checks what a release contains, without a native build: the permissions in the native config,
// the linked native modules, and the source files in the iOS, Android and Wear OS bundles.
import assert from 'node:assert/strict';
import path from 'node:path';

import difference from 'lodash/difference.js';

import { checkNativeConfig } from './bundles/checkNativeConfig.js';
import { exportBundle, listLinkedPackageNames } from './bundles/expoCli.js';

const phoneDirectory = path.join(import.meta.dirname, '..');
const watchDirectory = path.join(phoneDirectory, 'watch');

const BUNDLES = [
  {
    name: 'Wear OS',
    projectDirectory: watchDirectory,
    platform: 'android',
    entryPath: 'watch/index.js',
  },
  { name: 'iOS', projectDirectory: phoneDirectory, platform: 'ios', entryPath: 'index.js' },
  { name: 'Android', projectDirectory: phoneDirectory, platform: 'android', entryPath: 'index.js' },
];

const DEVELOPMENT_PATH_PATTERNS = [
  /^(benchmarks|dev|scripts|tests)\//,
  /\.test\.js$/,
  /node_modules\/(expo-dev-[a-z]+|react-native-web)\//,
];

function isDevelopmentPath(sourcePath) {
  return DEVELOPMENT_PATH_PATTERNS.some((pattern) => pattern.test(sourcePath));
}

await checkNativeConfig({ phoneDirectory, watchDirectory });
console.log('Native config: permissions and background modes are as expected');

const releasePackageNames = listLinkedPackageNames(phoneDirectory);
const devPackageNames = listLinkedPackageNames(path.join(phoneDirectory, 'dev'));
assert.ok(!releasePackageNames.includes('expo-dev-client'), 'The release links expo-dev-client');
assert.deepEqual(difference(releasePackageNames, devPackageNames), []);
console.log('Native modules: a development build links all that the release does');

for (const { name, projectDirectory, platform, entryPath } of BUNDLES) {
  const sourcePaths = exportBundle(projectDirectory, platform);
  // If the paths had another base directory, the patterns would match nothing and always pass.
  assert.ok(sourcePaths.includes(entryPath), `The ${name} source map does not list ${entryPath}`);
  assert.deepEqual(sourcePaths.filter(isDevelopmentPath), []);
  console.log(`${name} bundle: ${sourcePaths.length} source files, none from dev/ or tests/`);
}
