import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import appSettings from '../../../app.json';
import { LANGUAGES } from '../../../domain/src';
import packageJson from '../../../package.json';
import { LINK_SCHEME } from '../../../src/navigation/linkScheme';
import { hasFile, LIBRARY_DIRECTORIES, listFiles, listMatches, readText } from './projectFiles';

const TARGET_NAMES = ['Dexday', 'DexdayWidgets'];
const ASSETS = 'ios/Dexday/Images.xcassets';
const { objects, rootObject } = parseProject(readText('ios/Dexday.xcodeproj/project.pbxproj'));
const project = objects[rootObject];
const readPlist = relativePath => parsePlist(readText(`ios/${relativePath}`));
const info = readPlist('Dexday/Info.plist');
const getSharedSetting = name =>
  listMatches(readText('ios/Shared.xcconfig'), new RegExp(`^${name} = (.+)$`, 'gm'))[0];
const listStringKeys = (language, table) =>
  listMatches(
    readText(`ios/Localization/${language}.lproj/${table}.strings`),
    /^"(\w+)" = ".+";$/gm,
  );

function listProjectPaths(id, directory) {
  const { children, path: relativePath = '', sourceTree } = objects[id];
  const fullPath = path.join(directory, relativePath);
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  return children ? children.flatMap(childId => listProjectPaths(childId, fullPath)) : [fullPath];
}

function listBuildFiles(targetName, phaseType) {
  const target = project.targets.map(id => objects[id]).find(({ name }) => name === targetName);
  const { files } = target.buildPhases.map(id => objects[id]).find(({ isa }) => isa === phaseType);
  return files.map(id => objects[objects[id].fileRef]).map(file => file.name ?? file.path);
}

test('every file of the Xcode project exists', () => {
  expect(listProjectPaths(project.mainGroup, 'ios').filter(file => !hasFile(file))).toEqual([]);
});

test.each(TARGET_NAMES)('%s compiles its sources and the App Group', targetName => {
  const sources = listFiles(`ios/${targetName}`).filter(file => /\.(swift|m)$/.test(file));

  expect(new Set(listBuildFiles(targetName, 'PBXSourcesBuildPhase'))).toEqual(
    new Set([...sources, 'AppGroup.swift']),
  );
});

test.each(TARGET_NAMES)(
  '%s ships a privacy manifest with the reason for the App Group',
  targetName => {
    expect(listBuildFiles(targetName, 'PBXResourcesBuildPhase')).toContain('PrivacyInfo.xcprivacy');
    expect(
      readPlist(`${targetName}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  },
);

test.each(TARGET_NAMES)('%s is entitled to the App Group of the code', targetName => {
  const entitlements = readPlist(`${targetName}/${targetName}.entitlements`);
  const groups = listMatches(readText('ios/DexdayWidgets/AppGroup.swift'), /suiteName: "(.+)"/g);

  expect(entitlements['com.apple.security.application-groups']).toEqual(groups);
});

test('the scene manifest names the class that starts the registered component', () => {
  const [{ UISceneDelegateClassName }] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(readText(`ios/Dexday/${className}.swift`)).toContain(
    `withModuleName: "${appSettings.name}"`,
  );
});

test('the app embeds the widget extension', () => {
  expect(listBuildFiles('Dexday', 'PBXCopyFilesBuildPhase')).toEqual(['DexdayWidgets.appex']);
});

test.each(['WidgetEvent', 'WidgetNotice', 'WidgetEntry'])(
  'Swift decodes the fields of %s',
  typeName => {
    const getBody = file =>
      readText(file).match(new RegExp(`(?:struct|interface) ${typeName}\\b[^]*?\\n}`))[0];

    expect(listMatches(getBody('ios/DexdayWidgets/WidgetEntry.swift'), /let (\w+):/g)).toEqual(
      listMatches(getBody('src/services/widgets.ts'), /^ {2}(\w+):/gm),
    );
  },
);

test('every font is copied and declared', () => {
  const fonts = listFiles('src/assets/fonts');

  expect(info.UIAppFonts).toEqual(fonts);
  expect(listBuildFiles('Dexday', 'PBXResourcesBuildPhase')).toEqual(expect.arrayContaining(fonts));
});

test('the app declares its languages', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(LANGUAGES)('every permission is explained in %s', language => {
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

  expect(listStringKeys(language, 'InfoPlist')).toEqual(usageKeys);
});

test.each(LANGUAGES)('every string of the widgets exists in %s', language => {
  const source = ['DexdayWidgets', 'EventsProvider']
    .map(name => readText(`ios/DexdayWidgets/${name}.swift`))
    .join('');

  expect(listStringKeys(language, 'Localizable')).toEqual(listMatches(source, /"(widget_\w+)"/g));
});

test('the Podfile has a handler for each permission that the app requests', () => {
  const requested = listMatches(readText('src/platform/permissions.ts'), /IOS\.(\w+)/g);
  const [handlerList] = listMatches(readText('ios/Podfile'), /setup_permissions\((.+)\)/g);

  expect(listMatches(handlerList.toUpperCase(), /'(\w+)'/g)).toEqual([
    ...requested,
    'NOTIFICATIONS',
  ]);
});

test('the deployment target satisfies every pod', () => {
  const podTargets = LIBRARY_DIRECTORIES.flatMap(directory =>
    listFiles(directory)
      .filter(file => file.endsWith('.podspec'))
      .flatMap(file =>
        listMatches(
          readText(`${directory}/${file}`),
          /(?::ios =>|ios\.deployment_target +=) ['"]([\d.]+)/g,
        ),
      ),
  );
  const target = getSharedSetting('IPHONEOS_DEPLOYMENT_TARGET');

  expect(Math.max(...podTargets.map(Number))).toBe(Number(target));
  expect(readText('ios/Podfile')).toContain(`platform :ios, '${target}'`);
});

test('the URL scheme is that of the links', () => {
  expect(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(LINK_SCHEME);
});

test('the associated domain is the host of apiUrl', () => {
  expect(getSharedSetting('DEXDAY_API_HOST')).toBe(new URL(appSettings.apiUrl).host);
});

test('the version is that of package.json', () => {
  expect(getSharedSetting('MARKETING_VERSION')).toBe(packageJson.version);
});

test('a release uses HTTPS only', () => {
  expect(new URL(appSettings.apiUrl).protocol).toBe('https:');
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('only a debug build uses the dev entry point', () => {
  expect(readText('ios/Dexday/AppDelegate.swift')).toMatch(
    /#if DEBUG\n.*"dev\/phone"\)\n#else\n.*"main"/,
  );
  expect(readText('ios/.xcode.env')).toMatch(/else\n +export ENTRY_FILE=index\.js/);
});

test('the launch screen names existing assets', () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;

  expect(listFiles(ASSETS)).toEqual(
    expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`]),
  );
});

test('the app icon is 1024 pixels square and opaque', async () => {
  const metadata = await sharp(`${ASSETS}/AppIcon.appiconset/icon.png`).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
