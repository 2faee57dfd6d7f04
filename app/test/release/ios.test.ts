import {existsSync} from 'node:fs';
import path from 'node:path';
import {parse as parseProject} from '@bacons/xcode/json';
import {languages} from '@douz/domain/contracts/values';
import plist from 'plist';
import {expect, test} from 'vitest';
import {name as rootComponent} from '../../app.json';
import {filesUnder, inApp, readText, readXml} from './projectFiles';

const {objects, rootObject} = parseProject(
  readText('ios/Douz.xcodeproj/project.pbxproj'),
);
const info = plist.parse(readText('ios/Douz/Info.plist'));
const fonts = filesUnder('src/assets/fonts', /\.ttf$/);
const CATALOGUE = 'ios/Douz/Images.xcassets';

const built = new Set(
  Object.values(objects)
    .filter(({isa}) => /^PBX(Sources|Resources)BuildPhase$/.test(isa))
    .flatMap(({files}) => files.map(id => objects[id].fileRef)),
);

/** The files under a group that are compiled or copied into the app. */
function builtFiles(id, folder, isBuilt = built.has(id)) {
  const {children, path: own = ''} = objects[id];
  const here = path.join(folder, own);
  if (children) {
    return children.flatMap(child =>
      builtFiles(child, here, isBuilt || built.has(child)),
    );
  }
  return isBuilt ? [here] : [];
}

test('the Xcode project builds exactly the sources, resources and fonts on disk', () => {
  const onDisk = [
    ...filesUnder(
      'ios/Douz',
      /\.(swift|storyboard|strings|xcassets|xcprivacy)$/,
    ),
    ...fonts,
    inApp('src/assets/fonts/OFL.txt'),
  ];
  const inProject = builtFiles(objects[rootObject].mainGroup, inApp('ios'));
  expect(inProject.sort()).toEqual(onDisk.sort());
});

test('the app starts the root component, with its fonts and douz:// links', () => {
  expect(readText('ios/Douz/SceneDelegate.swift')).toContain(
    `withModuleName: "${rootComponent}"`,
  );
  expect(info.UIAppFonts).toEqual(
    fonts.map(font => path.basename(font)).sort(),
  );
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['douz']);
});

test('a release allows no cleartext', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test.each(languages)('every permission is explained in %s', language => {
  const explained = readText(`ios/Douz/${language}.lproj/InfoPlist.strings`)
    .trim()
    .split('\n')
    .map(line => /^"(\w+)" = "[^"]+";$/.exec(line)[1]);
  expect(explained).toEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  );
});

test('the asset catalogue holds its pictures and what the launch screen names', () => {
  const {image, namedColor} = readXml('ios/Douz/LaunchScreen.storyboard')
    .document.resources;
  const pictures = filesUnder(CATALOGUE, /Contents\.json$/).flatMap(file =>
    (JSON.parse(readText(file)).images ?? []).map(({filename}) =>
      path.join(path.dirname(file), filename),
    ),
  );
  const needed = [
    ...pictures,
    inApp(CATALOGUE, `${image.name}.imageset`),
    inApp(CATALOGUE, `${namedColor.name}.colorset`),
  ];
  expect(needed.filter(file => !existsSync(file))).toEqual([]);
});

test('the privacy manifest declares contact details, and no location or tracking', () => {
  const manifest = plist.parse(readText('ios/Douz/PrivacyInfo.xcprivacy'));
  const collected = manifest.NSPrivacyCollectedDataTypes.map(
    entry => entry.NSPrivacyCollectedDataType,
  ).join();

  expect(collected).toMatch(/Name.*EmailAddress.*PhoneNumber/);
  expect(collected).not.toMatch(/Location/);
  expect(manifest.NSPrivacyTracking).toBe(false);
});
