import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {APP_FOLDER} from '@douz/dev/native/app-folder';
import {XMLParser} from 'fast-xml-parser';

export const inApp = (...parts) => path.resolve(APP_FOLDER, ...parts);

export const ANDROID_MANIFEST = inApp(
  'android/app/src/main/AndroidManifest.xml',
);

export const readText = file => readFileSync(inApp(file), 'utf8');

export const filesUnder = (folder, pattern) =>
  readdirSync(inApp(folder), {recursive: true})
    .filter(file => pattern.test(file))
    .map(file => inApp(folder, file));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});

/** Throws if the file is not well formed. */
export const readXml = file => xml.parse(readText(file), true);
