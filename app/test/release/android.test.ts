import {existsSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {name as rootComponent} from '../../app.json';
import {
  ANDROID_MANIFEST,
  filesUnder,
  inApp,
  readText,
  readXml,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const {application} = readXml(ANDROID_MANIFEST).manifest;
const kotlin = ({name}) =>
  readText(`${MAIN}/java/ma/douz/app/${name.slice(1)}.kt`);

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every path in %s exists',
  script => {
    const paths = readText(script).match(/(?<=")\.\.\/[^"]+/g);
    const missing = paths.filter(
      relative => !existsSync(inApp(path.dirname(script), relative)),
    );
    expect(missing).toEqual([]);
  },
);

test('every resource parses, and names only resources that exist', () => {
  const defined = filesUnder(`${MAIN}/res`, /\.\w+$/).flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    const {resources} = file.endsWith('.xml') ? readXml(file) : {};
    return resources
      ? Object.entries(resources).flatMap(([tag, values]) =>
          [values].flat().map(({name}) => `@${tag}/${name}`),
        )
      : `@${kind}/${path.parse(file).name}`;
  });
  // Names that begin with abc_ come from AppCompat.
  const named = filesUnder(MAIN, /\.xml$/).flatMap(
    file => readText(file).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(named).toContain('@mipmap/ic_launcher');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test('the manifest names our classes, which start the root component', () => {
  expect(kotlin(application)).toMatch(/^package ma\.douz\.app$/m);
  expect(kotlin(application.activity)).toContain(`= "${rootComponent}"`);
});

test('the app opens douz:// links, reads right to left and is not backed up', () => {
  expect(application).toMatchObject({
    supportsRtl: 'true',
    allowBackup: 'false',
  });
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({data: {scheme: 'douz'}}),
  );
});
