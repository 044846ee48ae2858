import fs from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

import { displayName, version } from '../../app.json';
import { getProjectPath, readProjectFile } from './projectFiles';

interface Permission {
  name: string;
  node?: string;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

function readXml(filePath: string) {
  return parser.parse(readProjectFile(filePath));
}

const MAIN = 'android/app/src/main';
const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const mainActivity = readProjectFile(
  `${MAIN}/java/app/stowbook/MainActivity.kt`,
);
const buildScript = readProjectFile('android/app/build.gradle');

function listLibraryPermissions(): Permission[] {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => fs.existsSync(getProjectPath(filePath)))
    .flatMap(filePath => readXml(filePath).manifest['uses-permission'] ?? []);
}

test('the merged manifest has only the permissions that the app uses', () => {
  const appPermissions: Permission[] = manifest['uses-permission'];
  const names = new Set(
    [...appPermissions, ...listLibraryPermissions()].map(({ name }) => name),
  );
  appPermissions
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => names.delete(name));

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('the app installs on a device without a camera', () => {
  expect(manifest['uses-feature']).toContainEqual({
    name: 'android.hardware.camera',
    required: 'false',
  });
});

test('the app opens stowbook links', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: 'stowbook' } }),
  );
});

test('backups are disabled', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['file', 'database', 'sharedpref'])(
  'a device transfer excludes the %s domain',
  domain => {
    const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);

    expect(
      rules['data-extraction-rules']['device-transfer'].exclude,
    ).toContainEqual({ domain, path: '.' });
  },
);

test('the adaptive icon has a monochrome layer', () => {
  const icon = readXml(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);

  expect(Object.keys(icon['adaptive-icon'])).toEqual(
    expect.arrayContaining(['background', 'foreground', 'monochrome']),
  );
});

test('the app draws edge to edge', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('the activity can be restored after the system kills the app', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('a restored activity does not open its launching link again', () => {
  expect(mainActivity).toMatch(
    /savedInstanceState != null\) \{\s+intent\.data = null/,
  );
});

test('a link that restores the activity becomes its intent', () => {
  expect(mainActivity).toMatch(/onNewIntent\(intent\)\s+setIntent\(intent\)/);
});

test('a release is not signed with the debug key', () => {
  const releaseBlock = /release \{[^}]*\}/.exec(buildScript)?.[0];

  expect(releaseBlock).toContain('signingConfig');
  expect(releaseBlock).not.toContain('debug');
});

test('plain HTTP follows the build type', () => {
  // React Native's Gradle plugin sets this placeholder to false for a release.
  expect(manifest.application.usesCleartextTraffic).toBe(
    '${usesCleartextTraffic}',
  );
});

test("Sentry's upload script is applied only with credentials", () => {
  expect(buildScript).toMatch(
    /if \(.*SENTRY_AUTH_TOKEN.*sentry\.properties.*\) \{\s+apply from: ".*\/sentry\.gradle"/,
  );
});

test('Google Play services installs the photo picker where it is missing', () => {
  expect(manifest.application.service['meta-data'].name).toBe(
    'photopicker_activity:0:required',
  );
});

test('the window resizes for the keyboard', () => {
  expect(manifest.application.activity.windowSoftInputMode).toBe(
    'adjustResize',
  );
});

test('the display name is that of app.json', () => {
  const { resources } = readXml(`${MAIN}/res/values/strings.xml`);

  expect(resources.string).toEqual({ name: 'app_name', '#text': displayName });
});

test('the application ID is app.stowbook', () => {
  expect(buildScript).toContain('applicationId "app.stowbook"');
});

test('the version is that of app.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
