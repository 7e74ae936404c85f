import { LOCALES } from '@/i18n/locales';

import { differences } from './differences';
import { readGenerated } from './generatedProjects';

export function checkLocales(root: string): string[] {
  const plist = readGenerated(root, 'ios/*/Info.plist');
  const plistEntry = /<key>CFBundleLocalizations<\/key>.*?<\/array>/s.exec(
    plist,
  )?.[0];
  const ios = plistEntry?.match(/(?<=<string>)[^<]+/g);
  const android = readGenerated(
    root,
    'android/app/src/main/res/xml/locales_config.xml',
  ).match(/(?<=android:name=")[^"]+/g);
  const translated = Object.keys(LOCALES);
  return [
    ...differences('iOS', ios ?? [], translated),
    ...differences('Android', android ?? [], translated),
  ];
}
