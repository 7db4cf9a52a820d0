import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

test('iOS asks only for the camera, the microphone and photos', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual(IOS_PERMISSIONS);
});

test.each(['kk', 'zh', 'ru'])('iOS explains each permission in %s', (locale) => {
  const messages = jest.requireActual(`../${config.locales[locale]}`).ios;
  expect(Object.keys(messages)).toEqual(expect.arrayContaining(IOS_PERMISSIONS));
});

test('iOS has no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android 10 and later asks only for the camera and the microphone, besides what needs no consent', () => {
  const permissions = (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove' && $['android:maxSdkVersion'] !== '28')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's storage limit is raised", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});
