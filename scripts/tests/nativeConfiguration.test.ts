import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import arabicLocale from '../../mobile/locales/ar.json';
import { OFFLINE_ENVIRONMENT } from '../expoCli';

function introspectReleaseConfig(proxyUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: resolve(__dirname, '../../mobile'),
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: proxyUrl,
      },
      stdio: 'pipe',
    },
  );
  const { ios, android } = JSON.parse(output.toString())._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
  };
}

let config;

beforeAll(() => {
  config = introspectReleaseConfig('https://proxy.invalid');
});

test('Android requests only the permissions that the app uses', () => {
  const permissions = config.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());

  expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'RECORD_AUDIO', 'VIBRATE']);
});

test('Android backup is off', () => {
  expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the metrics upload service of ML Kit is removed on Android', () => {
  expect(config.manifest.application[0].service).toContainEqual({
    $: {
      'android:name': expect.stringContaining('TransportBackendDiscovery'),
      'tools:node': 'remove',
    },
  });
});

test('the storage limit is raised on Android', () => {
  expect(config.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('every iOS permission text has an Arabic version', () => {
  const getPermissionKeys = (plist: object) =>
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  expect(getPermissionKeys(arabicLocale.ios)).toEqual(getPermissionKeys(config.infoPlist));
});

test('a release refuses a plain HTTP proxy', () => {
  expect(() => introspectReleaseConfig('http://127.0.0.1:8787')).toThrow('must be an https URL');
});
