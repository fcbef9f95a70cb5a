import {readFileSync, readdirSync} from 'node:fs';

const readText = (path: string) => readFileSync(path, 'utf8');

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const gradleScript = readText('android/app/build.gradle');
const infoPlist = readText('ios/Trellis/Info.plist');
const xcodeProject = readText('ios/Trellis.xcodeproj/project.pbxproj');
const fontNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

test('both platforms have the version of package.json', () => {
  const {version} = JSON.parse(readText('package.json'));

  expect(gradleScript).toContain(`versionName "${version}"`);
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});

test.each(fontNames)('iOS copies and registers %s', fontName => {
  expect(xcodeProject).toContain(`${fontName} in Resources`);
  expect(infoPlist).toContain(`<string>${fontName}</string>`);
});

test('control: no backup: Android backup and device transfer are off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules');
});

test('MainActivity emits the event that starts auto-lock', () => {
  const activity = readText(
    'android/app/src/main/java/app/trellis/wallet/MainActivity.kt',
  );
  const eventName = activity.match(/emitDeviceEvent\("(\w+)"\)/)?.[1];

  expect(readText('src/services/native/native-lifecycle.ts')).toContain(
    `ACTIVITY_STOP_EVENT = '${eventName}'`,
  );
});

test('only the debug build type uses the debug key', () => {
  expect(
    gradleScript.match(/\w+(?= \{\s+signingConfig signingConfigs\.debug)/g),
  ).toEqual(['debug']);
});
