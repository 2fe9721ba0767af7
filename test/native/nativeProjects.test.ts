import {readdirSync, readFileSync} from 'node:fs';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';

const INFO_PLIST = 'ios/Tallypot/Info.plist';
const XCODE_PROJECT = 'ios/Tallypot.xcodeproj/project.pbxproj';

const readText = filePath => readFileSync(filePath, 'utf8');
const fontFileNames = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

test.each(fontFileNames)(
  'the iOS project bundles and declares %s',
  fileName => {
    expect(readText(XCODE_PROJECT)).toContain(
      `/* ${fileName} in Resources */,`,
    );
    expect(readText(INFO_PLIST)).toContain(`<string>${fileName}</string>`);
  },
);

test('the iOS version equals the package version', () => {
  const versions = readText(XCODE_PROJECT).match(
    /(?<=MARKETING_VERSION = )[^;]+/g,
  );

  expect(versions).toEqual([version, version]);
});

test.each([
  'android/app/src/main/java/app/tallypot/MainActivity.kt',
  'ios/Tallypot/SceneDelegate.swift',
])('%s starts the component that app.json names', filePath => {
  expect(readText(filePath)).toContain(`"${appName}"`);
});
