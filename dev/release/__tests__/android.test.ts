import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import appSettings from '../../../app.json';
import { LANGUAGES } from '../../../domain/src';
import { LINK_SCHEME } from '../../../src/navigation/linkScheme';
import { THEMES } from '../../../src/theme/themes';
import {
  FONT_FAMILIES,
  hasFile,
  LIBRARY_DIRECTORIES,
  listFiles,
  listMatches,
  readText,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const LIST_TAGS = ['uses-permission', 'intent-filter', 'receiver', 'service', 'string', 'color'];
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => LIST_TAGS.includes(tag),
});
const readXml = relativePath => parser.parse(readText(relativePath), true);
const getName = ({ name }) => name;

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const { application } = manifest;
const buildScript = readText('android/app/build.gradle');

test('every permission of a library is either declared or removed', () => {
  const libraryPermissions = LIBRARY_DIRECTORIES.map(
    directory => `${directory}/android/src/main/AndroidManifest.xml`,
  )
    .filter(hasFile)
    .flatMap(manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? []);

  expect(manifest['uses-permission'].map(getName)).toEqual(
    expect.arrayContaining(libraryPermissions.map(getName)),
  );
});

test('every permission that the app requests is declared', () => {
  const requested = listMatches(readText('src/platform/permissions.ts'), /ANDROID\.(\w+)/g);
  const declared = manifest['uses-permission'].filter(({ node }) => node !== 'remove').map(getName);

  expect(declared).toEqual(
    expect.arrayContaining(
      [...requested, 'POST_NOTIFICATIONS'].map(name => `android.permission.${name}`),
    ),
  );
});

test('the foreground service has a type and its permission', () => {
  const service = application.service.find(
    ({ name }) => name === 'app.notifee.core.ForegroundService',
  );

  expect(service.foregroundServiceType).toBe('dataSync');
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  });
});

test('the activity opens both kinds of link', () => {
  const links = application.activity['intent-filter'].flatMap(({ data }) => data ?? []);

  expect(links).toEqual([
    { scheme: LINK_SCHEME.replace('://', '') },
    { scheme: 'https', host: '${apiHost}', pathPrefix: '/open/' },
  ]);
});

test('the activity handles folding and rotation without a restart', () => {
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'density',
      'orientation',
      'screenLayout',
      'screenSize',
      'smallestScreenSize',
    ]),
  );
});

test('the activity starts the component that the entry points register', () => {
  expect(readText(`${MAIN}/java/app/dexday/MainActivity.kt`)).toContain(`= "${appSettings.name}"`);
});

test('only a debug build uses the dev entry point', () => {
  expect(buildScript).toContain('entryFile = file("../../index.js")');
  expect(readText(`${MAIN}/java/app/dexday/MainApplication.kt`)).toContain(
    'if (BuildConfig.DEBUG) "dev/phone"',
  );
});

test('cleartext traffic depends on the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('only the debug build is signed with the debug key', () => {
  expect(listMatches(buildScript, /signingConfig signingConfigs\.(\w+)/g)).toEqual([
    'debug',
    'release',
  ]);
});

test('each widget of the adapter has a class and a receiver', () => {
  const names = listMatches(readText('src/platform/widgets/androidWidgets.ts'), /: '(\w+Widget)'/g);

  expect(listMatches(readText(`${MAIN}/java/app/dexday/Widgets.kt`), /^class (\w+)/gm)).toEqual(
    names,
  );
  expect(application.receiver.map(getName)).toEqual(names.map(name => `.${name}`));
});

test('every resource that the XML files and the push adapter name exists', () => {
  const resourcePaths = listFiles(`${MAIN}/res`, { recursive: true });
  const xml = ['../AndroidManifest.xml', ...resourcePaths]
    .filter(resourcePath => resourcePath.endsWith('.xml') && !resourcePath.includes('rn_edit_text'))
    .map(resourcePath => readText(`${MAIN}/res/${resourcePath}`))
    .join('');
  const [iconName] = listMatches(readText('src/platform/push.ts'), /SMALL_ICON_NAME = '(\w+)'/g);
  const definedNames = [
    ...resourcePaths.map(resourcePath => path.parse(resourcePath).name),
    ...listMatches(xml, /<(?:string|color|style) name="(\w+)"/g),
  ];

  expect(definedNames).toEqual(
    expect.arrayContaining([iconName, ...listMatches(xml, /@\w+\/(\w+)/g)]),
  );
});

test('the per-app language list has the languages of the app', () => {
  const { locale } = readXml(`${MAIN}/res/xml/locale_config.xml`)['locale-config'];

  expect(locale.map(getName)).toEqual(LANGUAGES);
});

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'every string exists in %s',
  language => {
    const readStrings = directory =>
      readXml(`${MAIN}/res/${directory}/strings.xml`).resources.string;
    const expectedNames = readStrings('values')
      .filter(({ translatable }) => translatable !== 'false')
      .map(getName);

    expect(readStrings(`values-${language.split('-')[0]}`).map(getName)).toEqual(expectedNames);
  },
);

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s splash screen has the colours of that theme', (themeName, directory) => {
  const { colors } = THEMES[themeName];

  expect(readXml(`${MAIN}/res/${directory}/colors.xml`).resources.color).toEqual([
    { name: 'background', '#text': colors.section },
    { name: 'accent', '#text': colors.accentFill },
  ]);
});

test('each font of a theme is a file in the linked assets', () => {
  const [assetsPath] = listMatches(buildScript, /assets\.srcDirs \+= "(.+)"/g);
  const fileNames = listFiles(`android/app/${assetsPath}/fonts`).map(file => path.parse(file).name);

  expect(fileNames).toEqual(expect.arrayContaining(FONT_FAMILIES));
});
