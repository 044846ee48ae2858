import { parse } from 'plist';
import sharp from 'sharp';

import { displayName, version } from '../../app.json';
import { getProjectPath, readProjectFile } from './projectFiles';

function readPlist(fileName: string) {
  return parse(readProjectFile(`ios/Stowbook/${fileName}`)) as Record<
    string,
    unknown
  >;
}

function listBuildSettingValues(name: string): string[] {
  const project = readProjectFile('ios/Stowbook.xcodeproj/project.pbxproj');
  const matches = project.matchAll(new RegExp(`${name} = "?(.*?)"?;`, 'g'));
  return [...new Set([...matches].map(match => match[1]!))];
}

const info = readPlist('Info.plist');
const appDelegate = readProjectFile('ios/Stowbook/AppDelegate.swift');
const sceneDelegate = readProjectFile('ios/Stowbook/SceneDelegate.swift');

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.stowbook'],
  ['MARKETING_VERSION', version],
  ['TARGETED_DEVICE_FAMILY', '1,2'],
])('%s is %s in every configuration', (name, expected) => {
  expect(listBuildSettingValues(name)).toEqual([expected]);
});

test('the display name is that of app.json', () => {
  expect(info.CFBundleDisplayName).toBe(displayName);
});

test('an iPad supports all four orientations', () => {
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('only the camera and the photo library have usage descriptions', () => {
  const descriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('camera'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

test('the camera permission handler is compiled in', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['Camera'])",
  );
});

test('the scene manifest names the scene delegate', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
});

test('the scene delegate is compiled in', () => {
  expect(readProjectFile('ios/Stowbook.xcodeproj/project.pbxproj')).toContain(
    '/* SceneDelegate.swift in Sources */,',
  );
});

test('the icon font is registered', () => {
  expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
});

test('stowbook links reach React Native', () => {
  expect(info.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: ['stowbook'] },
  ]);
  expect(sceneDelegate).toContain('RCTLinkingManager.application(');
});

test('plain HTTP is allowed only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('local data is excluded from backups', () => {
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

test('the privacy manifest declares the email address and no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
      }),
    ]),
  });
});

test('the app icon is 1024 pixels wide and opaque', async () => {
  const iconPath = 'ios/Stowbook/Images.xcassets/AppIcon.appiconset/icon.png';

  expect(await sharp(getProjectPath(iconPath)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
