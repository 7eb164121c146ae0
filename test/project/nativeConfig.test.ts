import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'termlark-prebuild-'));
const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readManifest = (sourceSet) => readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

function listPermissions(sourceSet, { isRemoved }) {
  return readManifest(sourceSet)
    .match(/<uses-permission[^>]+>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  const prebuildArguments = ['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'];
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...prebuildArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('the release manifest asks only for exact alarms and vibration', () => {
    const removedInRelease = listPermissions('release', { isRemoved: true });
    const permissions = listPermissions('main', { isRemoved: false }).filter(
      (name) => !removedInRelease.includes(name),
    );
    expect(permissions.sort()).toEqual(['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM', 'VIBRATE']);
  });

  test('debug builds keep INTERNET, to reach Metro', () => {
    expect(listPermissions('main', { isRemoved: false })).toContain('INTERNET');
  });

  test('libraries cannot add the camera or the microphone', () => {
    expect(listPermissions('main', { isRemoved: true })).toEqual(
      expect.arrayContaining(['CAMERA', 'RECORD_AUDIO']),
    );
  });

  test('SCHEDULE_EXACT_ALARM stops at API 32', () => {
    expect(readManifest('main')).toContain('SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"');
  });

  test('cloud backup is off', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test('the storage limit is raised', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  });
});

describe('iOS', () => {
  test('there is no push entitlement', () => {
    expect(readGeneratedFile('ios/Termlark/Termlark.entitlements')).not.toContain('aps-environment');
  });

  test('the only usage description is for photos', () => {
    expect(readGeneratedFile('ios/Termlark/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    const manifest = readGeneratedFile('ios/Termlark/PrivacyInfo.xcprivacy');
    expect(manifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});
