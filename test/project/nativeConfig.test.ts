import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'termlark-prebuild-'));
const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readManifest = (sourceSet) => readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

function listPermissions(sourceSet, { isRemoved }) {
  return readManifest(sourceSet)
    .match(/<uses-permission[^>]+>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]);
}

function runExpoCommand(commandArguments, environment = {}) {
  return execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', TERMLARK_STORE_BUILD: '', ...environment },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpoCommand(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('the app offers to open calendar files', () => {
    const filters = readManifest('main').match(/<intent-filter[^]*?<\/intent-filter>/g);
    const calendarFilter = filters.find((filter) => filter.includes('android:mimeType="text/calendar"'));
    expect(calendarFilter).toMatch(/action\.VIEW"[^]*android:scheme="content"[^]*category\.DEFAULT"/);
  });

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

  test('the database holds the largest backup twice, as a restore needs', () => {
    const [, megabytes] = /AsyncStorage_db_size_in_MB=(\d+)/.exec(
      readGeneratedFile('android/gradle.properties'),
    );
    expect(Number(megabytes)).toBeGreaterThan(2 * MAX_BACKUP_MEGABYTES);
  });
});

describe('Android backup rules', () => {
  const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
  const readRules = (name) =>
    XML.readXMLAsync({ path: path.join(projectDirectory, `android/app/src/main/res/${name}.xml`) });
  const listDomains = (rules) => rules.map((rule) => rule.$.domain);

  test.each([
    'android:allowBackup="true"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:fullBackupContent="@xml/backup_rules"',
  ])('the manifest has %s', (attribute) => {
    expect(readManifest('main')).toContain(attribute);
  });

  test('Android 12 and later exclude everything from the cloud', async () => {
    const [cloudBackup] = (await readRules('xml/data_extraction_rules'))['data-extraction-rules'][
      'cloud-backup'
    ];
    expect(listDomains(cloudBackup.exclude)).toEqual(expect.arrayContaining(STORAGE_DOMAINS));
  });

  test('Android 12 and later transfer the store and the files', async () => {
    const [transfer] = (await readRules('xml/data_extraction_rules'))['data-extraction-rules'][
      'device-transfer'
    ];
    expect(listDomains(transfer.include)).toEqual(['database', 'file']);
  });

  test('Android 9 to 11 include data only in a transfer', async () => {
    const { include } = (await readRules('xml-v28/backup_rules'))['full-backup-content'];
    expect(include.map((rule) => rule.$)).toEqual([
      { domain: 'database', path: '.', requireFlags: 'deviceToDeviceTransfer' },
      { domain: 'file', path: '.', requireFlags: 'deviceToDeviceTransfer' },
    ]);
  });

  test('no transfer includes the installation id', async () => {
    const extractionRules = (await readRules('xml/data_extraction_rules'))['data-extraction-rules'];
    const backupRules = (await readRules('xml-v28/backup_rules'))['full-backup-content'];
    for (const { exclude } of [extractionRules['device-transfer'][0], backupRules])
      expect(exclude.map((rule) => rule.$)).toEqual([{ domain: 'file', path: 'installation-id' }]);
  });

  test('Android 8 and earlier exclude everything', async () => {
    const { exclude } = (await readRules('xml/backup_rules'))['full-backup-content'];
    expect(listDomains(exclude)).toEqual(expect.arrayContaining(STORAGE_DOMAINS));
  });
});

describe('iOS', () => {
  test('the app offers to open calendar files', () => {
    expect(readGeneratedFile('ios/Termlark/Info.plist')).toMatch(
      /LSItemContentTypes<\/key>\s*<array>\s*<string>com\.apple\.ical\.ics</,
    );
  });

  test('an opened file arrives as a copy', () => {
    expect(readGeneratedFile('ios/Termlark/Info.plist')).toMatch(
      /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/,
    );
  });

  const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';

  test('the scene manifest names Expo’s scene delegate', () => {
    expect(readGeneratedFile('ios/Termlark/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
    );
  });

  test('the app delegate leaves the window to the scene delegate', () => {
    expect(readGeneratedFile('ios/Termlark/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test('a local build has no entitlement, so a free team can sign it', () => {
    expect(readGeneratedFile('ios/Termlark/Termlark.entitlements')).not.toContain('<key>');
  });

  test('a store build has the time-sensitive entitlement', () => {
    const output = runExpoCommand(['config', '--type', 'introspect', '--json'], {
      TERMLARK_STORE_BUILD: '1',
    });
    expect(JSON.parse(output).ios.entitlements).toEqual({ [TIME_SENSITIVE_ENTITLEMENT]: true });
  });

  test('an iPad can rotate', () => {
    expect(readGeneratedFile('ios/Termlark/Info.plist')).toMatch(
      /UISupportedInterfaceOrientations~ipad.*UIInterfaceOrientationLandscapeLeft/s,
    );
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
