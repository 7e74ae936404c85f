import { readGenerated } from './generatedProjects';

/** Without this key, a screen that sets the status bar's style is an error. */
export function checkStatusBar(root: string): string[] {
  const key = 'UIViewControllerBasedStatusBarAppearance';
  const plist = readGenerated(root, 'ios/*/Info.plist');
  return new RegExp(`<key>${key}</key>\\s*<true/>`).test(plist)
    ? []
    : [`${key} is not true`];
}
