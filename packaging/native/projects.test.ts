import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import app from '../../app/app.json';
import { colors, fonts } from '../../cards/src/tokens.json';
import { readSettings } from '../../server/src/settings';
import { APP_PATHS } from '../../server/src/links/wellKnown';
import { inRepository, read } from '../support';

const ANDROID = 'app/android/app/src/main';
const IOS = 'app/ios/LeagueManager';

const fontFiles = Object.values(fonts)
  .map(family => `${family}.ttf`)
  .sort();
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const [scheme] = captures(read('app/src/navigation/links.ts'), /'(\w+):\/\/'/g);
const missing = paths => paths.filter(path => !existsSync(path));

const parseXml = text =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name =>
      ['intent-filter', 'data', 'uses-permission', 'color'].includes(name),
  }).parse(text);

test('every XML file of the two projects is well formed', () => {
  const files = [ANDROID, IOS, `${IOS}.xcodeproj`].flatMap(folder =>
    readdirSync(inRepository(folder), { recursive: true })
      .filter(name =>
        /\.(xml|plist|storyboard|entitlements|xcprivacy|xcscheme)$/.test(name),
      )
      .map(name => join(folder, name)),
  );
  expect(files.length).toBeGreaterThan(8);
  expect(
    files.filter(file => XMLValidator.validate(read(file)) !== true),
  ).toEqual([]);
});

test('every path that Gradle and the Podfile name exists', () => {
  const scripts = [
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
    'ios/Podfile',
  ];
  for (const script of scripts) {
    const paths = captures(read('app', script), /["'](\.\.\/[^"']+)["']/g);
    expect(paths).not.toEqual([]);
    expect(
      missing(paths.map(path => inRepository('app', dirname(script), path))),
    ).toEqual([]);
  }
});

test('the server address is a bare origin', () => {
  expect(new URL(app.serverAddress).origin).toBe(app.serverAddress);
});

describe('Android', () => {
  const manifestText = read(ANDROID, 'AndroidManifest.xml');
  const { manifest } = parseXml(manifestText);
  const { application } = manifest;
  const gradle = read('app/android/app/build.gradle');
  const [namespace] = captures(gradle, /namespace "(.+)"/g);
  const source = name =>
    read(ANDROID, 'java', ...namespace.split('.'), `${name.slice(1)}.kt`);

  test('starts our component, under the id that the server vouches for', () => {
    expect(source(application.name)).toContain(`package ${namespace}\n`);
    expect(source(application.activity.name)).toContain(`= "${app.name}"`);
    expect(captures(gradle, /applicationId "(.+)"/g)).toEqual([
      readSettings({}).ANDROID_PACKAGE,
    ]);
    expect(read(ANDROID, 'res/values/strings.xml')).toContain(
      `>${app.displayName}<`,
    );
  });

  test('opens the links that the app and the server use', () => {
    const [web, custom] = application.activity['intent-filter'].filter(
      filter => filter.data,
    );
    const values = key => web.data.flatMap(data => data[key] ?? []);
    expect(web.autoVerify).toBe('true');
    expect(values('scheme')).toEqual(['https']);
    expect(values('host')).toEqual(['${serverHost}']);
    expect(values('pathPrefix').map(prefix => `${prefix}*`)).toEqual(APP_PATHS);
    expect(gradle).toContain('manifestPlaceholders.put("serverHost"');
    expect(custom.data).toEqual([{ scheme }]);
  });

  test('stays upright, and keeps the home team on the left in any language', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
    expect(application.supportsRtl).toBe('false');
  });

  test('asks only for the network and vibration', () => {
    const asked = manifest['uses-permission'].filter(
      ({ node }) => node !== 'remove',
    );
    expect(asked.map(({ name }) => name)).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('has every resource that it names, in our colours', () => {
    const files = readdirSync(inRepository(ANDROID, 'res'), {
      recursive: true,
    });
    const xml = files
      .filter(file => file.endsWith('.xml'))
      .map(file => read(ANDROID, 'res', file));
    const defined = [
      ...files.map(file => file.replace(/(-[^/]*)?\/(\w+)\.\w+$/, '/$2')),
      ...[...xml.join().matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, kind, name]) => `${kind}/${name}`,
      ),
    ];
    // Those that start with abc_ come from AppCompat.
    const named = captures(manifestText + xml, /@(\w+\/(?!abc_)\w+)/g);
    expect(defined).toEqual(expect.arrayContaining(named));

    const { color } = parseXml(
      read(ANDROID, 'res/values/colors.xml'),
    ).resources;
    expect(colors).toMatchObject(
      Object.fromEntries(color.map(entry => [entry.name, entry['#text']])),
    );
  });

  test('copies a folder that has each font under its family name', () => {
    const [folder] = captures(gradle, /from file\("(.+)"\)/g);
    expect(readdirSync(inRepository('app/android/app', folder))).toEqual(
      expect.arrayContaining(fontFiles),
    );
  });
});

