import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

function runNpx(projectDirectory, args) {
  return execFileSync('npx', args, {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the Android manifest, Info.plist and entitlements that the config plugins produce. */
export function introspectNativeConfig(projectDirectory) {
  const output = runNpx(projectDirectory, ['expo', 'config', '--type', 'introspect', '--json']);
  return JSON.parse(output)._internal.modResults;
}

/** Returns the names of the Expo packages whose native code an Android build contains. */
export function listLinkedPackageNames(projectDirectory) {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  return JSON.parse(runNpx(projectDirectory, args)).modules.map(({ packageName }) => packageName);
}

/** Exports a release bundle to dist/ and returns its source files, relative to the repository. */
export function exportBundle(projectDirectory, platform) {
  const outputDirectory = path.join(projectDirectory, 'dist', platform);
  // React Native ships no Hermes compiler for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  runNpx(projectDirectory, [
    'expo',
    'export',
    '--source-maps',
    ...['--platform', platform],
    ...['--output-dir', outputDirectory],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);

  const sourceMapPath = readdirSync(outputDirectory, { recursive: true }).find((filePath) =>
    filePath.endsWith('.map'),
  );
  const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, sourceMapPath), 'utf8'));
  return sources.map((source) => source.replace(/^\//, ''));
}
