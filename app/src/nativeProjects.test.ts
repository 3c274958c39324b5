import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { minVersion, satisfies } from 'semver';

const readJson = (path) => JSON.parse(readFileSync(`${__dirname}/../../${path}`, 'utf8'));

// What Expo's config plugins would write into the native projects.
const introspect = () =>
  JSON.parse(
    execSync('npx expo config --type introspect --json', {
      cwd: `${__dirname}/..`,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }).toString(),
  )._internal.modResults;

if (Platform.OS === 'ios') {
  test('the iOS project has the scenes that Xcode 27 needs, and may reach the local network', () => {
    expect(introspect().ios.infoPlist).toMatchObject({
      UIApplicationSceneManifest: { UISceneConfigurations: expect.any(Object) },
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.stringContaining('Wi-Fi'),
    });
  });
} else {
  test('the Android project allows plain http', () => {
    const [application] = introspect().android.manifest.manifest.application;
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });
}

test('every library that we install accepts the oldest Node that we claim of each line', () => {
  const oldest = readJson('package.json')
    .engines.node.split('||')
    .map((line) => minVersion(line));
  const narrower = Object.entries(readJson('package-lock.json').packages)
    .filter(
      ([, { engines, optional }]) =>
        !optional && engines?.node && !oldest.every((node) => satisfies(node, engines.node)),
    )
    .map(([path, { engines }]) => `${path}: ${engines.node}`);
  expect(narrower).toEqual([]);
});