describe('iOS', () => {
  const info = plist.parse(read(IOS, 'Info.plist'));
  const project = xcode
    .project(inRepository(`${IOS}.xcodeproj/project.pbxproj`))
    .parseSync();
  const { objects } = project.hash.project;
  const entries = section =>
    Object.values(objects[section]).filter(entry => entry.isa);
  const pathOf = ({ path }) =>
    inRepository('app/ios', path.replaceAll('"', ''));
  const filesOf = phase =>
    entries(phase)[0].files.map(({ value }) =>
      pathOf(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]),
    );

  test('has every file that the Xcode project names', () => {
    // `pod install` writes the files under Target Support Files.
    const own = entries('PBXFileReference').filter(
      ({ sourceTree, path }) =>
        sourceTree === '"<group>"' && !path.includes('Target Support Files'),
    );
    const settings = entries('XCBuildConfiguration')
      .map(({ buildSettings }) => buildSettings)
      .filter(({ INFOPLIST_FILE }) => INFOPLIST_FILE)
      .flatMap(each => [each.INFOPLIST_FILE, each.CODE_SIGN_ENTITLEMENTS]);
    expect(settings).toHaveLength(4);
    expect(
      missing([...own, ...settings.map(path => ({ path }))].map(pathOf)),
    ).toEqual([]);
  });

  test('starts our component in the scene that Info.plist names', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const swift = filesOf('PBXSourcesBuildPhase')
      .map(file => readFileSync(file, 'utf8'))
      .join();
    expect(swift).toContain(
      `class ${scene.UISceneDelegateClassName.split('.')[1]}:`,
    );
    expect(swift).toContain(`withModuleName: "${app.name}"`);
    expect(info.CFBundleDisplayName).toBe(app.displayName);
  });

  test('bundles and declares each font and the launch screen', () => {
    expect(info.UIAppFonts.sort()).toEqual(fontFiles);
    expect(
      filesOf('PBXResourcesBuildPhase').map(file => basename(file)),
    ).toEqual(
      expect.arrayContaining([
        ...fontFiles,
        `${info.UILaunchStoryboardName}.storyboard`,
      ]),
    );
  });

  test('is entitled to our links and to Apple sign-in, and says why it wants photos', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
    expect(plist.parse(read(IOS, 'LeagueManager.entitlements'))).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
    });
    expect(read('app/ios/Podfile')).toContain("build_setting: 'SERVER_HOST'");
    expect(info.NSPhotoLibraryUsageDescription).toMatch(/crest/);
    expect(info.NSPhotoLibraryAddUsageDescription).toMatch(/Save/);
    // The store asks for it because the photo picker's code names the camera.
    expect(info.NSCameraUsageDescription).toMatch(/crest/);
  });

  test('writes a source map, which keeps the debug tables out of the app', () => {
    expect(read('app/ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
  });

  test('has an icon that the App Store accepts', async () => {
    const set = `${IOS}/Images.xcassets/AppIcon.appiconset`;
    const [{ filename }] = JSON.parse(read(set, 'Contents.json')).images;
    expect(await sharp(inRepository(set, filename)).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
