import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LOCALES } from '@/i18n/locales';

import { differences } from './differences';

function read(root: string, pattern: string) {
  return globSync(path.join(root, pattern))
    .map(file => readFileSync(file, 'utf8'))
    .join('');
}

export function checkLocales(root: string): string[] {
  const plist = read(root, 'ios/*/Info.plist');
  const plistEntry = /<key>CFBundleLocalizations<\/key>.*?<\/array>/s.exec(
    plist,
  )?.[0];
  const ios = plistEntry?.match(/(?<=<string>)[^<]+/g);
  const android = read(
    root,
    'android/app/src/main/res/xml/locales_config.xml',
  ).match(/(?<=android:name=")[^"]+/g);
  const translated = Object.keys(LOCALES);
  return [
    ...differences('iOS', ios ?? [], translated),
    ...differences('Android', android ?? [], translated),
  ];
}
