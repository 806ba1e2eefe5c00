// Neither project can be built without its SDK, so these hold what was checked
// by reading, and notice when a new or upgraded library changes it.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {name as appName} from '../../app.json';
import {palette, typefaces} from '../../src/constants/theme';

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

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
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
    expect(
      read(`${main}/java/com/warehousefieldsales/MainActivity.kt`),
    ).toContain(`= "${appName}"`);
    expect(manifest).toContain('android:scheme="warehousefieldsales"');
  });
});

describe('the iOS project', () => {
  const plist = read(`ios/${appName}/Info.plist`);
  const delegate = read(`ios/${appName}/AppDelegate.swift`);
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

  test("takes the retired pods out of the image resizer's podspec", () => {
    const podfile = readFileSync(join(app, 'ios/Podfile'), 'utf8');
    const [path] = captures(podfile, /'(.+\.podspec)'/g);
    const [retired] = captures(podfile, /gsub\(\/(.+)\/,/g);
    const patched = readFileSync(join(app, 'ios', path), 'utf8').replace(
      new RegExp(retired, 'gm'),
      '',
    );

    expect(patched).not.toMatch(/RCT-Folly|React-Codegen/);
    expect(patched).toContain('install_modules_dependencies(s)');
  });

  test.each(fontFiles)('ships %s', font => {
    expect(existsSync(join(app, 'src/assets/fonts', font))).toBe(true);
    expect(plist).toContain(`<string>${font}</string>`);
    expect(read(`ios/${appName}.xcodeproj/project.pbxproj`)).toContain(
      `${font} in Resources */,`,
    );
  });

  test('stays light, on HTTPS and out of backups', () => {
    expect(plist).toContain('UIUserInterfaceStyle</key> <string>Light<');
    expect(plist).toContain('NSAllowsArbitraryLoads</key> <false/>');
    expect(delegate).toContain('isExcludedFromBackup = true');
  });

  test('starts the app, also from a link', () => {
    expect(delegate).toContain(`withModuleName: "${appName}"`);
    expect(delegate).toContain('RCTLinkingManager.application(');
    expect(plist).toContain('<string>warehousefieldsales</string>');
  });
});
