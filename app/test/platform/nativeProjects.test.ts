// Neither project can be built without its SDK, so these hold what was checked
// by reading, and notice when a new or upgraded library changes it.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {name as appName} from '../../app.json';
import {palette, typefaces} from '../../src/constants/theme';
import {linking} from '../../src/navigation/linking';

const app = join(__dirname, '../..');
const read = path =>
  readFileSync(resolve(app, path), 'utf8').replace(/\s+/g, ' ');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const autolinking = execFileSync(
  process.execPath,
  [require.resolve('react-native/cli.js'), 'config'],
  {cwd: app},
);
const libraries = Object.values(JSON.parse(autolinking).dependencies);
const linkedOn = os =>
  libraries.map(({platforms}) => platforms[os]).filter(Boolean);
const fontFiles = Object.values(typefaces).map(family => `${family}.ttf`);
const scheme = linking.prefixes[0].replace('://', '');

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
  const activity = read(`${main}/java/com/warehousefieldsales/MainActivity.kt`);
  const gradle = read('android/app/build.gradle');

  test('asks only for the network and the camera, whatever libraries add', () => {
    const merged = linkedOn('android')
      .map(({sourceDir}) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(read)
      .concat(manifest)
      .join();
    const asked = captures(merged, /<uses-permission android:name="(.+?)"/g);
    const removed = captures(manifest, /"([\w.]+)" tools:node="remove"/g);

    expect(new Set(asked.filter(name => !removed.includes(name)))).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
      ]),
    );
  });

  test("removes ML Kit's log uploader and the install referrer", () => {
    expect(manifest).toContain('CctBackendFactory" tools:node="remove"');
    expect(gradle).toContain('exclude group: "com.android.installreferrer"');
  });

  test('stays out of backups and phone-to-phone transfers', () => {
    expect(manifest).toContain('allowBackup="false"');
    expect(manifest).toContain('"@xml/data_extraction_rules"');
  });

  test('is set up as React Navigation asks', () => {
    expect(activity).toContain('fragmentFactory = RNScreensFragmentFactory()');
    expect(manifest).toContain('enableOnBackInvokedCallback="false"');
  });

  test('installs on a device with no camera', () => {
    expect(manifest).toContain('hardware.camera" android:required="false"');
  });

  test('never signs a release with the debug key', () => {
    expect(gradle).not.toContain('signingConfigs.debug');
  });

  test('points only at paths that exist in the workspace', () => {
    const paths = [
      ...captures(gradle, /"\$repo\/(.+?)"/g),
      ...captures(
        read('android/settings.gradle') + read('android/build.gradle'),
        /["']\.\.\/\.\.\/(.+?)["']/g,
      ),
    ].map(path => path.replace('%OS-BIN%', 'linux64-bin'));

    expect(paths).toContain('node_modules/@react-native/gradle-plugin');
    expect(paths).toContain('app/src/assets');
    expect(paths.filter(path => !existsSync(join(app, '..', path)))).toEqual(
      [],
    );
  });

  test("uses the theme's colours", () => {
    for (const name of ['brand', 'accent', 'page']) {
      expect(read(`${main}/res/values/colors.xml`)).toContain(
        `"${name}">${palette[name]}<`,
      );
    }
  });

  test('starts the app, also from a link', () => {
    expect(activity).toContain(`= "${appName}"`);
    expect(manifest).toContain(`android:scheme="${scheme}"`);
  });
});

describe('the iOS project', () => {
  const plist = read(`ios/${appName}/Info.plist`);
  const delegate = read(`ios/${appName}/AppDelegate.swift`);
  const project = read(`ios/${appName}.xcodeproj/project.pbxproj`);
  const podspecs = linkedOn('ios').map(({podspecPath}) => podspecPath);

  test('asks only for the camera', () => {
    expect(captures(plist, /NS(\w+)UsageDescription/g)).toEqual(['Camera']);
  });

  test('links the camera and no Google library', () => {
    expect(podspecs).toContainEqual(expect.stringContaining('VisionCamera'));
    expect(
      podspecs.filter(path =>
        /dependency ["'](Google|Firebase)/.test(read(path)),
      ),
    ).toEqual([]);
  });

  describe('mends the image resizer', () => {
    const podfile = readFileSync(join(app, 'ios/Podfile'), 'utf8');
    const [folder] = captures(podfile, /"(.+)#\{file\}"/g);
    const mended = file =>
      captures(podfile, new RegExp(`\\('${file}', /(.+)/\\)`, 'g')).reduce(
        (text, cut) => text.replace(new RegExp(cut, 'gm'), ''),
        readFileSync(join(app, 'ios', folder, file), 'utf8'),
      );

    test('so that its podspec names nothing retired', () => {
      const podspec = mended('react-native-image-resizer.podspec');

      expect(podspec).not.toMatch(/RCT-Folly|React-Codegen|AssetsLibrary/);
      expect(podspec).toContain("framework = 'MobileCoreServices'");
      expect(podspec).toContain('install_modules_dependencies(s)');
    });

    test('so that its source does without AssetsLibrary', () => {
      const source = mended('ios/ImageResizer.mm');

      expect(source).not.toMatch(/ALAsset|AssetsLibrary/);
      expect(source).toMatch(/res = nil;\s+return res;\s+} else {/);
    });
  });

  test('targets an iOS that every library supports', () => {
    const [target] = captures(project, /DEPLOYMENT_TARGET = (.+?);/g);
    const needed = podspecs.flatMap(path =>
      captures(read(path), /ios(?: =>|:|\.deployment_target =) ["']([\d.]+)/g),
    );

    expect(Number(target)).toBe(Math.max(...needed));
  });

  test.each(fontFiles)('ships %s', font => {
    expect(existsSync(join(app, 'src/assets/fonts', font))).toBe(true);
    expect(plist).toContain(`<string>${font}</string>`);
    expect(project).toContain(`${font} in Resources */,`);
  });

  test('stays light, on HTTPS and out of backups', () => {
    expect(plist).toContain('UIUserInterfaceStyle</key> <string>Light<');
    expect(plist).toContain('NSAllowsArbitraryLoads</key> <false/>');
    expect(delegate).toContain('isExcludedFromBackup = true');
  });

  test('starts the app, also from a link', () => {
    expect(delegate).toContain(`withModuleName: "${appName}"`);
    expect(delegate).toContain('RCTLinkingManager.application(');
    expect(plist).toContain(`<string>${scheme}</string>`);
  });
});
