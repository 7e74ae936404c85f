import { createInterface } from 'node:readline';

import { isChinese, isLangCode } from '@/phrasebook/languages';
import { toPinyin } from '@/romanization/pinyin/toPinyin';

const [lang = '', ...extra] = process.argv.slice(2);

if (isLangCode(lang) && isChinese(lang) && extra.length === 0) {
  // A reader such as `head` may close the pipe early, which is no failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });
  createInterface({ input: process.stdin, crlfDelay: Infinity }).on(
    'line',
    line =>
      process.stdout.write(`${toPinyin(line.replace(/^\uFEFF/, ''), lang)}\n`),
  );
} else {
  console.error(
    'Usage: npm run -s pinyin -- zh-Hans|zh-Hant\n' +
      'Prints the Pinyin of each line of standard input.',
  );
  process.exitCode = 2;
}
