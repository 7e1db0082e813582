import { PBXCopyFilesBuildPhase, PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { codegenConfig } from '../package.json';
import { fonts } from '../src/ui/tokens';

const IOS_DIRECTORY = path.resolve(import.meta.dirname, '../ios');
const SOURCE_PATTERN = /\.(swift|mm)$/;
const RESOURCE_PATTERN = /\.(xcassets|xcprivacy|ttf|json|txt)$/;

const project = XcodeProject.open(path.join(IOS_DIRECTORY, 'HorseRidingTracker.xcodeproj/project.pbxproj'));

const readText = (filePath: string) => readFileSync(path.resolve(IOS_DIRECTORY, filePath), 'utf8');
const readPlist = (filePath: string): unknown => plist.parse(readText(filePath));

function getTarget(name: string) {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`the project has no target ${name}`);
  return target;
}

/** An asset catalog counts as one file. */
function listFiles(directories: string[], pattern: RegExp) {
  return directories
    .map((directory) => path.resolve(IOS_DIRECTORY, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => pattern.test(filePath) && !filePath.includes('.xcassets/'))
    .sort();
}

function listMembers(phase: ReturnType<PBXNativeTarget['getSourcesBuildPhase' | 'getResourcesBuildPhase']>) {
  return phase.props.files
    .map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => path.resolve(IOS_DIRECTORY, reference.getRealPath()))
    .sort();
}

describe.each([
  { name: 'HorseRidingTracker', directory: 'HorseRidingTracker', otherDirectories: ['Shared', '../assets'] },
  { name: 'RideTrackerWatch', directory: 'Watch', otherDirectories: ['Shared'] },
])('the target $name', ({ name, directory, otherDirectories }) => {
  const target = getTarget(name);
  const directories = [directory, ...otherDirectories];

  it('compiles exactly its source files', () => {
    expect(listMembers(target.getSourcesBuildPhase())).toEqual(listFiles(directories, SOURCE_PATTERN));
  });

  it('copies exactly its resources', () => {
    expect(listMembers(target.getResourcesBuildPhase())).toEqual(listFiles(directories, RESOURCE_PATTERN));
  });

  it('links RideKit', () => {
    const productNames = target
      .getFrameworksBuildPhase()
      .props.files.map(({ props }) => props.productRef?.props.productName);

    expect(productNames).toContain('RideKit');
  });

  it('is signed with the HealthKit entitlement in each configuration', () => {
    const entitlements = target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) =>
      readPlist(props.buildSettings.CODE_SIGN_ENTITLEMENTS ?? ''),
    );

    const expected = { 'com.apple.developer.healthkit': true };
    expect(entitlements).toMatchObject([expected, expected]);
  });

  it.each([
    'NSLocationWhenInUseUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
  ])('has a sentence for %s', (key) => {
    expect(readPlist(`${directory}/Info.plist`)).toHaveProperty(key, expect.stringMatching(/\w.+\.$/));
  });

  it('declares its collected data and no tracking', () => {
    expect(readPlist(`${directory}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: expect.arrayContaining([
        expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation' }),
        expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth' }),
      ]),
    });
  });

  it('has an opaque icon of 1024 pixels', async () => {
    const iconPath = path.join(IOS_DIRECTORY, directory, 'Images.xcassets/AppIcon.appiconset/AppIcon.png');

    expect(await sharp(iconPath).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  it('has a color set for each color that its code names', () => {
    const code = listFiles(directories, SOURCE_PATTERN).map(readText).join('\n');
    const usedColorSets = [...code.matchAll(/Color\((?:named: )?"(\w+)"\)/g)].map(
      (match) => `${match[1] ?? ''}.colorset`,
    );

    expect(readdirSync(path.join(IOS_DIRECTORY, directory, 'Images.xcassets'))).toEqual(
      expect.arrayContaining(usedColorSets),
    );
  });
});

describe('the iPhone app', () => {
  const infoPlist = readPlist('HorseRidingTracker/Info.plist');

  it.each([
    ['UIBackgroundModes', ['audio', 'location']],
    [
      'UIAppFonts',
      Object.values(fonts)
        .map((fontName) => `${fontName}.ttf`)
        .sort(),
    ],
    ['CFBundleURLTypes.0.CFBundleURLSchemes', ['ridetracker']],
    [
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    ],
    ['ServerHost', '$(SERVER_HOST)'],
    ['NSAppTransportSecurity.NSAllowsArbitraryLoads', false],
    // The screen option statusBarStyle requires this value.
    ['UIViewControllerBasedStatusBarAppearance', true],
    ['NSLocationTemporaryUsageDescriptionDictionary.Recording', expect.stringContaining('precise location')],
    // App Store Connect requires this key, because the image picker links the camera API.
    ['NSCameraUsageDescription', expect.stringContaining('photo')],
    ['NSMotionUsageDescription', expect.stringContaining('canter')],
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('photo')],
    ['NSPhotoLibraryAddUsageDescription', expect.stringContaining('recap')],
  ])('declares %s', (keyPath, expected) => {
    expect(infoPlist).toHaveProperty(keyPath, expected);
  });

  it('is entitled to Sign in with Apple and to the server’s links', () => {
    expect(readPlist('HorseRidingTracker/HorseRidingTracker.entitlements')).toMatchObject({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': [expect.stringContaining('applinks:$(SERVER_HOST')],
    });
  });

  it('embeds the watch app directly after its resources', () => {
    const target = getTarget('HorseRidingTracker');
    const { buildPhases } = target.props;

    const phase = buildPhases[buildPhases.indexOf(target.getResourcesBuildPhase()) + 1];

    expect(PBXCopyFilesBuildPhase.is(phase) && phase.props.files[0]?.props.fileRef?.props.path).toBe(
      'RideTrackerWatch.app',
    );
  });

  it.each(Object.entries(codegenConfig.ios.modulesProvider))(
    'registers the module %s as the class %s',
    (moduleName, className) => {
      expect(readText(`HorseRidingTracker/Modules/${className}.mm`)).toContain(`return @"${moduleName}";`);
    },
  );
});

it('lets the watch app record in the background as the iPhone app’s companion', () => {
  expect(readPlist('Watch/Info.plist')).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: '$(APP_BUNDLE_IDENTIFIER)',
    WKBackgroundModes: ['workout-processing'],
    UIBackgroundModes: ['location'],
  });
});
