// Redraws the native projects' icons, launch screens and colours from the logo.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {androidIcons} from './android-icons';
import {APP_FOLDER} from './app-folder';
import {iosIcons} from './ios-icons';

const folders = {
  'android/app/src/main/res': androidIcons,
  'ios/Douz/Images.xcassets': iosIcons,
};

for (const [folder, files] of Object.entries(folders)) {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(APP_FOLDER, folder, name);
    await mkdir(path.dirname(file), {recursive: true});
    await writeFile(file, content);
  }
}
