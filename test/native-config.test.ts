import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { packages } from '@/package-lock.json';

const PROJECT_DIRECTORY = join(__dirname, '..');
const temporaryDirectories: string[] = [];

/** Runs `expo prebuild` offline in a temporary copy of the configuration, and returns a file reader. */
function runPrebuild(appVariant: string) {
  const directory = mkdtempSync(join(tmpdir(), 'munafuda-prebuild-'));
  temporaryDirectories.push(directory);
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, APP_VARIANT: appVariant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return (path: string) => readFileSync(join(directory, path), 'utf8');
}

/** Returns the main Android manifest of every installed package that has one. */
function readLibraryManifests() {
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) =>
      ['android', 'ReactAndroid'].map((name) =>
        join(PROJECT_DIRECTORY, packagePath, name, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

/** Applies the manifest merger's rule: the union of all requests, less those marked for removal. */
function listMergedPermissions(appManifest: string) {
  const elements = [appManifest, ...readLibraryManifests()].join('').match(/<uses-permission[^>]*>/g);
  const getName = (element: string) => element.match(/android:name="([^"]+)"/)[1];
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name));
}

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

describe('a release build', () => {
  let readOutputFile: (path: string) => string;
  beforeAll(() => {
    readOutputFile = runPrebuild('');
  });

  test('requests only the VIBRATE permission on Android', () => {
    expect(listMergedPermissions(readOutputFile(APP_MANIFEST_PATH))).toEqual(['android.permission.VIBRATE']);
  });

  test('disables Android backup', () => {
    expect(readOutputFile(APP_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('requests no permission on iOS', () => {
    expect(readOutputFile('ios/Munafuda/Info.plist')).not.toContain('UsageDescription');
  });
});

test('a development build requests INTERNET, which it needs to reach Metro', () => {
  const readOutputFile = runPrebuild('development');

  expect(listMergedPermissions(readOutputFile(APP_MANIFEST_PATH))).toContain('android.permission.INTERNET');
});
