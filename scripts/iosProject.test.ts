import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import sharp from 'sharp';

import { name as appName } from '../app.json';
import { dependencies } from '../package.json';

const APP_DIRECTORY = 'ios/Noticlair';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const readText = filePath => readFileSync(filePath, 'utf8');
const readPlist = filePath => plist.parse(readText(filePath));
const readAssetImages = setName =>
  JSON.parse(readText(`${ASSET_DIRECTORY}/${setName}/Contents.json`)).images;

const info = readPlist(`${APP_DIRECTORY}/Info.plist`);
const privacyManifest = readPlist(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
const projectText = readText('ios/Noticlair.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseXcodeProject(projectText);
const fontNames = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

const listFilePaths = (id, parentPath) => {
  const { children, path: ownPath = '', sourceTree } = objects[id];
  const fullPath = path.join(parentPath, ownPath);
  if (children) {
    return children.flatMap(childId => listFilePaths(childId, fullPath));
  }
  return sourceTree === '<group>' ? [fullPath] : [];
};

const listBuildPhaseFiles = isa =>
  Object.values(objects)
    .find(object => object.isa === isa)
    .files.map(id => objects[objects[id].fileRef])
    .map(file => file.name ?? file.path);

describe('privacy', () => {
  it('asks for the camera and nothing else', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  it.each(['fr', 'en'])('explains the camera permission in %s', language => {
    expect(readText(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`)).toMatch(
      /^"NSCameraUsageDescription" = "[^"]+";$/m,
    );
  });

  it('allows cleartext traffic on the local network only', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it("declares every API category that a library's manifest declares", () => {
    const listCategories = manifest =>
      manifest.NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);
    const libraryCategories = Object.keys(dependencies)
      .filter(name => name.includes('react-native') || name.startsWith('@op-engineering'))
      .flatMap(name =>
        readdirSync(`node_modules/${name}`, { recursive: true })
          .filter(filePath => filePath.endsWith('.xcprivacy'))
          .flatMap(filePath => listCategories(readPlist(`node_modules/${name}/${filePath}`))),
      );

    expect(new Set(listCategories(privacyManifest))).toEqual(new Set(libraryCategories));
  });
});

describe('the Xcode project', () => {
  it('defines every object that it references', () => {
    expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(Object.keys(objects)));
  });

  it('references only files that exist or that CocoaPods generates', () => {
    const missingPaths = listFilePaths(objects[rootObject].mainGroup, 'ios').filter(
      filePath => !filePath.startsWith('ios/Pods/') && !existsSync(filePath),
    );

    expect(missingPaths).toEqual([]);
  });

  it('compiles every Swift file', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
      readdirSync(APP_DIRECTORY).filter(name => name.endsWith('.swift')),
    );
  });

  it('copies the fonts, images, translations and privacy manifest into the app', () => {
    expect(new Set(listBuildPhaseFiles('PBXResourcesBuildPhase'))).toEqual(
      new Set([...fontNames, 'Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
    );
  });

  it('registers every font', () => {
    expect(new Set(info.UIAppFonts)).toEqual(new Set(fontNames));
  });

  it('starts the component that index.js registers, from the declared scene delegate', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.split('.').pop();

    expect(readText(`${APP_DIRECTORY}/${className}.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  it("has the launch screen's colour and images", () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;
    const assetPaths = readAssetImages(`${UIImageName}.imageset`)
      .map(image => `${UIImageName}.imageset/${image.filename}`)
      .concat(`${UIColorName}.colorset/Contents.json`);

    expect(assetPaths.filter(name => !existsSync(`${ASSET_DIRECTORY}/${name}`))).toEqual([]);
  });

  it.each(readAssetImages('AppIcon.appiconset'))(
    'has an opaque $idiom icon of $size at $scale',
    async ({ filename, scale, size }) => {
      const pixelSize = parseFloat(size) * parseFloat(scale);

      expect(
        await sharp(`${ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`).metadata(),
      ).toMatchObject({ width: pixelSize, height: pixelSize, hasAlpha: false });
    },
  );
});
