import { execFileSync } from 'node:child_process';

/** `CHROMIUM` names another browser; otherwise the one on PATH is used. */
export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
};
