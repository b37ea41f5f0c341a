import { basename } from 'node:path';
import {
  complication,
  IOS,
  matchesIn,
  paths,
  phone,
  read,
  readPlist,
  readXml,
  targets,
  watch,
} from './xcodeProject';

const plists = [...paths.values()].filter(path => /\.(plist|entitlements|xcprivacy)$/.test(path));
const sentence = expect.stringMatching(/^[A-Z].{30,}\.$/);
const listing = value => expect.arrayContaining([value]);
const explained = (...subjects) =>
  Object.fromEntries(subjects.map(subject => [`NS${subject}UsageDescription`, sentence]));

/** What a target must declare if its code, or its list of libraries, has the text on the left. */
const needs = {
  'import HealthKit': {
    ...explained('HealthShare', 'HealthUpdate'),
    'com.apple.developer.healthkit': true,
  },
  enableBackgroundDelivery: { 'com.apple.developer.healthkit.background-delivery': true },
  'import CoreMotion': explained('Motion'),
  CLLocationManager: { ...explained('LocationWhenInUse'), UIBackgroundModes: listing('location') },
  HKWorkoutSession: { WKBackgroundModes: listing('workout-processing') },
  NSUserActivityTypeBrowsingWeb: {
    'com.apple.developer.associated-domains': ['applinks:$(AMBLEKIN_SERVER_HOST)'],
  },
  'suiteName:': {
    AmblekinAppGroup: '$(AMBLEKIN_APP_GROUP)',
    'com.apple.security.application-groups': ['$(AMBLEKIN_APP_GROUP)'],
  },
  WKApplicationDelegate: {
    WKApplication: true,
    WKCompanionAppBundleIdentifier: phone.settings.PRODUCT_BUNDLE_IDENTIFIER,
  },
  StaticConfiguration: {
    NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  },
  'react-native-apple-authentication': { 'com.apple.developer.applesignin': ['Default'] },
  'react-native-contacts': explained('Contacts'),
  // The App Store asks for these because the libraries link the calls, used or not.
  'react-native-geolocation-service': explained('LocationAlwaysAndWhenInUse'),
  'react-native-share': explained('PhotoLibrary', 'PhotoLibraryAdd'),
};
const usesOf = target => {
  const text = target.code() + (target === phone ? read('mobile/package.json') : '');
  return Object.keys(needs).filter(use => text.includes(use));
};

test.each(plists)('%s is well formed, with no key twice and no unknown setting', path => {
  // Xcode refuses a bare ampersand, which both parsers here let through.
  expect(read(path)).not.toMatch(/&(?!#?\w+;)/);
  for (const dict of readXml(path).getElementsByTagName('dict')) {
    const keys = [...dict.childNodes]
      .filter(node => node.nodeName === 'key')
      .map(node => node.textContent);
    expect(keys).toEqual([...new Set(keys)]);
  }
  const settings = matchesIn(read(`${IOS}/Settings.xcconfig`), /^(\w+) =/gm);
  expect(settings).toEqual(expect.arrayContaining(matchesIn(read(path), /\$\((AMBLEKIN_\w+)\)/g)));
});

test('each need in the table applies to some target', () => {
  expect(new Set(targets.flatMap(usesOf))).toEqual(new Set(Object.keys(needs)));
});

test.each(targets)('$name declares what its code needs', target => {
  const declared = { ...target.info(), ...target.entitlements() };
  for (const use of usesOf(target)) expect(declared).toMatchObject(needs[use]);
  for (const key of matchesIn(target.code(), /(?:setting\(|forInfoDictionaryKey: )"(\w+)"/g))
    expect(target.info()).toHaveProperty(key);
  expect(Object.keys(declared).filter(key => key.startsWith('com.apple.'))).toEqual(
    Object.keys(target.entitlements()),
  );
});

test('each purpose for precise location has its reason', () => {
  const purposes = matchesIn(
    /purpose: ([^)]+)\)/.exec(read('mobile/src/device/location.ts'))[1],
    /'(\w+)'/g,
  );
  expect(phone.info().NSLocationTemporaryUsageDescriptionDictionary).toEqual(
    Object.fromEntries(purposes.map(purpose => [purpose, sentence])),
  );
});

test('the phone has a scene delegate, and starts the component that JavaScript registers', () => {
  const [scene] =
    phone.info().UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(matchesIn(phone.code(), /class (\w+): .*UIWindowSceneDelegate/g)).toEqual([delegate]);
  expect(matchesIn(phone.code(), /withModuleName: "(\w+)"/g)).toEqual([
    JSON.parse(read('mobile/app.json')).name,
  ]);
});

test.each([phone, watch])('$name ships and registers the font', target => {
  const fonts = target.resources.filter(path => path.endsWith('.ttf')).map(path => basename(path));
  expect(fonts).toContain('Comfortaa-Bold.ttf');
  expect(target.info().UIAppFonts).toEqual(fonts);
});

test.each([
  { target: phone, reason: 'CA92.1' },
  { target: watch, reason: '1C8F.1' },
  { target: complication, reason: '1C8F.1' },
])(
  '$target.name ships a privacy manifest with its reason for user defaults',
  ({ target, reason }) => {
    const manifest = readPlist(
      target.resources.find(path => path.endsWith('PrivacyInfo.xcprivacy')),
    );
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: listing(reason),
    });
  },
);
