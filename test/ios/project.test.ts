import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  complication,
  configurationsOf,
  filesUnder,
  IOS,
  matchesIn,
  objects,
  paths,
  phone,
  project,
  projectText,
  read,
  readXml,
  targets,
  watch,
} from './xcodeProject';

const sourcesIn = (...folders) =>
  folders
    .flatMap(filesUnder)
    .filter(path => /\.(swift|mm?)$/.test(path) && !path.startsWith('watch/AmblekinKit/'))
    .sort();

test('every reference leads to an object, and every object is referred to', () => {
  const mentions = matchesIn(projectText, /\b([0-9A-F]{24})\b/g);
  expect(mentions.filter(id => !objects[id])).toEqual([]);
  expect(mentions.filter(id => mentions.indexOf(id) === mentions.lastIndexOf(id))).toEqual([]);
});

test('every file in the project is on disk', () => {
  const ours = [...paths.values()].filter(path => !path.startsWith(`${IOS}/Pods/`));
  expect(ours).toContain('watch/AmblekinKit');
  expect(ours.filter(path => !existsSync(path))).toEqual([]);
});

test('each source file is compiled into the targets that its folder names', () => {
  const [withPhone, withComplication] = ['watch/SharedWithPhone', 'watch/SharedWithComplication'];
  expect(phone.sources.toSorted()).toEqual(sourcesIn(`${IOS}/Amblekin`, withPhone));
  expect(watch.sources.toSorted()).toEqual(sourcesIn('watch/App', withPhone, withComplication));
  expect(complication.sources.toSorted()).toEqual(
    sourcesIn('watch/Complication', withComplication),
  );
  expect([...watch.sources, ...complication.sources]).toEqual(
    expect.arrayContaining(sourcesIn('watch')),
  );
});

test.each(targets)(
  '$name links the package, and has the same identity in each configuration',
  target => {
    const { files } = target.phases.find(({ isa }) => isa === 'PBXFrameworksBuildPhase');
    expect(files.map(id => objects[objects[id].productRef]?.productName)).toContain('AmblekinKit');

    const names = configurations => configurations.map(({ name }) => name);
    expect(names(target.configurations)).toEqual(names(configurationsOf(project)));
    for (const { buildSettings } of target.configurations)
      for (const key of [
        'PRODUCT_BUNDLE_IDENTIFIER',
        'INFOPLIST_FILE',
        'CODE_SIGN_ENTITLEMENTS',
        'SDKROOT',
      ])
        expect(buildSettings[key]).toBe(target.settings[key]);
  },
);

test.each([
  { host: phone, guest: watch, dstSubfolderSpec: 16, dstPath: '$(CONTENTS_FOLDER_PATH)/Watch' },
  { host: watch, guest: complication, dstSubfolderSpec: 13, dstPath: '' },
])('$host.name builds and embeds $guest.name', ({ host, guest, ...destination }) => {
  const embed = host.phases.find(({ isa }) => isa === 'PBXCopyFilesBuildPhase');
  expect(embed).toMatchObject(destination);
  expect(embed.files.map(id => objects[id].fileRef)).toEqual([guest.productReference]);
  expect(host.dependencies.map(id => objects[id].target)).toEqual([guest.id]);
  expect(guest.settings).toMatchObject({
    SDKROOT: 'watchos',
    SKIP_INSTALL: 'YES',
    TARGETED_DEVICE_FAMILY: 4,
  });
  expect(guest.settings.PRODUCT_BUNDLE_IDENTIFIER.replace(/\.\w+$/, '')).toBe(
    host.settings.PRODUCT_BUNDLE_IDENTIFIER,
  );
});

test.each([
  'DEVELOPMENT_TEAM',
  'AMBLEKIN_BUNDLE_ID',
  'AMBLEKIN_SERVER_HOST',
  'MARKETING_VERSION',
  'CURRENT_PROJECT_VERSION',
])('%s is set in one place', setting => {
  expect(read(`${IOS}/Settings.xcconfig`)).toMatch(new RegExp(`^${setting} =`, 'm'));
  expect(projectText.includes(`${setting} =`)).toBe(false);
});

test.each([
  ['Amblekin', 'LaunchAction', phone.name, 'index'],
  ['Amblekin', 'ArchiveAction', phone.name, 'index'],
  ['AmblekinWatch', 'LaunchAction', watch.name, 'index'],
  ['AmblekinDev', 'ArchiveAction', phone.name, 'index'],
  ['AmblekinDev', 'LaunchAction', phone.name, 'dev/ios/index'],
])('the scheme %s, in its %s, builds %s with %s', (name, action, targetName, entry) => {
  const scheme = readXml(`${IOS}/Amblekin.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`);
  const attribute = (tag, key) => scheme.getElementsByTagName(tag)[0].getAttribute(key);
  expect(objects[attribute('BuildableReference', 'BlueprintIdentifier')].name).toBe(targetName);

  const chosen = configurationsOf(project).find(
    ({ name }) => name === attribute(action, 'buildConfiguration'),
  );
  const settings = read(paths.get(chosen.baseConfigurationReference));
  expect(matchesIn(settings, /^AMBLEKIN_ENTRY = (.+)/gm)).toEqual([entry]);
  const [entryFile = 'index.js'] = matchesIn(settings, /^ENTRY_FILE = (.+)/gm);
  expect(entryFile.replace('../', '')).toBe(`${entry}.js`);
  expect(existsSync(join('mobile', entryFile))).toBe(true);
});

test.each([phone, watch])(
  '$name has its pictures, and an icon that the App Store accepts',
  target => {
    const catalog = target.resources.find(path => path.endsWith('.xcassets'));
    const pictures = filesUnder(catalog)
      .filter(path => path.endsWith('Contents.json'))
      .flatMap(path =>
        (JSON.parse(read(path)).images ?? []).map(({ filename }) => join(dirname(path), filename)),
      );
    expect(pictures.filter(path => !existsSync(path))).toEqual([]);

    const png = readFileSync(pictures.find(path => path.includes('AppIcon.appiconset')));
    const RGB_WITHOUT_ALPHA = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
      1024,
      1024,
      RGB_WITHOUT_ALPHA,
    ]);
  },
);
